import { fireEvent, screen } from "@testing-library/react-native";
import { pressControl } from "@testing/actions";
import { openWallet } from "@testing/renderApp";
import { simulator } from "@testing/simulator";

it("discards the recipient as soon as the number is edited", async () => {
  const recipient = await simulator.createCustomer({
    kycTier: 1,
    legalName: "Chidi Nwosu",
  });
  await openWallet({ balances: { NGN: "5000" } });
  await pressControl("Send");
  await pressControl(/Canji user/);
  const phoneField = await screen.findByLabelText("Their phone number");
  fireEvent.changeText(phoneField, recipient.phone);
  await pressControl("Max");
  await screen.findByText("Chidi N.");

  fireEvent.changeText(phoneField, "0812 123 4567");

  expect(screen.queryByText("Chidi N.")).toBeNull();
  expect(screen.getByRole("button", { name: "Review payment" })).toBeDisabled();
});
