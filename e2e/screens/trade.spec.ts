import { addPasskey } from "../support/accounts";
import { expect, test } from "../support/fixtures";

const BALANCES = { NGN: "248500", BTC: "0.01", ETH: "0.12" };

test("trade", async ({ app, page }) => {
  const customer = await app.openWallet({ balances: BALANCES });
  await addPasskey(app, customer);
  await app.launchApp(customer);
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
  await app.captureOfflineScreen("trade/result-offline");
});

test("swap between coins", async ({ app, page }) => {
  const customer = await app.openWallet({ balances: BALANCES });
  await app.pressControl("Swap");
  await app.pressControl(/^You get in/);
  await app.pressControl(/^Ethereum/, "radio");
  await app.pressControl("Max");
  await app.getControl(/seconds left/, "timer").waitFor();
  await app.captureScreen("trade/between-coins");
  await page.route(/\/v1\/transactions\//, (route) => route.abort());
  await app.pressControl("Review swap");
  await app.enterPin(customer.pin);
  await app.getControl("Load details").waitFor();
  await app.captureScreen("trade/result-failed");
});

test("quote without a reply", async ({ app, page }) => {
  await app.openWallet({ balances: BALANCES });
  const heldRoute = new Promise((resolve) =>
    page.route(/\/v1\/quotes$/, resolve),
  );
  await app.pressControl("Sell");
  await app.pressControl("Max");
  await app.captureScreen("trade/quote-loading");
  // With the date fixed, the retry is never due.
  await page.clock.setFixedTime(await page.evaluate(() => Date.now()));
  await (await heldRoute).abort();
  await app.getText(/^We couldn’t reach Canji/).waitFor();
  await app.captureScreen("trade/quote-failed");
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
  await app.captureOfflineScreen("trade/checking-offline");
  await app.pressControl("Don’t send it");
  await app.captureScreen("trade/stop-checking");
});

test("lost request whose quote expires", async ({ app, page, simulator }) => {
  const customer = await app.openWallet({ balances: BALANCES });
  await page.route(/\/confirm$/, (route) => route.abort());
  await app.pressControl("Swap");
  await app.pressControl("Max");
  await app.pressControl("Review swap");
  await app.enterPin(customer.pin);
  await simulator.advanceClock(31);
  await app.getText("This payment didn’t go through").waitFor();
  await app.captureScreen("trade/lost-and-expired");
});

test("lost reply that is found later", async ({ app, page }) => {
  const customer = await app.openWallet({ balances: BALANCES });
  await page.route(/\/v1\/payments\//, (route) => route.abort());
  await page.route(/\/confirm$/, (route) =>
    route.fetch().then(() => route.abort()),
  );
  await app.pressControl("Swap");
  await app.pressControl("Max");
  await app.pressControl("Review swap");
  await app.enterPin(customer.pin);
  await app.pressControl("Back to Home");
  await page.unrouteAll();
  await app.getControl("See that payment").waitFor();
  await app.captureScreen("trade/lost-and-found");
});

test("offline trade", async ({ app }) => {
  await app.openWallet({ balances: BALANCES });
  await app.pressControl("Buy");
  await app.typeAmount("50000");
  await app.getControl(/seconds left/, "timer").waitFor();
  await app.captureScreen("trade/buy");
  await app.captureOfflineScreen("trade/offline");
});

test("locked PIN", async ({ app, simulator }) => {
  const customer = await app.openWallet({ balances: BALANCES });
  const { id } = await simulator.sendRequest(
    "POST",
    "/v1/quotes",
    { type: "buy", fromAsset: "NGN", toAsset: "BTC", fromAmount: "5000" },
    customer,
  );
  for (let attemptCount = 0; attemptCount < 4; attemptCount++) {
    await expect(
      simulator.sendPayment(customer, `/v1/quotes/${id}/confirm`, {
        pin: "9999",
      }),
    ).rejects.toThrow("pin");
  }
  await app.pressControl("Sell");
  await app.pressControl("Max");
  await app.pressControl("Review sale");
  await app.captureScreen("trade/confirm-sale");
  await app.enterPin("9999");
  await app.getText(/^Too many wrong PINs/).waitFor();
  await app.captureScreen("trade/pin-locked");
});
