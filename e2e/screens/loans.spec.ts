import { randomInt, randomUUID } from "node:crypto";

import type { Simulator } from "@canji/test-server";

import { relaunchAfterDays } from "../support/clock";
import { test } from "../support/fixtures";
import { captureLoadStates } from "../support/loadStates";
import { decideLoan } from "../support/loans";

const LOAN_TILE_NAME = /^(Borrow|Your loan) /;

async function createBorrower(simulator: Simulator, balances = {}) {
  const customer = await simulator.createCustomer({ kycTier: 1, balances });
  const loan = await simulator.sendPayment(customer, "/v1/loans", {
    principalNgn: "20000",
    tenorDays: 30,
  });
  await decideLoan(simulator, customer, "approve");
  return { customer, loanId: loan.id };
}

async function createVerifiedCustomer(
  simulator: Simulator,
  legalName: string,
  idType: "bvn" | "nin",
) {
  const customer = await simulator.createCustomer();
  const idNumber = String(randomInt(1e10, 1e11));
  const claim = { legalName, dateOfBirth: "1990-06-01", idType, idNumber };
  await simulator.sendRequest(
    "POST",
    "/v1/identity/verification",
    claim,
    customer,
  );
  return customer;
}

test("loan offer for an unverified user", async ({ app }) => {
  await captureLoadStates(
    app,
    "loans/offer",
    /\/v1\/loan-eligibility/,
    async () => {
      await app.openWallet();
      await app.pressControl(LOAN_TILE_NAME);
    },
  );
  await app.getText("Verify your identity to borrow").waitFor();
  await app.captureScreen("loans/ineligible-unverified");
  await captureLoadStates(app, "loans/history", /\/v1\/loans/, () =>
    app.pressControl("History"),
  );
  await app.getText("No loans yet").waitFor();
  await app.captureScreen("loans/history-empty");
});

test("loan application", async ({ app, simulator }) => {
  const customer = await app.openWallet({ kycTier: 1 });
  await app.pressControl(LOAN_TILE_NAME);
  await app.getText("Pay back in").waitFor();
  await app.captureScreen("loans/apply-empty");
  await app.typeAmount("200000");
  await app.captureScreen("loans/apply-over-limit");
  await app.pressControl("Delete digit");
  await app.pressControl("Continue");
  await app.captureScreen("loans/apply-review");
  await app.captureOfflineScreen("loans/apply-offline");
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

test("cancelled application", async ({ app, simulator }) => {
  const customer = await app.openWallet({ kycTier: 1 });
  await simulator.sendPayment(customer, "/v1/loans", {
    principalNgn: "20000",
    tenorDays: 30,
  });
  await app.pressControl(LOAN_TILE_NAME);
  await app.pressControl("Cancel application");
  await app.captureScreen("loans/cancel-confirm");
  await app.pressControl("Yes, cancel it");
  await app.getText("Pay back in").waitFor();
  await app.pressControl("History");
  await app.pressControl(/^30-day loan/);
  await app.getText("Applied on").waitFor();
  await app.captureScreen("loans/loan-cancelled");
});

test("loan offer for a borrower's second account", async ({
  app,
  simulator,
}) => {
  const legalName = `Amina ${randomUUID()}`;
  const borrower = await createVerifiedCustomer(simulator, legalName, "bvn");
  await simulator.sendPayment(borrower, "/v1/loans", {
    principalNgn: "20000",
    tenorDays: 30,
  });
  await app.launchApp(
    await createVerifiedCustomer(simulator, legalName, "nin"),
  );
  await app.pressControl(LOAN_TILE_NAME);
  await app.getText("One loan at a time").waitFor();
  await app.captureScreen("loans/ineligible-other-account");
});

test("loan repayment", async ({ app, simulator }) => {
  const { customer } = await createBorrower(simulator);
  await app.launchApp(customer);
  await app.pressControl(LOAN_TILE_NAME);
  await app.getText(/^None yet/).waitFor();
  await app.captureScreen("loans/loan-active");
  await app.captureOfflineScreen("loans/loan-offline");
  await captureLoadStates(app, "loans/repay", /\/v1\/loans\//, () =>
    app.pressControl("Repay"),
  );
  await app.getText("You owe").waitFor();
  await app.captureScreen("loans/repay-empty");
  await app.pressControl("Pay in full");
  await app.captureScreen("loans/repay-not-enough");
  await app.typeAmount("0");
  await app.captureScreen("loans/repay-too-much");
  await app.pressControl("Half");
  await app.captureScreen("loans/repay-filled");
  await app.captureOfflineScreen("loans/repay-offline");
  await app.pressControl("Review repayment");
  await app.captureScreen("loans/repay-confirm");
  await app.enterPin(customer.pin);
  await app.getText("towards your loan").waitFor();
  await app.captureScreen("loans/repay-result");
});

test("partly repaid loan", async ({ app, simulator }) => {
  const { customer, loanId } = await createBorrower(simulator, {
    NGN: "999992000.49",
  });
  for (const amount of ["5000", "2500.50", "3000", "1500"]) {
    await simulator.sendPayment(customer, "/v1/loan-repayments", {
      loanId,
      amount,
    });
  }
  await app.launchApp(customer);
  await app.pressControl(LOAN_TILE_NAME);
  await app.getText("Repayments").waitFor();
  await app.captureScreen("loans/loan-partly-repaid");
  await captureLoadStates(app, "loans/repayments", /loan-repayments/, () =>
    app.pressControl("See all"),
  );
  await app.getText("−₦5,000.00").waitFor();
  await app.captureScreen("loans/repayments");
  await app.captureOfflineScreen("loans/repayments-offline");
  await app.pressControl("Back");
  await app.pressControl("History");
  await app.getText("Active").waitFor();
  await app.captureOfflineScreen("loans/history-offline");
  await app.pressControl("Back");
  await app.pressControl("Repay");
  await app.pressControl("Pay in full");
  await app.captureScreen("loans/repay-extreme");
});

test("overdue loan", async ({ app, simulator }) => {
  const { customer } = await createBorrower(simulator);
  const depositNaira = (amount: string) =>
    simulator.depositFunds(customer, amount);
  await relaunchAfterDays(app, simulator, customer, 32);
  await app.getControl(/^Your loan.*overdue/).waitFor();
  await app.captureScreen("loans/home-overdue");
  await app.pressControl("Fund");
  await app.getControl("Copy").waitFor();
  await app.captureScreen("loans/fund-overdue");
  await app.pressControl("USSD", "tab");
  await app.typeAmount("5000");
  await app.getText(/^Your loan is overdue/).waitFor();
  await app.captureScreen("loans/ussd-overdue");
  await app.pressControl("Back");
  await depositNaira("5000");
  await app.pressControl(LOAN_TILE_NAME);
  await app.getText("₦15,600.00").waitFor();
  await app.captureScreen("loans/loan-overdue");
  await app.pressControl("Back");
  await app.getText("Invest").click();
  await app.pressControl(/^Start from/);
  await app.getText("Repay your loan first").waitFor();
  await app.captureScreen("loans/invest-overdue");
  await depositNaira("20000");
  await app.launchApp(customer);
  await app.pressControl(LOAN_TILE_NAME);
  await app.getText(/^You can borrow from/).waitFor();
  await app.captureScreen("loans/ineligible-late");
  await app.pressControl("History");
  await app.getText("Repaid late").waitFor();
  await app.captureScreen("loans/history");
  await captureLoadStates(app, "loans/loan", /\/v1\/loans\//, () =>
    app.pressControl(/^30-day loan/),
  );
  await app.getText("Loan repaid late").waitFor();
  await app.captureScreen("loans/loan-repaid");
});
