import { screen, waitFor } from "@testing-library/react-native";
import { setStringAsync } from "expo-clipboard";
import { Linking } from "react-native";
import { fillField, pressControl, typeAmount } from "@testing/actions";
import { openWalletWithAccount } from "@testing/naira";
import { openWallet } from "@testing/renderApp";
import { simulator } from "@testing/simulator";

jest.mock("expo-clipboard", () => ({ setStringAsync: jest.fn() }));

async function requestUssdCode(overrides = {}) {
  const { customer } = await openWalletWithAccount({}, overrides);
  await pressControl("Fund wallet");
  await pressControl("USSD", "tab");
  await typeAmount("5000");
  await pressControl("Get USSD code");
  await screen.findByText("Dial to pay");
  return customer;
}

it("copies the account number without its display spaces", async () => {
  await openWallet();

  await pressControl("Fund wallet");
  await pressControl("Copy");

  await screen.findByText("Account number copied");
  expect(setStringAsync).toHaveBeenLastCalledWith(
    expect.stringMatching(/^\d{10}$/),
  );
});

it("opens a verified user’s account once they enter their own BVN again", async () => {
  const { customer } = await openWallet();
  await simulator.sendRequest(
    "PUT",
    `/dev/virtual-accounts/${customer.userId}`,
    { requiresIdentity: true },
  );
  await simulator.setRailMode("funding", "timeout");
  const idNumber = customer.phone.slice(-11);
  await simulator.sendRequest(
    "POST",
    "/v1/identity/verification",
    {
      legalName: "Ada Obi",
      dateOfBirth: "1994-03-12",
      idType: "bvn",
      idNumber,
    },
    customer,
  );
  await simulator.setRailMode("funding", "succeed");
  const fieldLabel = `BVN ending in ${idNumber.slice(-4)}`;
  await pressControl("Fund wallet");
  await fillField(fieldLabel, "11111111111");
  await pressControl("Get my account number");
  await screen.findByText("That isn’t the BVN you verified with.");

  await fillField(fieldLabel, idNumber);
  await pressControl("Get my account number");

  expect(await screen.findByText("Canji / Ada Obi")).toBeOnTheScreen();
});

it("dials the default bank’s code with its hash sign escaped", async () => {
  const openUrl = jest.spyOn(Linking, "openURL").mockResolvedValue(true);
  await requestUssdCode();

  await pressControl("Dial");

  await waitFor(() =>
    expect(openUrl).toHaveBeenCalledWith(
      expect.stringMatching(/^tel:\*737\*000\*\d{6}%23$/),
    ),
  );
});

it("offers no receipt for an unpaid code", async () => {
  await requestUssdCode();

  expect(screen.queryByRole("button", { name: "Share receipt" })).toBeNull();
});

it("stops offering the code once it is paid", async () => {
  const customer = await requestUssdCode();

  const [{ reference }] = await simulator.listTransactions(customer, "fund");
  await simulator.sendRequest(
    "POST",
    `/dev/ussd-requests/${reference}/pay`,
    {},
  );

  expect(await screen.findByText("Wallet funded")).toBeOnTheScreen();
  expect(screen.queryByRole("button", { name: "Dial" })).toBeNull();
});

it("updates Home with the receipt while the socket is down", async () => {
  const customer = await requestUssdCode({
    liveUpdates: { openSocket: () => () => {} },
  });
  const [{ reference }] = await simulator.listTransactions(customer, "fund");
  await simulator.sendRequest(
    "POST",
    `/dev/ussd-requests/${reference}/pay`,
    {},
  );
  await screen.findByText("Wallet funded");

  await pressControl("Back to Home");

  expect(
    await screen.findByRole("button", { name: "₦5,000.00" }),
  ).toBeOnTheScreen();
});

it("returns to the USSD tab and its amount from an expired code", async () => {
  await requestUssdCode();
  await simulator.advanceClock(31 * 60);

  await pressControl("Try again");

  expect(await screen.findByRole("tab", { name: "USSD" })).toBeSelected();
  expect(screen.getByLabelText("Amount: 5,000 NGN")).toBeOnTheScreen();
});
