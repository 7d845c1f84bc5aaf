import { fireEvent, screen } from "@testing-library/react-native";
import { enterPin, pressControl, typeAmount } from "@testing/actions";
import { openWalletWithAccount } from "@testing/naira";
import { simulator } from "@testing/simulator";

async function selectSource(name: RegExp) {
  await pressControl("Withdraw");
  await pressControl(/^From Naira/);
  await pressControl(name, "radio");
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

  await selectSource(/^Ethereum/);
  await pressControl("Max");
  await confirmWithdrawal(customer.pin);

  expect(await simulator.getAvailable(customer, "ETH")).toBe(
    "0.000000000000000000",
  );
  expect(await simulator.getAvailable(customer, "NGN")).toBe("0.00");
});

it("leads from a short coin balance to receiving that coin", async () => {
  await openWalletWithAccount({ balances: { BTC: "0.0001" } });

  await selectSource(/^Bitcoin/);
  await typeAmount("45000");
  await pressControl("Fund wallet");

  expect(await screen.findByText("Receive Bitcoin instead")).toBeOnTheScreen();
});

it("reopens the form from a withdrawal that the bank returned", async () => {
  const { customer } = await openWalletWithAccount({
    balances: { NGN: "5000" },
  });
  await simulator.setRailMode("payouts", "fail");
  await pressControl("Withdraw");
  await typeAmount("2000");
  await pressControl("Review withdrawal");
  await enterPin(customer.pin);
  await screen.findByText("meant for Adaeze Okafor · GTBank ··6789");

  await pressControl("Try again");

  expect(await screen.findByLabelText("Amount: 0 NGN")).toBeOnTheScreen();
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
  await pressControl("Save account");
  await confirmWithdrawal(customer.pin);

  expect(await simulator.listTransactions(customer, "withdraw")).toMatchObject([
    {
      amount: "2000.00",
      details: { bankName: "OPay", accountNumber: "8031234561" },
    },
  ]);
});
