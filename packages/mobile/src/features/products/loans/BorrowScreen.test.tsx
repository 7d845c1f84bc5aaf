import { screen } from "@testing-library/react-native";
import { enterPin, pressControl, typeAmount } from "@testing/actions";
import { openWallet, renderApp } from "@testing/renderApp";
import { simulator } from "@testing/simulator";

async function openWalletWithLoan(decision) {
  const customer = await simulator.createCustomer({
    kycTier: 1,
    balances: { NGN: "1000" },
  });
  const loan = await simulator.sendPayment(customer, "/v1/loans", {
    principalNgn: "20000",
    tenorDays: 30,
  });
  await simulator.sendRequest("POST", `/dev/loans/${loan.id}/${decision}`, {
    reason: "The account is too new.",
  });
  await renderApp(customer);
  return customer;
}

it("updates the total to repay when the tenor changes", async () => {
  await openWallet({ kycTier: 1 });
  await pressControl(/^Borrow/);
  await typeAmount("5000.99");

  await pressControl(/^90 days/, "radio");

  expect(await screen.findByText("₦5,251.03")).toBeOnTheScreen();
});

it("disables Continue above the limit", async () => {
  await openWallet({ kycTier: 1 });
  await pressControl(/^Borrow/);

  await typeAmount("50001");

  expect(
    await screen.findByText("That’s over your limit of ₦50,000."),
  ).toBeOnTheScreen();
  expect(screen.getByRole("button", { name: "Continue" })).toBeDisabled();
});

it("returns from the offer to the typed amount with Back", async () => {
  await openWallet({ kycTier: 1 });
  await pressControl(/^Borrow/);
  await pressControl("₦25,000");
  await pressControl("Continue");

  await pressControl("Back");

  expect(
    screen.getByLabelText("Amount to borrow: 25,000 NGN"),
  ).toBeOnTheScreen();
  expect(screen.getByRole("button", { name: "Continue" })).toBeEnabled();
});

it("offers a higher limit on Home after a full repayment", async () => {
  const customer = await openWalletWithLoan("approve");
  await pressControl(/^Your loan/);
  await pressControl("Repay");

  await pressControl("Pay in full");
  await pressControl("Review repayment");
  await enterPin(customer.pin);
  await pressControl("Back to Home");

  expect(await screen.findByText("Up to ₦75,000")).toBeOnTheScreen();
});

it("withholds the PIN pad once the loan is repaid from another phone", async () => {
  const customer = await openWalletWithLoan("approve");
  await pressControl(/^Your loan/);
  await pressControl("Repay");
  await pressControl("Half");
  await pressControl("Review repayment");
  const { items } = await simulator.sendRequest(
    "GET",
    "/v1/loans",
    undefined,
    customer,
  );

  await simulator.sendPayment(customer, "/v1/loan-repayments", {
    loanId: items[0].id,
    amount: "20600",
  });

  expect(
    await screen.findByText(/^This loan is already repaid/),
  ).toBeOnTheScreen();
  expect(screen.queryByLabelText("PIN")).toBeNull();
});

it("leads from a rejected loan's reason to a new application", async () => {
  await openWalletWithLoan("reject");
  await pressControl(/^Borrow/);
  await screen.findByText("Pay back in");
  await pressControl("History");
  await pressControl(/^30-day loan/);
  await screen.findByText(/The account is too new\./);

  await pressControl("Apply again");

  expect(await screen.findByText("Pay back in")).toBeOnTheScreen();
});

it("hides the debt on Home while balances are hidden", async () => {
  await openWalletWithLoan("approve");
  await screen.findByText("₦20,600 to repay");

  await pressControl("Hide balances");

  expect(await screen.findByText("•••• to repay")).toBeOnTheScreen();
});

it("states the ban for a late repayment before the application", async () => {
  await openWallet({ kycTier: 1 });
  await pressControl(/^Borrow/);
  await typeAmount("5000");

  await pressControl("Continue");

  expect(screen.getByText(/can’t borrow for 90 days/)).toBeOnTheScreen();
});

it("returns to the offer after an application is cancelled", async () => {
  const customer = await simulator.createCustomer({ kycTier: 1 });
  await simulator.sendPayment(customer, "/v1/loans", {
    principalNgn: "20000",
    tenorDays: 30,
  });
  await renderApp(customer);
  await pressControl(/^Your loan/);

  await pressControl("Cancel application");
  await pressControl("Yes, cancel it");

  expect(await screen.findByText("Pay back in")).toBeOnTheScreen();
});
