import { gzipSync } from "node:zlib";

import { expect, test } from "../support/fixtures";

test("recomputes the total when the base currency changes", async ({ app }) => {
  await app.openWallet({ balances: { BTC: "0.01", NGN: "1550" } });

  await app.pressControl("Base currency: NGN");
  await app.pressControl(/US Dollar/, "radio");

  await expect(app.getText("$965.00")).toBeVisible();
});

test("shows cached balances with their time and disables money actions offline", async ({
  app,
  context,
}) => {
  await app.openWallet({ balances: { BTC: "0.01" } });

  await context.setOffline(true);

  await expect(app.getText(/^Last updated today, \d/)).toBeVisible();
  await expect(app.getText("₦1,494,200.00")).toBeVisible();
  for (const name of [
    "Fund",
    "Withdraw",
    "Buy",
    "Sell",
    "Swap",
    "Send",
    "Receive",
  ]) {
    await expect(app.getControl(name)).toBeDisabled();
  }
});

test("draws Home from its cache before any reply", async ({ app, page }) => {
  await app.openWallet({ balances: { BTC: "0.01" } });
  await page.waitForFunction(() =>
    localStorage.getItem("persist:canji")?.includes("1494200.00"),
  );
  await page.route(/\/v1\//, () => {});

  await page.reload();

  await expect(app.getText("₦1,494,200.00")).toBeVisible();
});

test("loads Home with at most 10 requests and 8 KB gzipped", async ({
  app,
  page,
}) => {
  const responses = [];
  page.on(
    "response",
    (response) => response.url().includes("/v1/") && responses.push(response),
  );

  await app.openWallet({
    balances: { NGN: "5000", USD: "20", BTC: "0.01", ETH: "0.2", DASH: "3" },
  });
  await page.waitForLoadState("networkidle");

  const bodies = await Promise.all(
    responses.map((response) => response.body()),
  );
  const urls = responses.map((response) => response.url());
  expect(urls.length, urls.join("\n")).toBeLessThanOrEqual(10);
  expect(
    bodies.reduce((byteCount, body) => byteCount + gzipSync(body).length, 0),
  ).toBeLessThanOrEqual(8 * 1024);
});

test("draws an arrival notice between the header's buttons", async ({
  app,
  simulator,
}) => {
  const customer = await app.openWallet({ balances: { NGN: "1000" } });
  await app.getText("+₦1,000.00").waitFor();

  await simulator.depositFunds(customer, "7500");

  const [avatar, notice, closeButton, bell] = await Promise.all(
    ["Settings", /^₦7,500\.00 arrived/, "Hide notice", /^Notifications/].map(
      (name) => app.getControl(name).boundingBox(),
    ),
  );
  expect(avatar.x + avatar.width).toBeLessThan(notice.x);
  expect(closeButton.x + closeButton.width).toBeLessThan(bell.x);
});

test("disables Read all offline", async ({ app, context }) => {
  await app.openWallet({ balances: { NGN: "1000" } });
  await app.pressControl("Notifications, 1 unread");

  await context.setOffline(true);

  await expect(app.getControl("Read all")).toBeDisabled();
});

test("labels the chart point under the finger", async ({ app, page }) => {
  await app.openWallet({ balances: { BTC: "0.01" } });
  await app.pressControl(/^Bitcoin/);

  await app
    .getControl("Price chart", "img")
    .hover({ position: { x: 345, y: 100 } });
  await page.mouse.down();

  await expect(app.getText(/^₦149,420,000\.00 · \d/)).toBeVisible();
});

test("shows no amount for an asset without a gain", async ({ app }) => {
  await app.openWallet({ balances: { NGN: "1000" } });

  await app.pressControl("Performance");

  await expect(
    app.getControl(/100% of your wallet No gain or loss$/),
  ).toBeVisible();
});

test("shows a purchase as a loss of its fee, on Home, Performance and the asset", async ({
  app,
  simulator,
}) => {
  const customer = await app.openWallet({
    kycTier: 2,
    balances: { NGN: "1000000" },
  });
  const terms = {
    type: "buy",
    fromAsset: "NGN",
    toAsset: "BTC",
    fromAmount: "1000000",
  };
  const quote = await simulator.sendRequest(
    "POST",
    "/v1/quotes",
    terms,
    customer,
  );

  await simulator.sendPayment(customer, `/v1/quotes/${quote.id}/confirm`);

  await app.pressControl(/^−₦10,001\.36 \(1%\) in 24h/);
  await expect(app.getText("Your gain in 24 hours, after fees")).toBeVisible();
  await expect(app.getText("+₦1,000,000.00")).toBeVisible();
  await app.pressControl(/^Bitcoin 100% of your wallet −₦10,001\.36/);
  await expect(app.getText("₦150,929,499")).toBeVisible();
});
