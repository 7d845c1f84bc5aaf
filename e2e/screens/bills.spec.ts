import { confirmBill, enterMeter, openBillsTab } from "../support/bills";
import { test } from "../support/fixtures";
import { captureLoadStates } from "../support/loadStates";

const FUNDED = { balances: { NGN: "248500" } };
const PAID_BILLS = [
  {
    category: "tv",
    providerCode: "gotv",
    customerRef: "7031642208",
    planCode: "gotv-max",
  },
  {
    category: "data",
    providerCode: "mtn",
    customerRef: "08031234567",
    planCode: "mtn-10-gb",
  },
  {
    category: "electricity",
    providerCode: "ikedc",
    customerRef: "45028814471",
    amountNgn: "10000",
  },
];

test("bills tab", async ({ app, simulator }) => {
  const customer = await app.openWallet(FUNDED);
  await captureLoadStates(app, "bills/tab", /\/v1\/recent-bills/, () =>
    openBillsTab(app),
  );
  await app.getText("No bills paid yet").waitFor();
  await app.captureScreen("bills/tab-empty");
  for (const bill of PAID_BILLS) {
    await simulator.sendPayment(customer, "/v1/bill-payments", bill);
  }
  await app.getText("Meter ··4471").waitFor();
  await app.captureScreen("bills/tab-filled");
  await app.captureOfflineScreen("bills/tab-offline");
  await simulator.sendRequest("POST", "/v1/me/freeze", undefined, customer);
  await app.getControl("Contact support").waitFor();
  await app.captureScreen("bills/tab-frozen");
});

test("airtime", async ({ app, simulator }) => {
  const customer = await app.openWallet({ balances: { NGN: "1500" } });
  await openBillsTab(app);
  await captureLoadStates(app, "bills/form", /\/v1\/bill-providers/, () =>
    app.pressControl(/^Airtime/),
  );
  await app.fillField("Phone number", "0805 123");
  await app.fillField("Amount", "20");
  await app.getText(/less than the minimum/).waitFor();
  await app.captureScreen("bills/airtime-invalid");
  await app.pressControl("My number");
  await app.pressControl("₦2,000", "radio");
  await app.captureScreen("bills/airtime-not-enough");
  await app.pressControl("₦500", "radio");
  await app.captureScreen("bills/airtime-filled");
  await app.captureOfflineScreen("bills/airtime-offline");
  await simulator.setRailMode("bills", "fail");
  await confirmBill(app, customer.pin);
  await app.getText("Money returned").waitFor();
  await app.captureScreen("bills/airtime-reversed");
});

test("plans", async ({ app, simulator }) => {
  const customer = await app.openWallet({ balances: { NGN: "999999999.99" } });
  await openBillsTab(app);
  await app.pressControl(/^Data/);
  await app.getControl("My number").waitFor();
  await app.captureScreen("bills/data-empty");
  await captureLoadStates(app, "bills/plans", /\/v1\/bill-plans/, () =>
    app.pressControl("My number"),
  );
  await app.pressControl(/^10 GB/, "radio");
  await app.captureScreen("bills/data-filled");
  await app.pressControl("Back");
  await app.pressControl("Discard");
  await app.pressControl(/^TV/);
  await app.pressControl("DStv", "radio");
  await app.fillField("Smartcard number", "7031642209");
  await app.pressControl(/^Compact Plus/, "radio");
  await app.getText("Customer found").waitFor();
  await app.captureScreen("bills/tv-filled");
  await app.pressControl("Review payment");
  await app.captureScreen("bills/tv-confirm");
  await simulator.sendRequest("PUT", "/dev/bill-plans/dstv-compact-plus", {
    priceNgn: "32000",
  });
  await app.enterPin(customer.pin);
  await app.getText("₦32,000").waitFor();
  await app.captureScreen("bills/tv-plan-changed");
});

test("electricity", async ({ app, simulator }) => {
  const customer = await app.openWallet(FUNDED);
  await openBillsTab(app);
  await app.pressControl(/^Electricity/);
  await app.getControl(/^Provider:/).waitFor();
  await app.captureScreen("bills/meter-empty");
  await app.pressControl(/^Provider:/);
  await app.captureScreen("bills/meter-providers");
  await app.pressControl("Ikeja Electric", "radio");
  await app.fillField("Meter number", "00000000000");
  await app.getText(/doesn’t know that number/).waitFor();
  await app.captureScreen("bills/meter-unknown");
  await simulator.setRailMode("bill_lookup", "timeout");
  await app.fillField("Meter number", "45028814471");
  await app.getControl("Try again").waitFor();
  await app.captureScreen("bills/meter-lookup-failed");
  await simulator.setRailMode("bill_lookup", "succeed");
  await app.pressControl("Try again");
  await app.pressControl("₦10,000", "radio");
  await app.captureScreen("bills/meter-filled");
  await confirmBill(app, customer.pin);
  await app.getText("Your token").waitFor();
  await app.captureScreen("bills/token");
});

test("key-change tokens", async ({ app, simulator }) => {
  const customer = await app.openWallet(FUNDED);
  await simulator.setRailMode("bills", "pending");
  await openBillsTab(app);
  await app.pressControl(/^Electricity/);
  await enterMeter(app, "45028814333");
  await app.pressControl("₦5,000", "radio");
  await confirmBill(app, customer.pin);
  await app.getText("On its way").waitFor();
  await app.captureScreen("bills/token-pending");
  await simulator.setRailMode("bills", "succeed");
  await simulator.advanceClock(120);
  await app.getText("Credit token").waitFor();
  await app.captureScreen("bills/token-three");
});

test("TV renewal", async ({ app }) => {
  await app.openWallet({ balances: { NGN: "40000" } });
  await app.pressControl(/Pay bills/, "tab");
  await app.pressControl(/^TV/);
  await app.pressControl("DStv", "radio");
  await app.fillField("Smartcard number", "7031642208");
  await app.dismissKeyboard();
  await app.pressControl(/^Renew current plan/, "radio");
  await app.captureScreen("bills/tv-renewal");
});
