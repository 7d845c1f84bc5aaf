import { relaunchAfterDays } from "../support/clock";
import { test } from "../support/fixtures";
import { captureLoadStates } from "../support/loadStates";
import { decideLoan } from "../support/loans";

const APPLICATION = { principalNgn: "20000", tenorDays: 30 };

test("loan offer for an unverified user", async ({ app }) => {
  await captureLoadStates(
    app,
    "loans/offer",
    /\/v1\/loan-eligibility/,
    async () => {
      await app.openWallet();
      await app.pressControl(/^Borrow/);
    },
  );
  await app.getText("Verify your identity to borrow").waitFor();
  await app.captureScreen("loans/ineligible-unverified");
  await app.pressControl("History");
  await app.getText("No loans yet").waitFor();
  await app.captureScreen("loans/history-empty");
});

test("loan application", async ({ app, simulator, context }) => {
  const customer = await app.openWallet({ kycTier: 1 });
  await app.pressControl(/^Borrow/);
  await app.captureScreen("loans/apply-empty");
  await app.typeAmount("200000");
  await app.captureScreen("loans/apply-over-limit");
  await app.pressControl("Delete digit");
  await app.pressControl("Continue");
  await app.captureScreen("loans/apply-review");
  await context.setOffline(true);
  await app.captureScreen("loans/apply-offline");
  await context.setOffline(false);
  await app.pressControl("Apply for ₦20,000");
  await app.captureScreen("loans/apply-confirm");
  await app.enterPin(customer.pin);
  await app.getText("We’re reviewing your application").waitFor();
  await app.captureScreen("loans/loan-waiting");
  await decideLoan(
    simulator,
    customer,
    "reject",
    "We need to see a few more weeks of activity on your account.",
  );
  await app.getControl("Apply again").waitFor();
  await app.captureScreen("loans/loan-rejected");
  await simulator.sendRequest("POST", "/v1/me/freeze", undefined, customer);
  await app.pressControl("Apply again");
  await app.getText("What a loan costs").waitFor();
  await app.captureScreen("loans/ineligible-frozen");
});

test("loan repayment", async ({ app, simulator }) => {
  const customer = await simulator.createCustomer({ kycTier: 1 });
  await simulator.sendPayment(customer, "/v1/loans", APPLICATION);
  await decideLoan(simulator, customer, "approve");
  await app.launchApp(customer);
  await app.pressControl(/^Borrow/);
  await app.getText(/^None yet/).waitFor();
  await app.captureScreen("loans/loan-active");
  await app.pressControl("Repay");
  await app.pressControl("Pay in full");
  await app.captureScreen("loans/repay-not-enough");
  await app.typeAmount("0");
  await app.captureScreen("loans/repay-too-much");
  await app.pressControl("Half");
  await app.captureScreen("loans/repay-filled");
  await app.pressControl("Review repayment");
  await app.captureScreen("loans/repay-confirm");
  await app.enterPin(customer.pin);
  await app.getText("towards your loan").waitFor();
  await app.captureScreen("loans/repay-result");
});

test("overdue loan", async ({ app, simulator }) => {
  const customer = await simulator.createCustomer({ kycTier: 1 });
  const depositNaira = (amount: string) =>
    simulator.depositFunds(customer, amount);
  await simulator.sendPayment(customer, "/v1/loans", APPLICATION);
  await decideLoan(simulator, customer, "approve");
  await relaunchAfterDays(app, simulator, customer, 32);
  await app.getControl(/^Borrow.*overdue/).waitFor();
  await app.captureScreen("loans/home-overdue");
  await depositNaira("5000");
  await app.pressControl(/^Borrow/);
  await app.getText("₦15,600.00").waitFor();
  await app.captureScreen("loans/loan-overdue");
  await depositNaira("20000");
  await app.launchApp(customer);
  await app.pressControl(/^Borrow/);
  await app.getText(/^You can borrow from/).waitFor();
  await app.captureScreen("loans/ineligible-late");
  await app.pressControl("History");
  await app.getText("Repaid").waitFor();
  await app.captureScreen("loans/history");
  await app.pressControl(/^30-day loan/);
  await app.getText("Loan repaid").waitFor();
  await app.captureScreen("loans/loan-repaid");
});
