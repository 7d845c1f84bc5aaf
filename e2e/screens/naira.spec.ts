import { sendWithdrawal } from "../support/activity";
import { test } from "../support/fixtures";
import { captureLoadStates } from "../support/loadStates";
import {
  advanceToDelayNotice,
  openWalletWithAccount,
  saveBankAccount,
  withdrawNaira,
} from "../support/naira";

const BALANCES = { NGN: "248500", BTC: "0.01", USD: "12" };
// What the fake name lookup returns for LONG_NAME_ACCOUNT.
const LONG_ACCOUNT_NAME =
  "Oluwadamilola Chukwuemeka Abdulrahman Ogunbanjo-Nwachukwu Jr";
const LONG_NAME_ACCOUNT = { bankCode: "068", accountNumber: "9999999999" };

test("withdrawal form", async ({ app, simulator }) => {
  await openWalletWithAccount(app, simulator, { balances: BALANCES });
  await app.pressControl("Withdraw");
  await app.getText("Daily limit").waitFor();
  await app.captureScreen("withdraw/empty");
  await app.typeAmount("45000");
  await app.captureScreen("withdraw/filled");
  await app.captureOfflineScreen("withdraw/offline");
  await app.typeAmount("0");
  await app.captureScreen("withdraw/over-limit");
  await app.pressControl("Delete digit");
  await app.pressControl(/Change$/);
  await app.captureScreen("withdraw/account-picker");
  await app.pressControl(/^Adaeze/, "radio");
  await app.pressControl("Review withdrawal");
  await app.captureScreen("withdraw/confirm");
});

test("withdrawal after one from another phone", async ({ app, simulator }) => {
  const customer = await openWalletWithAccount(app, simulator, {
    balances: { NGN: "10000" },
  });
  await app.pressControl("Withdraw");
  await app.typeAmount("8000");
  await app.pressControl("Review withdrawal");
  await sendWithdrawal(simulator, customer, "7900");
  await app.enterPin(customer.pin);
  await app.getText(/^You don’t have enough/).waitFor();
  await app.captureScreen("withdraw/refused");
});

test("withdrawal form without data", async ({ app }) => {
  await app.openWallet({ balances: BALANCES });
  await captureLoadStates(
    app,
    "withdraw/form",
    /\/v1\/(bank-accounts|daily-limit)/,
    () => app.pressControl("Withdraw"),
  );
  await app.getControl("Add bank account").waitFor();
  await app.captureScreen("withdraw/no-account");
});

test("cash-out", async ({ app, simulator }) => {
  const customer = await openWalletWithAccount(app, simulator, {
    balances: BALANCES,
  });
  await app.pressControl("Withdraw");
  await app.pressControl(/^From Naira/);
  await app.captureScreen("cash-out/source-picker");
  await app.pressControl(/^US Dollar/, "radio");
  await app.typeAmount("45000");
  await app.getControl("Fund wallet").waitFor();
  await app.captureScreen("cash-out/not-enough");
  await app.pressControl("Fund wallet");
  await app.getControl("Copy").waitFor();
  await app.captureScreen("cash-out/fund-dollars");
  await app.pressControl("Back");
  await app.pressControl(/^From US Dollar/);
  await app.pressControl(/^Bitcoin/, "radio");
  await app.getText(/^Sells/).waitFor();
  await app.captureScreen("cash-out/quote");
  await app.pressControl("Review withdrawal");
  await app.captureScreen("cash-out/review");
  await app.enterPin(customer.pin);
  await app.getText("Withdrawal paid").waitFor();
  await app.captureScreen("cash-out/paid");
});

test("extreme withdrawal", async ({ app, simulator }) => {
  const customer = await simulator.createCustomer({
    kycTier: 2,
    legalName: LONG_ACCOUNT_NAME,
    balances: { NGN: "999999999.99", ETH: "0.919919999999999999" },
  });
  await saveBankAccount(simulator, customer, LONG_NAME_ACCOUNT);
  await app.launchApp(customer);
  await app.pressControl("Fund");
  await app.getControl("Copy").waitFor();
  await app.captureScreen("fund/extreme");
  await app.pressControl("Back");
  await app.pressControl("Withdraw");
  await app.typeAmount("1234567.89");
  await app.captureScreen("withdraw/extreme");
  await app.pressControl(/^From Naira/);
  await app.pressControl(/^Ethereum/, "radio");
  await app.pressControl("Max");
  await app.getText(/^Sells 0\.9199/).waitFor();
  await app.captureScreen("cash-out/quote-extreme");
  await app.pressControl("Review withdrawal");
  await app.captureScreen("cash-out/extreme");
  await app.enterPin(customer.pin);
  await app.getText("Withdrawal paid").waitFor();
  await app.captureScreen("cash-out/paid-extreme");
});

test("slow and returned withdrawal", async ({ app, simulator }) => {
  const customer = await openWalletWithAccount(app, simulator, {
    balances: BALANCES,
  });
  await simulator.setRailMode("payouts", "timeout");
  await withdrawNaira(app, customer, "45000");
  await app.captureScreen("withdrawal-result/pending");
  await advanceToDelayNotice(simulator);
  await app.getText("Taking longer than usual").waitFor();
  await app.captureScreen("withdrawal-result/delayed");
  await simulator.setRailMode("payouts", "fail");
  await simulator.advanceClock(600);
  await app.getText("Money returned").waitFor();
  await app.captureScreen("withdrawal-result/reversed");
});

test("held withdrawal", async ({ app, simulator }) => {
  const customer = await simulator.createCustomer({ balances: BALANCES });
  const { id: bankAccountId } = await saveBankAccount(simulator, customer);
  for (let count = 0; count < 10; count++) {
    await simulator.sendPayment(customer, "/v1/withdrawals", {
      bankAccountId,
      amount: "1000",
    });
  }
  await app.launchApp(customer);
  await withdrawNaira(app, customer, "20000");
  await app.captureScreen("withdrawal-result/held");
  await app.pressControl("Back to Home");
  await app.pressControl(/^Naira/);
  await app.getText("Available").waitFor();
  await app.captureScreen("asset/locked-funds");
});

test("frozen account", async ({ app, page, simulator }) => {
  const customer = await openWalletWithAccount(app, simulator, {
    balances: BALANCES,
  });
  // A worker submits a payout at once, so the receipt is kept at its queued state.
  await page.route(/\/v1\/transactions\/[\w-]+$/, async (route) => {
    const response = await route.fetch();
    const { timeline, ...transaction } = await response.json();
    const queuedState = {
      status: "pending",
      latestStep: "created",
      externalRef: null,
      timeline: timeline.slice(0, 1),
    };
    await route.fulfill({ response, json: { ...transaction, ...queuedState } });
  });
  await withdrawNaira(app, customer, "20000");
  await simulator.sendRequest("POST", "/v1/me/freeze", undefined, customer);
  await app.getText("Paused").waitFor();
  await app.captureScreen("withdrawal-result/paused");
  await app.pressControl("Back to Home");
  await app.captureScreen("home/frozen");
  await app.pressControl("Withdraw");
  await app.captureScreen("withdraw/frozen");
  await app.pressControl("Back");
  await app.pressControl("Sell");
  await app.captureScreen("trade/frozen");
});

test("bank accounts", async ({ app, simulator }) => {
  const customer = await app.openWallet();
  await captureLoadStates(
    app,
    "bank-accounts/list",
    /\/v1\/bank-accounts/,
    async () => {
      await app.pressControl("Settings");
      await app.pressControl(/^Bank accounts/);
    },
  );
  await app.getText("No bank accounts yet").waitFor();
  await app.captureScreen("bank-accounts/empty");
  await saveBankAccount(simulator, customer);
  await saveBankAccount(simulator, customer, LONG_NAME_ACCOUNT);
  await app.getText(LONG_ACCOUNT_NAME).waitFor();
  await app.captureScreen("bank-accounts/filled");
  await app.captureOfflineScreen("bank-accounts/offline");
  await app.pressControl(/^Oluwadamilola/);
  await app.captureScreen("bank-accounts/actions");
  await app.pressControl("Remove");
  await app.captureScreen("bank-accounts/remove");
});

test("add bank account", async ({ app, page, simulator }) => {
  await openWalletWithAccount(app, simulator, { balances: BALANCES });
  await app.pressControl("Withdraw");
  await app.pressControl(/Change$/);
  await app.pressControl("Add another account");
  // A sheet stays mounted below the window if that is resized while the sheet closes.
  await page.locator('[role="dialog"]').waitFor({ state: "detached" });
  const numberField = app.getControl("Account number", "textbox");
  await numberField.fill("08035550142");
  await app.captureScreen("add-bank-account/phone-number");
  await captureLoadStates(app, "add-bank-account/banks", /\/v1\/banks$/, () =>
    app.pressControl(/^Bank:/),
  );
  await app.getControl("Access Bank").waitFor();
  await app.captureScreen("add-bank-account/banks");
  await page.getByLabel("Search banks").fill("barclays");
  await app.captureScreen("add-bank-account/no-bank");
  await page.getByLabel("Search banks").fill("gtb");
  await app.pressControl(/^GTBank/);
  await numberField.fill("0000000000");
  await app.getText(/^We couldn’t find that account/).waitFor();
  await app.captureScreen("add-bank-account/not-found");
  await simulator.setRailMode("bank_lookup", "timeout");
  await numberField.fill("0123456789");
  await app.getControl("Try again").waitFor();
  await app.captureScreen("add-bank-account/unavailable");
  await simulator.setRailMode("bank_lookup", "succeed");
  await app.pressControl("Try again");
  await app.getText("Account found").waitFor();
  await app.pressControl("Use as my default account", "switch");
  await app.captureScreen("add-bank-account/found");
  await app.captureOfflineScreen("add-bank-account/offline");
  await numberField.fill(LONG_NAME_ACCOUNT.accountNumber);
  await app.getText(LONG_ACCOUNT_NAME.toUpperCase()).waitFor();
  await app.captureScreen("add-bank-account/extreme");
  await app.pressControl("Back");
  await app.captureScreen("add-bank-account/discard");
});

test("fund", async ({ app, simulator }) => {
  await openWalletWithAccount(app, simulator, {
    kycTier: 1,
    balances: { NGN: "40000" },
  });
  await simulator.setRailMode("funding", "fail");
  await app.pressControl("Fund");
  await app.getControl("Try again").waitFor();
  await app.captureScreen("fund/provider-failed");
  await simulator.setRailMode("funding", "succeed");
  await app.pressControl("USSD", "tab");
  await app.typeAmount("50");
  await app.pressControl("Get USSD code");
  await app.getText(/less than the minimum/).waitFor();
  await app.captureScreen("fund/ussd-refused");
  await app.typeAmount("00");
  await app.captureScreen("fund/ussd");
  await app.pressControl("Get USSD code");
  await app.getControl("Dial").waitFor();
  await app.captureScreen("fund/dial");
  await app.pressControl("Back to Home");
  await app.pressControl("Fund");
  await app.getControl("Copy").waitFor();
  await app.captureScreen("fund/bank-transfer");
});

test("fund without a connection", async ({ app }) => {
  await app.openWallet();
  await captureLoadStates(app, "fund/account", /\/v1\/virtual-account/, () =>
    app.pressControl("Fund"),
  );
  await app.getControl("Copy").waitFor();
  await app.captureOfflineScreen("fund/offline");
  await app.pressControl("USSD", "tab");
  await app.getText(/with no fee from Canji/).waitFor();
  await app.captureScreen("fund/ussd-empty");
  await app.captureOfflineScreen("fund/ussd-offline");
});

test("expired USSD request", async ({ app, simulator }) => {
  await openWalletWithAccount(app, simulator, { balances: { NGN: "40000" } });
  await app.pressControl("Fund");
  await app.pressControl("USSD", "tab");
  await app.typeAmount("5000");
  await app.pressControl("Get USSD code");
  await app.getControl("Dial").waitFor();
  await simulator.advanceClock(1800);
  await app.getText("This code expired").waitFor();
  await app.captureScreen("fund/expired");
});
