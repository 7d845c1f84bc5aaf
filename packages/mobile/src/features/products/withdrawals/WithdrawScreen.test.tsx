import { fireEvent, screen } from "@testing-library/react-native";
import {
  enterPin,
  fillField,
  pressControl,
  typeAmount,
} from "@testing/actions";
import { openWalletWithAccount } from "@testing/naira";
import { simulator } from "@testing/simulator";

function saveSecondAccount(customer, isDefault = false) {
  const account = {
    bankCode: "999992",
    accountNumber: "8031234561",
    isDefault,
  };
  return simulator.sendRequest("POST", "/v1/bank-accounts", account, customer);
}

async function confirmWithdrawal(pin: string) {
  await pressControl("Review withdrawal");
  await enterPin(pin);
  await screen.findByText("Withdrawal paid");
}

it("disables Review below the minimum", async () => {
  await openWalletWithAccount({ balances: { NGN: "5000" } });

  await pressControl("Withdraw");
  await screen.findByText("Adaeze Okafor");
  await typeAmount("999.99");

  expect(await screen.findByText("Minimum ₦1,000 · No fee")).toBeOnTheScreen();
  expect(
    screen.getByRole("button", { name: "Review withdrawal" }),
  ).toBeDisabled();
});

it.each([
  ["5000.25", "Amount: 5,000.25 NGN"],
  ["80000", "Amount: 50,000 NGN"],
])("bounds Max by the daily limit and a balance of %s", async (NGN, label) => {
  await openWalletWithAccount({ balances: { NGN } });

  await pressControl("Withdraw");
  await pressControl("Max");

  expect(await screen.findByLabelText(label)).toBeOnTheScreen();
});

it("cashes out the exact coin balance with Max", async () => {
  const { customer } = await openWalletWithAccount({
    balances: { ETH: "0.004919999999999999" },
  });

  await pressControl("Withdraw");
  await pressControl("Max");
  await confirmWithdrawal(customer.pin);

  expect(await simulator.getAvailable(customer, "ETH")).toBe(
    "0.000000000000000000",
  );
  expect(await simulator.getAvailable(customer, "NGN")).toBe("0.00");
});

it("keeps every decimal of a sold coin only in the receipt’s exact amount", async () => {
  const { customer } = await openWalletWithAccount({
    balances: { ETH: "0.004919999999999999" },
  });

  await pressControl("Withdraw");
  await pressControl("Max");
  await confirmWithdrawal(customer.pin);

  expect(screen.getByText("Exact amount")).toBeOnTheScreen();
  expect(screen.getByText("0.004919999999999999 ETH")).toBeOnTheScreen();
});

it("shows what a cash-out leaves in the wallet", async () => {
  await openWalletWithAccount({ balances: { BTC: "0.01" } });
  await pressControl("Withdraw");
  await typeAmount("45000");

  await pressControl("Review withdrawal");

  expect(await screen.findByText("Stays in your wallet")).toBeOnTheScreen();
  expect(screen.getByText("₦0.50")).toBeOnTheScreen();
});

it("shows the narration in the review of a cash-out", async () => {
  await openWalletWithAccount({ balances: { BTC: "0.01" } });
  await pressControl("Withdraw");
  await typeAmount("2000");
  await fillField("Narration", "School fees");

  await pressControl("Review withdrawal");

  expect(await screen.findByText("School fees")).toBeOnTheScreen();
});

it("shows the narration in the review of a repeat", async () => {
  await openWalletWithAccount({ balances: { NGN: "5000" } });
  await pressControl("Withdraw");
  await typeAmount("2000");
  await fillField("Narration", "School fees");

  await pressControl("When: Now");
  await pressControl("Repeat monthly");

  expect(await screen.findByText("School fees")).toBeOnTheScreen();
});

it("leads from a short coin balance to receiving that coin", async () => {
  await openWalletWithAccount({ balances: { BTC: "0.0001" } });

  await pressControl("Withdraw");
  await typeAmount("45000");
  await pressControl("Fund wallet");

  expect(await screen.findByText("Receive Bitcoin instead")).toBeOnTheScreen();
});

it("retries a returned withdrawal with its own account and amount", async () => {
  const { customer } = await openWalletWithAccount({
    balances: { NGN: "5000" },
  });
  await saveSecondAccount(customer);
  await simulator.setRailMode("payouts", "fail");
  await pressControl("Withdraw");
  await pressControl(/GTBank · 0123456789/);
  await pressControl(/OPay/, "radio");
  await typeAmount("2000");
  await pressControl("Review withdrawal");
  await enterPin(customer.pin);

  await pressControl("Try again");

  expect(await screen.findByLabelText("Amount: 2,000 NGN")).toBeOnTheScreen();
  expect(
    screen.getByRole("button", { name: /OPay · 8031234561/ }),
  ).toBeOnTheScreen();
});

it("withholds the PIN pad, and picks no other account, once the reviewed one is removed", async () => {
  const { customer } = await openWalletWithAccount({
    balances: { NGN: "5000" },
  });
  const { id } = await saveSecondAccount(customer, true);
  await pressControl("Withdraw");
  await typeAmount("2000");
  await pressControl("Review withdrawal");

  await simulator.sendRequest(
    "DELETE",
    `/v1/bank-accounts/${id}`,
    undefined,
    customer,
  );

  expect(
    await screen.findByText(/^This account is no longer saved/),
  ).toBeOnTheScreen();
  expect(screen.queryByLabelText("PIN")).toBeNull();
});

it("pays a newly added account and keeps the typed amount", async () => {
  const { customer } = await openWalletWithAccount({
    balances: { NGN: "5000" },
  });
  await pressControl("Withdraw");
  await typeAmount("2000");

  await pressControl(/GTBank · 0123456789/);
  await pressControl("Add another account");
  fireEvent.changeText(
    await screen.findByLabelText("Account number"),
    "803 123 4561",
  );
  await pressControl(/^Bank:/);
  fireEvent.changeText(await screen.findByLabelText("Search banks"), "o pay");
  await pressControl(/^OPay/);
  await screen.findByText("FATIMA BELLO");
  await pressControl("Continue");
  await confirmWithdrawal(customer.pin);

  expect(await simulator.listTransactions(customer, "withdraw")).toMatchObject([
    {
      amount: "2000.00",
      details: { bankName: "OPay", accountNumber: "8031234561" },
    },
  ]);
});

it("returns to the typed withdrawal after the limit is raised", async () => {
  await openWalletWithAccount({ balances: { NGN: "80000" } });
  await pressControl("Withdraw");
  await typeAmount("60000");
  await pressControl("Raise my limit");
  await pressControl("Verify with BVN or NIN");
  await fillField("Full name", "Adaeze Okafor");
  await fillField("Date of birth", "12/03/1994");
  await fillField("Bank Verification Number", "22298765432");
  await pressControl("Verify");

  await pressControl("Done");

  await pressControl("Review withdrawal");
  expect(await screen.findByText("₦60,000.00")).toBeOnTheScreen();
});

it("resets the daily limit at midnight while the form is open", async () => {
  const { customer } = await openWalletWithAccount({
    balances: { NGN: "80000" },
  });
  const recipient = await simulator.createCustomer();
  await simulator.sendPayment(customer, "/v1/transfers", {
    recipientPhone: recipient.phone,
    assetCode: "NGN",
    amount: "50000",
  });
  await pressControl("Withdraw");
  await screen.findByText("₦0 of ₦50,000 left");

  await simulator.advanceClock(86_400);

  expect(await screen.findByText("₦50,000 of ₦50,000 left")).toBeOnTheScreen();
});
