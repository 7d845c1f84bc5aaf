import { openBillsTab } from "../support/bills";
import { expect, test } from "../support/fixtures";
import { captureLoadStates } from "../support/loadStates";

const BALANCES = {
  NGN: "248500",
  BTC: "0.01",
  ETH: "0.12",
  USD: "120",
  DASH: "2.5",
};

test("home", async ({ app, context }) => {
  await app.openWallet({ kycTier: 1, balances: BALANCES });
  await app.captureScreen("home/filled");
  await app.getText("Coin prices").scrollIntoViewIfNeeded();
  await app.captureScreen("home/scrolled");
  await app.pressControl("Hide balances");
  await app.captureScreen("home/hidden");
  await app.pressControl("Show balances");
  await context.setOffline(true);
  await app.captureScreen("home/offline");
  await context.setOffline(false);
  await app.pressControl("Base currency: NGN");
  await app.captureScreen("home/base-currency");
});

test("home without data", async ({ app, simulator }) => {
  await captureLoadStates(app, "home/balances", /\/v1\/portfolio/, async () => {
    await app.launchApp(await simulator.createCustomer());
    await app.getText("Total balance").waitFor();
  });
  await app.getControl("Fund wallet").waitFor();
  await app.captureScreen("home/empty");
});

test("extreme amounts", async ({ app }) => {
  await app.openWallet({
    balances: { NGN: "999999999.99", ETH: "1.019919999999999999" },
  });
  await app.captureScreen("home/extreme");
  await app.pressControl("Swap");
  await app.pressControl("Max");
  await app.getControl(/seconds left/, "timer").waitFor();
  await app.captureScreen("trade/extreme");
  await app.pressControl("Review swap");
  await app.captureScreen("trade/confirm-extreme");
});

test("crash", async ({ app, page, pageProblems }) => {
  await app.openWallet();
  // A page without items makes the screen throw while it renders.
  await page.route(/\/v1\/recent-bills/, async (route) =>
    route.fulfill({ response: await route.fetch(), json: {} }),
  );
  await openBillsTab(app);
  await app.getText("Something went wrong").waitFor();
  await app.captureScreen("home/crash");
  expect(pageProblems.splice(0)).toContainEqual(
    expect.stringContaining("TypeError"),
  );
});
