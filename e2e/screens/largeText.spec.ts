import { test } from "../support/fixtures";
import { openWalletWithAccount } from "../support/naira";
import { emulateSmallScreen } from "../support/smallScreen";

const WALLET = { kycTier: 1, balances: { NGN: "800000", BTC: "0.01" } };

test.beforeEach(({ page }) => emulateSmallScreen(page, 2));

test("trade at 200% text", async ({ app }) => {
  const customer = await app.openWallet(WALLET);
  await app.pressControl("Sell");
  await app.pressControl("Max");
  await app.getControl(/seconds left/, "timer").waitFor();
  await app.captureScreen("large-text/trade");
  await app.pressControl("Review sale");
  await app.captureScreen("large-text/confirm");
  await app.enterPin(customer.pin);
  await app.getControl("Share receipt").waitFor();
  await app.captureScreen("large-text/result");
});

test("withdrawal at 200% text", async ({ app, simulator }) => {
  await openWalletWithAccount(app, simulator, WALLET);
  await app.pressControl("Withdraw");
  await app.typeAmount("60000");
  await app.captureScreen("large-text/withdraw");
  await app.typeAmount("0");
  await app.captureScreen("large-text/over-limit");
});

test("request at 200% text", async ({ app }) => {
  await app.openWallet(WALLET);
  await app.pressControl("Receive");
  await app.getControl("Account number QR code", "img").waitFor();
  await app.captureScreen("large-text/receive");
  await app.pressControl("Request");
  await app.typeAmount("7500");
  await app.captureScreen("large-text/request");
});

test("investment at 200% text", async ({ app }) => {
  await app.openWallet(WALLET);
  await app.getText("Invest").click();
  await app.pressControl(/^Starter/);
  await app.typeAmount("9000");
  await app.captureScreen("large-text/invest");
});

test("repayment at 200% text", async ({ app, simulator }) => {
  const customer = await simulator.createCustomer(WALLET);
  const loan = await simulator.sendPayment(customer, "/v1/loans", {
    principalNgn: "20000",
    tenorDays: 30,
  });
  await simulator.sendRequest("POST", `/dev/loans/${loan.id}/approve`, {});
  await app.launchApp(customer);
  await app.pressControl(/^Your loan/);
  await app.pressControl("Repay");
  await app.typeAmount("30000");
  await app.captureScreen("large-text/repay");
});

test("statement at 200% text", async ({ app }) => {
  await app.openWallet(WALLET);
  await app.pressControl(/Activity/, "tab");
  await app.pressControl("Get a statement");
  await app.pressControl("Last month");
  await app.captureScreen("large-text/statement");
  await app.pressControl(/^Last day/);
  await app.captureScreen("large-text/calendar");
});
