import { openActivityTab, sendWithdrawal } from "../support/activity";
import { test } from "../support/fixtures";
import { captureLoadStates } from "../support/loadStates";
import { LONG_NAME } from "../support/longValues";

const DAY_SECONDS = 24 * 60 * 60;

async function executeTrade(simulator, customer, quoteRequest) {
  const quote = await simulator.sendRequest(
    "POST",
    "/v1/quotes",
    quoteRequest,
    customer,
  );
  await simulator.sendPayment(customer, `/v1/quotes/${quote.id}/confirm`);
}

async function createCustomerWithHistory(simulator) {
  const customer = await simulator.createCustomer({
    kycTier: 1,
    balances: { NGN: "400000", ETH: "0.2" },
  });
  await executeTrade(simulator, customer, {
    type: "buy",
    fromAsset: "NGN",
    toAsset: "DASH",
    toAmount: "2.5",
  });
  await simulator.advanceClock(3 * DAY_SECONDS);
  await simulator.depositFunds(customer, "0.01", "BTC");
  await simulator.depositFunds(customer, "120", "USD");
  await simulator.setRailMode("payouts", "fail");
  await sendWithdrawal(simulator, customer, "10000");
  await simulator.advanceClock(0);
  await simulator.advanceClock(DAY_SECONDS);
  await executeTrade(simulator, customer, {
    type: "swap",
    fromAsset: "ETH",
    toAsset: "NGN",
    fromAmount: "0.05",
  });
  await simulator.setRailMode("payouts", "pending");
  await sendWithdrawal(simulator, customer, "45000");
  return customer;
}

test("activity", async ({ app, simulator }) => {
  await app.launchApp(await createCustomerWithHistory(simulator));
  await openActivityTab(app);
  await app.captureScreen("activity/filled");
  await app.pressControl("Type: All types");
  await app.captureScreen("activity/type-filter");
  await app.pressControl("Withdrawals", "radio");
  await app.pressControl("Status: Any status");
  await app.captureScreen("activity/status-filter");
  await app.pressControl(/^Failed/, "radio");
  await app.captureScreen("activity/no-matches");
  await app.pressControl("Show everything");
  await app.captureOfflineScreen("activity/offline");
});

test("activity without data", async ({ app }) => {
  await app.openWallet();
  await captureLoadStates(app, "activity/list", /\/v1\/transactions$/, () =>
    openActivityTab(app),
  );
  await app.captureScreen("activity/empty");
});

test("extreme values", async ({ app, simulator }) => {
  const sender = await simulator.createCustomer({
    kycTier: 2,
    legalName: LONG_NAME,
    balances: { ETH: "1" },
  });
  const customer = await app.openWallet({ balances: { NGN: "999999999.99" } });
  await simulator.sendPayment(sender, "/v1/transfers", {
    recipientPhone: customer.phone,
    assetCode: "ETH",
    amount: "0.019919999999999999",
  });
  await openActivityTab(app);
  await app.captureScreen("activity/extreme");
  await app.pressControl(/^From Olúwa/);
  await app.captureScreen("transaction/extreme");
  await app.pressControl("Back");
  await app.pressControl(/Home/, "tab");
  await app.pressControl(/unread$/);
  await app.getText("Wallet funded").waitFor();
  await app.captureScreen("notifications/extreme");
});

test("transaction detail", async ({ app, simulator }) => {
  await app.launchApp(await createCustomerWithHistory(simulator));
  await captureLoadStates(
    app,
    "transaction/detail",
    /\/v1\/transactions\//,
    () => app.pressControl(/Swapped ETH/),
  );
  await app.captureScreen("transaction/trade");
  await app.pressControl("Back");
  await app.pressControl(/Pending$/);
  await app.captureScreen("transaction/pending");
  await app.captureOfflineScreen("transaction/offline");
  await app.pressControl("Back");
  await app.pressControl(/Reversed$/);
  await app.captureScreen("transaction/reversed");
});

test("inbox", async ({ app, simulator }) => {
  await app.launchApp(await createCustomerWithHistory(simulator));
  await app.getControl(/unread$/).waitFor();
  await app.captureScreen("notifications/bell");
  await app.pressControl(/unread$/);
  await app.pressControl(/^Unread/);
  await app.pressControl("Back");
  await app.captureScreen("notifications/filled");
  await app.captureOfflineScreen("notifications/offline");
});

test("empty inbox and choices", async ({ app, page }) => {
  await app.openWallet();
  await captureLoadStates(
    app,
    "notifications/list",
    /\/v1\/notifications$/,
    () => app.pressControl("Notifications"),
  );
  await app.captureScreen("notifications/empty");
  await captureLoadStates(
    app,
    "notifications/choices",
    /\/v1\/notification-preferences$/,
    () => app.pressControl("Choose your alerts"),
  );
  await app.getControl(/^Identity/, "switch").waitFor();
  await app.captureScreen("notifications/choices-off");
  await app.pressControl("Turn on alerts");
  await app.pressControl(/^Identity/, "switch");
  await app.captureScreen("notifications/choices");
  await app.captureOfflineScreen("notifications/choices-offline");
  await page.route(/notification-preferences\//, (route) => route.abort());
  await app.pressControl(/^Loans/, "switch");
  await app.captureScreen("notifications/choice-failed");
});
