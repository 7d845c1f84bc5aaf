import { screen, waitFor } from "@testing-library/react-native";
import { notificationAsync } from "expo-haptics";
import { pressControl } from "@testing/actions";
import { openWallet } from "@testing/renderApp";
import { simulator } from "@testing/simulator";

jest.mock("expo-haptics", () => ({
  ...jest.requireActual("expo-haptics"),
  notificationAsync: jest.fn(),
}));

async function openFundedWallet() {
  jest.mocked(notificationAsync).mockClear();
  const { customer } = await openWallet({ balances: { NGN: "1000" } });
  await screen.findByText("+₦1,000.00");
  return customer;
}

it("names the sender of a deposit, and has no haptic for earlier money or dust", async () => {
  const customer = await openFundedWallet();
  await simulator.depositFunds(customer, "0.01", "USDT");

  await simulator.sendRequest("POST", "/dev/bank-transfers", {
    userId: customer.userId,
    amount: "7500",
    senderName: "Tunde Bakare",
    isSettled: true,
  });

  const notice = await screen.findByRole("button", {
    name: "₦7,500.00 arrived",
  });
  expect(notice).toHaveTextContent(/from Tunde Bakare$/);
  expect(notificationAsync).toHaveBeenCalledTimes(1);
});

it("hides the notice of two deposits with one press", async () => {
  const customer = await openFundedWallet();
  await simulator.depositFunds(customer, "2000");
  await simulator.depositFunds(customer, "3000");
  await screen.findByText("+₦3,000.00");

  await pressControl("Hide notice");

  expect(screen.queryByText(/ arrived$/)).not.toBeOnTheScreen();
});

it("hides the notice of a payment that is reversed", async () => {
  const { userId } = await openFundedWallet();
  const { captureId } = await simulator.sendRequest(
    "POST",
    "/dev/paypal/payments",
    { userId, amount: "40" },
  );
  await screen.findByText("$37.94 arrived");

  await simulator.sendRequest(
    "POST",
    `/dev/paypal/payments/${captureId}/events`,
    { event: "reversed" },
  );

  await waitFor(() => expect(screen.queryAllByText("+$37.94").length).toBe(0));
  expect(screen.queryByText("$37.94 arrived")).not.toBeOnTheScreen();
});

it("hides the amount while balances are hidden", async () => {
  const customer = await openFundedWallet();
  await pressControl("Hide balances");

  await simulator.depositFunds(customer, "7500");

  expect(await screen.findByText("•••• arrived")).toBeOnTheScreen();
});
