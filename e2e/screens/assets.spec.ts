import { DEDICATED_SERVER } from "../support/dedicatedServer";
import { test } from "../support/fixtures";
import { captureLoadStates } from "../support/loadStates";

const BALANCES = { NGN: "248500", BTC: "0.01", ETH: "0.12" };

test.use(DEDICATED_SERVER);

test("asset detail", async ({ app, page }) => {
  await app.openWallet({ balances: BALANCES });
  await app.pressControl(/^Naira/);
  await app.captureScreen("asset/naira");
  await app.pressControl("Back");
  await captureLoadStates(app, "asset/chart", /\/v1\/.*history/, () =>
    app.pressControl(/^Rate for Litecoin/),
  );
  await app.pressControl("7d", "tab");
  await app.getText(/in 7 days$/).waitFor();
  await app.captureScreen("asset/not-held");
  await app.pressControl("Back");
  await app.pressControl(/^Bitcoin/);
  await app.getControl("Price chart", "img").waitFor();
  await app.captureScreen("asset/coin");
  await app.getControl("Price chart", "img").hover();
  await page.mouse.down();
  await app.captureScreen("asset/scrubbing");
  await page.mouse.up();
  await app.captureOfflineScreen("asset/offline");
});

test("Naira in a foreign base currency", async ({ app, simulator }) => {
  const customer = await simulator.createCustomer({ balances: BALANCES });
  await simulator.sendRequest(
    "PATCH",
    "/v1/me",
    { baseCurrency: "USD" },
    customer,
  );
  await app.launchApp(customer);
  await app.pressControl(/^Naira/);
  await app.getControl("Price chart", "img").waitFor();
  await app.captureScreen("asset/exchange-rate");
});

test("delayed prices", async ({ app, simulator }) => {
  await simulator.setRailMode("prices", "fail");
  await simulator.advanceClock(360);
  await app.openWallet({ balances: BALANCES });
  await app.getText("Prices delayed.").waitFor();
  await app.captureScreen("home/prices-delayed");
  await app.pressControl(/^Bitcoin/);
  await app.getControl("Price chart", "img").waitFor();
  await app.captureScreen("asset/prices-delayed");
  await app.pressControl("Sell");
  await app.pressControl("Max");
  await app.getText(/^Trading is paused/).waitFor();
  await app.captureScreen("trade/paused");
});
