import { fireEvent, screen, waitFor } from "@testing-library/react-native";
import { Keyboard } from "react-native";
import { pressControl } from "@testing/actions";
import { openWallet } from "@testing/renderApp";
import { simulator } from "@testing/simulator";

async function typeAccountNumber(text: string) {
  fireEvent.changeText(await screen.findByLabelText("Account number"), text);
}

let services;

beforeEach(async () => {
  ({ services } = await openWallet({ balances: { NGN: "5000" } }));
  await pressControl("Withdraw");
  await pressControl("Add bank account");
  await pressControl(/^Bank:/);
  await pressControl("Access Bank");
});

it("clears a found name when the number is edited", async () => {
  await typeAccountNumber("0123456789");
  await screen.findByText("ADAEZE OKAFOR");

  await typeAccountNumber("012345678");

  expect(screen.queryByText("ADAEZE OKAFOR")).toBeNull();
  expect(screen.getByRole("button", { name: "Continue" })).toBeDisabled();
});

it("closes the keyboard to show the name on the account", async () => {
  const dismissSpy = jest.spyOn(Keyboard, "dismiss");

  await typeAccountNumber("0123456789");
  await screen.findByText("ADAEZE OKAFOR");

  await waitFor(() => expect(dismissSpy).toHaveBeenCalledTimes(1));
});

it("clears a lookup error when the number is edited", async () => {
  await typeAccountNumber("0000000000");
  await screen.findByText(/^We couldn’t find that account/);

  await typeAccountNumber("000000000");

  expect(screen.queryByText(/^We couldn’t find that account/)).toBeNull();
});

it("clears a save error when the number is edited", async () => {
  await typeAccountNumber("0123456789");
  await screen.findByText("ADAEZE OKAFOR");
  services.httpClient.interceptors.request.use((config) =>
    config.method === "post"
      ? Promise.reject(new Error("connection lost"))
      : config,
  );
  await pressControl("Continue");
  await screen.findByText(/^We couldn’t reach Canji/);

  await typeAccountNumber("012345678");

  expect(screen.queryByText(/^We couldn’t reach Canji/)).toBeNull();
});

it("tells a lookup outage from an unknown account", async () => {
  await simulator.setRailMode("bank_lookup", "timeout");
  await typeAccountNumber("0000000000");
  await screen.findByText(/^We can’t reach this bank/);

  await simulator.setRailMode("bank_lookup", "succeed");
  await pressControl("Try again");

  expect(
    await screen.findByText(/^We couldn’t find that account/),
  ).toBeOnTheScreen();
});

it("asks before discarding a typed number", async () => {
  await typeAccountNumber("01234");

  await pressControl("Back");
  await pressControl("Discard");

  expect(await screen.findByText("Where should we send it?")).toBeOnTheScreen();
});
