import { openBillsTab } from "../support/bills";
import { createUnconfirmedDeposit } from "../support/coins";
import { expect, test } from "../support/fixtures";
import { captureLoadStates } from "../support/loadStates";

const BALANCES = {
  NGN: "248500",
  BTC: "0.01",
  ETH: "0.12",
  USD: "120",
  DASH: "2.5",
};

test("home", async ({ app }) => {
  await app.openWallet({ kycTier: 1, balances: BALANCES });
  await app.captureScreen("home/filled");
  await app.getText("Recent activity").scrollIntoViewIfNeeded();
  await app.captureScreen("home/scrolled");
  await app.pressControl("Hide balances");
  await app.captureScreen("home/hidden");
  await app.pressControl("Show balances");
  await app.captureOfflineScreen("home/offline");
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

test("home before a first deposit arrives", async ({ app, simulator }) => {
  await simulator.setRailMode("chains", "pending");
  await createUnconfirmedDeposit(simulator, await app.openWallet());
  await app.getText("Waiting for your money").waitFor();
  await app.captureScreen("home/first-deposit-pending");
});

test("home from its cache", async ({ app, page }) => {
  await app.openWallet({ balances: BALANCES });
  await page.waitForFunction(() =>
    localStorage.getItem("persist:canji")?.includes("totalValue"),
  );
  await page.route(/\/v1\/portfolio/, (route) => route.abort());
  await page.reload();
  await app.getControl("Try again").waitFor();
  await app.captureScreen("home/unreachable");
});

test("extreme amounts", async ({ app }) => {
  const customer = await app.openWallet({
    balances: { NGN: "999999999.99", ETH: "1.019919999999999999" },
  });
  await app.captureScreen("home/extreme");
  await app.pressControl(/^Naira/);
  await app.getText("Your balance").waitFor();
  await app.captureScreen("asset/extreme-naira");
  await app.pressControl("Back");
  await app.pressControl(/^Ethereum/);
  await app.getText("Your balance").waitFor();
  await app.captureScreen("asset/extreme-coin");
  await app.pressControl("Back");
  await app.pressControl("Swap");
  await app.pressControl("Max");
  await app.getControl(/seconds left/, "timer").waitFor();
  await app.captureScreen("trade/extreme");
  await app.pressControl("Review swap");
  await app.captureScreen("trade/confirm-extreme");
  await app.enterPin(customer.pin);
  await app.getText("Swap complete").waitFor();
  await app.captureScreen("trade/result-extreme");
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
