import { advanceToNextRun, spikeBitcoinPrice } from "../support/automation";
import { expect, test } from "../support/fixtures";
import { openWalletWithAccount } from "../support/naira";

const WALLET = { balances: { NGN: "400000" } };

test("places an order in four more taps than a trade, and buys the dip", async ({
  app,
  simulator,
}) => {
  const customer = await app.openWallet(WALLET);

  await app.pressControl("Buy");
  await app.pressControl("25%");
  await app.pressControl("When: Now");
  await app.pressControl("At a price", "tab");
  await app.pressControl("−10%");
  await app.pressControl("Set price");
  await app.pressControl("Review order");
  await app.enterPin(customer.pin);
  await app.pressControl("Back to Home");
  await app.getText("10% away").waitFor();
  await spikeBitcoinPrice(simulator, "86760");

  await expect(app.getText("+0.00073617 BTC")).toBeVisible();
});

test("repeats a buy in four more taps than a trade", async ({
  app,
  simulator,
}) => {
  const customer = await app.openWallet(WALLET);

  await app.pressControl("Buy");
  await app.pressControl("25%");
  await app.pressControl("When: Now");
  await app.pressControl("Repeat", "tab");
  await app.pressControl("Weekly");
  await app.pressControl("Fri", "radio");
  await app.pressControl("Repeat weekly");
  await app.enterPin(customer.pin);
  await app.getText("Your repeat is saved").waitFor();
  await app.getText(/^Friday, /).waitFor();
  await advanceToNextRun(simulator, customer);

  expect(await simulator.getAvailable(customer, "BTC")).toBe("0.00066256");
});

test("pays a Tether deposit to the bank with no tap", async ({
  app,
  simulator,
}) => {
  const customer = await openWalletWithAccount(app, simulator, WALLET);
  await app.pressControl("Receive");
  await app.pressControl("Coins", "tab");
  await app.pressControl(/Change coin$/);
  await app.pressControl(/^Tether/, "radio");
  await app.pressControl(/^Cash out automatically Sell Tether/, "switch");
  await app.pressControl("Review cash-out");
  await app.enterPin(customer.pin);
  await app.pressControl("Back to Home");

  await simulator.depositFunds(customer, "20", "USDT");

  await expect(app.getText("−₦30,690.00")).toBeVisible();
});
