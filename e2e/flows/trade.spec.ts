import { expect, test } from "../support/fixtures";

async function reviewWholeBalanceSwap(app) {
  await app.pressControl("Swap");
  await app.pressControl("Max");
  await app.pressControl("Review swap");
}

test("swaps a whole BTC balance to Naira in three taps and a PIN", async ({
  app,
  simulator,
}) => {
  const customer = await app.openWallet({ balances: { BTC: "0.01" } });

  await reviewWholeBalanceSwap(app);
  await app.enterPin(customer.pin);
  await app.pressControl("Back to Home");

  await expect(app.getControl("Naira NGN ₦1,479,258.00")).toBeVisible();
  expect(await simulator.getAvailable(customer, "BTC")).toBe("0.00000000");
  expect(await simulator.listTransactions(customer, "swap")).toMatchObject([
    { status: "completed" },
  ]);
});

test("offers a new quote when the server refuses an expired one", async ({
  app,
  page,
  simulator,
}) => {
  const customer = await app.openWallet({ balances: { BTC: "0.01" } });
  await reviewWholeBalanceSwap(app);
  await simulator.advanceClock(31);
  const confirmResponse = page.waitForResponse(/\/confirm$/);

  await app.enterPin(customer.pin);

  expect((await confirmResponse).status()).toBe(409);
  await expect(app.getText("Quote expired")).toBeVisible();
  await expect(app.getControl("Accept new quote")).toBeEnabled();
});

test("trades at an accepted new quote after 31 seconds with timers suspended", async ({
  app,
  page,
}) => {
  const customer = await app.openWallet({ balances: { BTC: "0.01" } });
  await reviewWholeBalanceSwap(app);

  await page.clock.fastForward(31_000);
  await app.pressControl("Accept new quote");
  await app.enterPin(customer.pin);

  await expect(app.getText("Swap complete")).toBeVisible();
});

test("starts the countdown at 30 on a phone that is an hour fast", async ({
  app,
  page,
  simulator,
}) => {
  await app.openWallet({ balances: { BTC: "0.01" } });
  const { now } = await simulator.advanceClock(0);
  await app.pressControl("Swap");
  await page.clock.setFixedTime(Date.parse(now) + 3_600_000);

  await app.pressControl("Max");

  await expect(app.getControl("30 seconds left", "timer")).toBeVisible();
});

test("sends one request when the keypad is tapped during a slow reply", async ({
  app,
  page,
}) => {
  const customer = await app.openWallet({ balances: { BTC: "0.01" } });
  const heldRoutes = [];
  await page.route(/\/confirm$/, (route) => void heldRoutes.push(route));
  await reviewWholeBalanceSwap(app);
  await app.enterPin(customer.pin);
  await expect.poll(() => heldRoutes.length).toBe(1);

  await app.getControl("5").click({ force: true, clickCount: 8 });
  await heldRoutes[0].continue();

  await expect(app.getText("Swap complete")).toBeVisible();
  expect(heldRoutes).toHaveLength(1);
});
