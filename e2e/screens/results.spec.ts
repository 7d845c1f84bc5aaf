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
