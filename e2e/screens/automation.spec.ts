import {
  advanceToNextRun,
  BITCOIN_DIP,
  createSchedule,
  placeOrder,
} from "../support/automation";
import { enterMeter, openBillsTab } from "../support/bills";
import { test } from "../support/fixtures";
import { openWalletWithAccount, saveBankAccount } from "../support/naira";

const WALLET = { kycTier: 1, balances: { NGN: "348500", BTC: "0.01" } };
const TV_BILL = {
  kind: "bill",
  category: "tv",
  providerCode: "gotv",
  customerRef: "7031642208",
  planCode: "gotv-max",
};

async function createInstructions(simulator) {
  const customer = await simulator.createCustomer(WALLET);
  const { id: bankAccountId } = await saveBankAccount(simulator, customer);
  const addSchedule = (payment, fields = {}) =>
    createSchedule(simulator, customer, payment, fields);
  await addSchedule(TV_BILL);
  await addSchedule(
    { kind: "withdrawal", bankAccountId, amountNgn: "225000" },
    { dayOfMonth: 25 },
  );
  await addSchedule(
    { kind: "buy", assetCode: "BTC", amountNgn: "20000" },
    { dayOfMonth: 28 },
  );
  const meter = await addSchedule(
    {
      kind: "bill",
      category: "electricity",
      providerCode: "ikedc",
      customerRef: "45028814471",
      amountNgn: "10000",
    },
    { frequency: "biweekly" },
  );
  await simulator.sendPayment(customer, `/v1/schedules/${meter.id}/pause`);
  await placeOrder(simulator, customer, "100000");
  await simulator.sendPayment(customer, "/v1/cash-out-rules", {
    assetCode: "USDT",
    bankAccountId,
    minimumRateNgn: "1500",
  });
  for (const [assetCode, triggerPrice] of [
    ["BTC", "160000000"],
    ["USD", "1600"],
  ]) {
    await simulator.sendPayment(customer, "/v1/price-alerts", {
      ...BITCOIN_DIP,
      condition: "at_or_above",
      assetCode,
      triggerPrice,
    });
  }
  return customer;
}

test("order", async ({ app }) => {
  const customer = await app.openWallet(WALLET);
  await app.pressControl("Buy");
  await app.typeAmount("100000");
  await app.getControl(/seconds left/, "timer").waitFor();
  await app.captureScreen("orders/trade-now");
  await app.pressControl("When: Now");
  await app.captureScreen("orders/when-now");
  await app.pressControl("At a price", "tab");
  await app.typeAmount("150000000");
  await app.captureScreen("orders/already-met");
  await app.pressControl("−5%");
  await app.captureScreen("orders/price");
  await app.pressControl("Set price");
  await app.getText("Price now").waitFor();
  await app.captureScreen("orders/trade");
  await app.pressControl("Review order");
  await app.captureScreen("orders/confirm");
  await app.enterPin(customer.pin);
  await app.getText("Your order is placed").waitFor();
  await app.captureScreen("orders/result");
  await app.pressControl("See what’s coming up");
  await app.pressControl(/^Buy Bitcoin/);
  await app.getText("Set up").waitFor();
  await app.captureScreen("orders/details");
  await app.pressControl("Edit");
  await app.captureScreen("orders/edit");
});

test("sale on a fall", async ({ app }) => {
  await app.openWallet(WALLET);
  await app.pressControl("Sell");
  await app.pressControl("Max");
  await app.pressControl("When: Now");
  await app.pressControl("At a price", "tab");
  await app.pressControl("−10%");
  await app.pressControl("Set price");
  await app.pressControl("Review order");
  await app.captureScreen("orders/confirm-stop");
});

test("repeated buy", async ({ app }) => {
  const customer = await app.openWallet(WALLET);
  await app.pressControl("Buy");
  await app.typeAmount("20000");
  await app.pressControl("When: Now");
  await app.pressControl("Repeat", "tab");
  await app.pressControl("28", "radio");
  await app.captureScreen("repeats/monthly");
  await app.pressControl("Repeat monthly");
  await app.captureScreen("repeats/confirm");
  await app.enterPin(customer.pin);
  await app.getText("Your repeat is saved").waitFor();
  await app.captureScreen("repeats/result");
});

test("habit", async ({ app }) => {
  const customer = await app.openWallet(WALLET);
  await app.pressControl("Buy");
  await app.typeAmount("20000");
  await app.pressControl("Review purchase");
  await app.enterPin(customer.pin);
  await app.getText("Make it a habit").waitFor();
  await app.captureScreen("repeats/receipt");
  await app.pressControl(/^Make it a habit/);
  await app.pressControl("Weekly");
  await app.captureScreen("repeats/habit");
});

test("repeated withdrawal", async ({ app, simulator }) => {
  await openWalletWithAccount(app, simulator, WALLET);
  await app.pressControl("Withdraw");
  await app.typeAmount("225000");
  await app.captureScreen("repeats/withdrawal");
  await app.pressControl("When: Now");
  await app.pressControl("Repeat monthly");
  await app.captureScreen("repeats/withdrawal-confirm");
});

test("repeated bill", async ({ app }) => {
  await app.openWallet(WALLET);
  await openBillsTab(app);
  await app.pressControl(/^Electricity/);
  await enterMeter(app, "45028814471");
  await app.fillField(/^Amount/, "10000");
  await app.getText("Adaeze Okafor").waitFor();
  await app.captureScreen("repeats/bill");
  await app.pressControl("When: Now");
  await app.pressControl("Repeat monthly");
  await app.captureScreen("repeats/bill-confirm");
});

test("coming up", async ({ app, simulator }) => {
  await app.launchApp(await createInstructions(simulator));
  await app.getText("5% away").scrollIntoViewIfNeeded();
  await app.captureScreen("coming-up/home");
  await app.pressControl("See all that is coming up");
  await app.getText("Repeating").waitFor();
  await app.captureScreen("coming-up/list");
  await app.pressControl(/^Adaeze Okafor/);
  await app.getText("Set up").waitFor();
  await app.pressControl("Skip next");
  await app.captureScreen("coming-up/skip");
  await app.pressControl("Skip it");
  await app.getText(/^Skipped/).waitFor();
  await app.captureScreen("coming-up/repeat");
  await app.pressControl("Back");
  await app.pressControl("Add");
  await app.captureScreen("coming-up/add");
});

test("nothing coming up", async ({ app }) => {
  await app.openWallet(WALLET);
  await app.pressControl("Settings");
  await app.pressControl("Orders and repeats");
  await app.getText("Nothing coming up").waitFor();
  await app.captureScreen("coming-up/empty");
  await app.pressControl("Set one up");
  await app.pressControl("Buy at a price");
  await app.pressControl(/^US Dollar/, "radio");
  await app.typeAmount("50000");
  await app.getText("Price now").waitFor();
  await app.captureScreen("orders/dollars");
});

test("orders and alerts of an asset", async ({ app, simulator }) => {
  await app.launchApp(await createInstructions(simulator));
  await app.pressControl(/^Bitcoin/);
  await app.getText("Price alert").scrollIntoViewIfNeeded();
  await app.captureScreen("coming-up/asset");
  await app.pressControl("Set a price alert");
  await app.captureScreen("coming-up/new-alert");
});

test("bill whose price rose", async ({ app, simulator }) => {
  const customer = await simulator.createCustomer(WALLET);
  const setPrice = (priceNgn) =>
    simulator.sendRequest("PUT", "/dev/bill-plans/gotv-max", { priceNgn });
  await setPrice("7200");
  await createSchedule(simulator, customer, TV_BILL);
  await setPrice("8500");
  await advanceToNextRun(simulator, customer);
  await app.launchApp(customer);
  await app.pressControl(/^GOtv Max/);
  await app.getText("Set up").waitFor();
  await app.captureScreen("coming-up/price-rose");
  await app.pressControl("Review the new price");
  await app.getText(/^This plan now costs/).waitFor();
  await app.captureScreen("coming-up/new-price");
});

test("approval", async ({ app, simulator }) => {
  const customer = await createInstructions(simulator);
  await simulator.sendRequest(
    "PUT",
    "/v1/pin",
    { pin: customer.pin, newPin: "7391" },
    customer,
  );
  await app.launchApp(customer);
  await app.getControl("Review").waitFor();
  await app.captureScreen("coming-up/on-hold");
  await app.pressControl("Review");
  await app.getControl("Approve all 6").waitFor();
  await app.captureScreen("coming-up/approve");
});

test("automatic cash-out", async ({ app, simulator }) => {
  const customer = await openWalletWithAccount(app, simulator, WALLET);
  await app.pressControl("Receive");
  await app.pressControl("Coins", "tab");
  await app.pressControl(/^Cash out automatically/, "switch");
  await app.fillField(/^Lowest Naira rate/, "145,000,000");
  await app.captureScreen("cash-out/form");
  await app.pressControl("Review cash-out");
  await app.captureScreen("cash-out/confirm");
  await app.enterPin(customer.pin);
  await app.pressControl("Back to Home");
  await app.pressControl("Receive");
  await app.pressControl("Coins", "tab");
  await app.getText(/or better\.$/).scrollIntoViewIfNeeded();
  await app.captureScreen("cash-out/receive");
});

test("automatic cash-out beside the networks", async ({ app, simulator }) => {
  await app.launchApp(await createInstructions(simulator));
  await app.pressControl("Receive");
  await app.pressControl("Coins", "tab");
  await app.pressControl(/Change coin$/);
  await app.pressControl(/^Tether/, "radio");
  await app.getText(/or better\.$/).waitFor();
  await app.captureScreen("cash-out/networks");
  await app.pressControl(/^Cash out automatically/, "switch");
  await app.pressControl("Stop cashing out");
  await app.getText(/your bank account\.$/).waitFor();
  await app.captureScreen("cash-out/stopped");
});
