import { submitEmailCode } from "../support/accounts";
import { DEDICATED_SERVER } from "../support/dedicatedServer";
import { test } from "../support/fixtures";
import { captureLoadStates } from "../support/loadStates";
import { emulateSmallScreen } from "../support/smallScreen";

test.use(DEDICATED_SERVER);

test("gains of the seeded customer", async ({ app, simulator }) => {
  await app.launchApp();
  await app.pressControl("Sign in");
  await submitEmailCode(app, simulator, "adaeze@example.com");
  await app.getControl(/^Rate for US Dollar/).scrollIntoViewIfNeeded();
  await app.captureScreen("gains/home-rates");
  await app.pressControl("See all rates");
  await app.captureScreen("gains/rates");
  await app.pressControl("Back");
  await app.pressControl("Performance");
  await app.getText("Value now").waitFor();
  await app.captureScreen("gains/performance");
  await app.getText(/^Money in and out counts/).scrollIntoViewIfNeeded();
  await app.captureScreen("gains/by-asset");
  await app.pressControl(/^Bitcoin/);
  await app.pressControl("1y", "tab");
  await app.getText(/in a year$/).waitFor();
  await app.captureScreen("gains/year-chart");
  await app.getText("Orders and alerts").scrollIntoViewIfNeeded();
  await app.captureScreen("gains/position");
});

test("gains of a new wallet", async ({ app, simulator }) => {
  const customer = await app.openWallet({ balances: { BTC: "0.01" } });
  await app.captureScreen("gains/home-unchanged");
  await captureLoadStates(app, "gains/performance", /\/v1\/performance/, () =>
    app.pressControl(/in 24h$/),
  );
  await app.captureScreen("gains/none");
  await app.pressControl("Back");
  await simulator.sendRequest(
    "PATCH",
    "/v1/me",
    { baseCurrency: "GBP" },
    customer,
  );
  await app.pressControl("Hide balances");
  await app.pressControl("See all rates");
  await app.captureScreen("gains/rates-in-pounds");
  await app.pressControl("Back");
  await app.pressControl("Performance");
  await app.captureScreen("gains/hidden");
  await simulator.setRailMode("prices", "fail");
  await simulator.advanceClock(3 * 24 * 60 * 60);
  await app.pressControl("24h", "tab");
  await app.getText("No figure for 24 hours").waitFor();
  await app.captureScreen("gains/no-prices");
});

test("gains at 200% text", async ({ app, page }) => {
  await emulateSmallScreen(page, 2);
  await app.openWallet({ balances: { BTC: "0.01" } });
  await app.pressControl("Performance");
  await app.captureScreen("large-text/performance");
  await app.pressControl(/^Bitcoin/);
  await app.getText("Gain from sales").scrollIntoViewIfNeeded();
  await app.captureScreen("large-text/position");
});
