import { test } from "../support/fixtures";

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

test("home without data", async ({ app, page, simulator }) => {
  const heldRoutes = [];
  await page.route(/\/v1\/portfolio/, (route) => void heldRoutes.push(route));
  await app.launchApp(await simulator.createCustomer());
  await app.getText("Total balance").waitFor();
  await app.captureScreen("home/loading");
  await page.route(/\/v1\/portfolio/, (route) => route.abort());
  await Promise.all(heldRoutes.map((route) => route.abort()));
  await app.getControl("Try again").waitFor();
  await app.captureScreen("home/failed");
  await page.unrouteAll();
  await app.pressControl("Try again");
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
});

test("asset detail", async ({ app }) => {
  await app.openWallet({ balances: BALANCES });
  await app.pressControl(/^Bitcoin/);
  await app.getControl("Price chart", "img").waitFor();
  await app.captureScreen("asset/coin");
  await app.pressControl("Back");
  await app.pressControl(/^Naira/);
  await app.captureScreen("asset/naira");
});

test("trade", async ({ app, page }) => {
  const customer = await app.openWallet({ balances: BALANCES });
  await app.pressControl("Swap");
  await app.captureScreen("trade/empty");
  await app.pressControl(/^You pay in/);
  await app.captureScreen("trade/asset-picker");
  await app.pressControl(/^Bitcoin/, "radio");
  await app.typeAmount("0.02");
  await app.captureScreen("trade/not-enough");
  await app.pressControl("Max");
  await app.getControl(/seconds left/, "timer").waitFor();
  await app.captureScreen("trade/quote");
  await app.pressControl("Review swap");
  await app.captureScreen("trade/confirm");
  await page.clock.fastForward(31_000);
  await app.getText("Change from last quote").waitFor();
  await app.captureScreen("trade/expired");
  await app.pressControl("Accept new quote");
  await app.enterPin("9999");
  await app.getText(/^Wrong PIN/).waitFor();
  await app.captureScreen("trade/wrong-pin");
  await app.enterPin(customer.pin);
  await app.getText("Swap complete").waitFor();
  await app.captureScreen("trade/result");
});

test("lost request", async ({ app, page }) => {
  const customer = await app.openWallet({ balances: BALANCES });
  await page.route(/\/confirm$/, (route) => route.abort());
  await app.pressControl("Swap");
  await app.pressControl("Max");
  await app.pressControl("Review swap");
  await app.enterPin(customer.pin);
  await app.getControl("Send it again").waitFor();
  await app.captureScreen("trade/checking");
});
