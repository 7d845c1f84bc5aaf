import { test } from "../support/fixtures";
import { decideLoan } from "../support/loans";
import { saveBankAccount } from "../support/naira";

test("result art", async ({ app, simulator }) => {
  const customer = await simulator.createCustomer({
    kycTier: 1,
    balances: { NGN: "248500" },
  });
  const bankAccount = await saveBankAccount(simulator, customer);
  await simulator.sendPayment(customer, "/v1/withdrawals", {
    bankAccountId: bankAccount.id,
    amount: "45000",
  });
  await simulator.sendPayment(customer, "/v1/bill-payments", {
    category: "tv",
    providerCode: "gotv",
    customerRef: "7031642208",
    planCode: "gotv-max",
  });
  await simulator.sendPayment(customer, "/v1/loans", {
    principalNgn: "20000",
    tenorDays: 30,
  });
  await decideLoan(simulator, customer, "approve");
  await app.launchApp(customer);
  const rowNames = {
    withdrawal: /−₦45,000/,
    bill: /GOtv/,
    loan: /^Loan received/,
  };

  for (const [name, rowName] of Object.entries(rowNames)) {
    await app.pressControl(rowName);
    await app.getText("Reference").waitFor();
    await app.captureScreen(`results/${name}`);
    await app.pressControl("Back");
  }
});

test("purchase results", async ({ app }) => {
  const customer = await app.openWallet({ balances: { NGN: "248500" } });

  for (const name of ["Bitcoin", "Tether", "Litecoin"]) {
    await app.pressControl("Buy");
    await app.pressControl(/^You get in/);
    await app.pressControl(new RegExp(`^${name}`), "radio");
    await app.typeAmount("20000");
    await app.pressControl("Review purchase");
    await app.enterPin(customer.pin);
    await app.getText(`You bought ${name}`).waitFor();
    await app.captureScreen(`results/${name.toLowerCase()}`);
    await app.pressControl("Back to Home");
  }
});
