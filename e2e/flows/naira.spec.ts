import { expect, test } from "../support/fixtures";
import {
  advanceToDelayNotice,
  openWalletWithAccount,
  saveBankAccount,
  withdrawNaira,
} from "../support/naira";

const WALLET = { balances: { NGN: "80000" } };

test.afterEach(async ({ simulator }) => {
  expect(await simulator.sendRequest("GET", "/dev/ledger/check")).toEqual({
    violations: [],
  });
});

test("refuses ₦60,000 from a tier 0 user who holds ₦80,000", async ({
  app,
  simulator,
}) => {
  await openWalletWithAccount(app, simulator, WALLET);

  await app.pressControl("Withdraw");
  await app.typeAmount("60000");

  await expect(
    app.getText(
      "That’s over your daily limit. You can withdraw ₦50,000 today.",
    ),
  ).toBeVisible();
  await expect(app.getControl("Review withdrawal")).toBeDisabled();
});

test("withdraws in two taps and a PIN, then shows a later return", async ({
  app,
  simulator,
}) => {
  const customer = await openWalletWithAccount(app, simulator, WALLET);
  await withdrawNaira(app, customer, "45000");
  await expect(app.getText("Withdrawal paid")).toBeVisible();

  const [{ reference }] = await simulator.listTransactions(
    customer,
    "withdraw",
  );
  await simulator.sendRequest("POST", `/dev/payouts/${reference}/reverse`);

  await expect(
    app.getText(/^GTBank confirmed this payment, then sent it back/),
  ).toBeVisible();
  expect(await simulator.getAvailable(customer, "NGN")).toBe("80000.00");
});

test("cashes out Bitcoin in two taps and a PIN", async ({ app, simulator }) => {
  const customer = await openWalletWithAccount(app, simulator, {
    balances: { BTC: "0.01" },
  });

  await app.pressControl("Withdraw");
  await app.typeAmount("45000");
  await app.pressControl("Review withdrawal");
  await app.enterPin(customer.pin);

  await expect(app.getText("Withdrawal paid")).toBeVisible();
  expect(await simulator.getAvailable(customer, "BTC")).toBe("0.00969579");
});

for (const mode of ["pending", "timeout"] as const) {
  test(`explains a slow bank in ${mode} mode, then shows the payment`, async ({
    app,
    simulator,
  }) => {
    const customer = await openWalletWithAccount(app, simulator, WALLET);
    await simulator.setRailMode("payouts", mode);
    await withdrawNaira(app, customer, "45000");
    await expect(app.getText("On its way")).toBeVisible();

    await advanceToDelayNotice(simulator);
    await expect(app.getText(/^GTBank hasn’t confirmed it yet/)).toBeVisible();

    await simulator.setRailMode("payouts", "succeed");
    await simulator.advanceClock(120);
    await expect(app.getText("Withdrawal paid")).toBeVisible();
  });
}

test("says that a failed withdrawal is back in the wallet", async ({
  app,
  simulator,
}) => {
  const customer = await openWalletWithAccount(app, simulator, WALLET);
  await simulator.setRailMode("payouts", "fail");

  await withdrawNaira(app, customer, "45000");

  await expect(app.getText(/^GTBank couldn’t pay this account/)).toBeVisible();
  expect(await simulator.getAvailable(customer, "NGN")).toBe("80000.00");
});

test("changes the default account and removes the previous one", async ({
  app,
  simulator,
}) => {
  const customer = await openWalletWithAccount(app, simulator, WALLET);
  await saveBankAccount(simulator, customer, {
    bankCode: "999992",
    accountNumber: "8031234561",
  });
  await app.pressControl("Settings");
  await app.pressControl(/^Bank accounts/);

  await app.pressControl(/^Fatima Bello/);
  await app.pressControl("Make it my default");
  await expect(app.getControl(/^Fatima Bello.*Default$/)).toBeVisible();

  await app.pressControl(/^Adaeze Okafor/);
  await app.pressControl("Remove");
  await app.pressControl("Remove account");
  await expect(app.getText("GTBank · 0123456789")).toBeHidden();
});

test("shows a bank transfer on Fund when it arrives", async ({
  app,
  simulator,
}) => {
  const { userId } = await app.openWallet();
  await app.pressControl("Fund wallet");
  await app.getControl("Copy").waitFor();

  await simulator.sendRequest("POST", "/dev/deposits", {
    userId,
    assetCode: "NGN",
    amount: "40000",
  });

  await expect(app.getText("+₦40,000.00")).toBeVisible();
});
