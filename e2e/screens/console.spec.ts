import { generateContacts } from "../support/accounts";
import { ETHEREUM_ADDRESS } from "../support/coins";
import { expect, test } from "../support/consoleFixtures";
import { DEDICATED_SERVER } from "../support/dedicatedServer";
import { LONG_NAME } from "../support/longValues";
import { saveBankAccount } from "../support/naira";

test.use(DEDICATED_SERVER);

test("console sign-in and error pages", async ({ staff }) => {
  await staff.openPath("/missing");
  await staff.captureScreen("not-found");

  await staff.openPath("/");
  await staff.submitForm("Sign out", {});
  await staff.captureScreen("sign-in");

  await staff.signIn({ password: "incorrect" });
  await expect(staff.page.getByRole("alert")).toContainText("isn’t right");
  await staff.captureScreen("sign-in-refused");
});

test("console queues", async ({ staff }) => {
  await staff.captureScreen("overview-no-decisions");
  for (const name of [
    "flagged",
    "loans",
    "remittances",
    "tickets",
    "documents",
    "pending",
    "suspense",
  ]) {
    await staff.openPath(`/${name}`);
    await staff.captureScreen(name);
  }

  await staff.openPath("/remittances?tab=held");
  await staff.captureScreen("remittance-held");
  await staff.openSection("Disputes");
  await staff.captureScreen("disputes");
  await staff.openSection("Suspense");
  await staff.captureScreen("narrow-window", { width: 820, height: 1180 });
});

test("console decisions", async ({ staff }) => {
  await staff.openPath("/pending?search=ibrahim&tab=not_sent");
  await staff.submitDecision(
    "Reject",
    "Reported stolen phone before the payout left.",
  );
  await staff.openSection("Long pending");
  await staff.captureScreen("queue-empty");

  await staff.openPath("/tickets?search=ibrahim");
  await staff.submitForm("Send reply", {
    "Reply to the customer":
      "We stopped the withdrawal, and the ₦95,000 is back in your wallet.",
  });
  await staff.openLink("Answered");
  await staff.page.getByText("Close this ticket").click();
  await staff.captureScreen("ticket-answered");

  await staff.openPath("/loans?search=ngozi");
  await staff.submitDecision("Reject", "PIN was reset today.");
  await staff.captureScreen("loan-reason-missing");
  await staff.submitDecision("Approve", "Confirmed by phone.");
  await staff.openPath("/loans?tab=active");
  await staff.captureScreen("loan-active");

  await staff.openPath("/remittances?tab=unmatched");
  await staff.openLink("Grace Obi");
  const note = "Sender and amount match her ticket.";
  await staff.submitForm("Find customer", {
    "Customer’s e-mail or phone": "ngozi@example.com",
  });
  await staff.captureScreen("remittance-no-customer");
  await staff.submitForm("Find customer", {
    "Customer’s e-mail or phone": "ngozi.obi@example.com",
  });
  await staff.captureScreen("remittance-confirm-customer");
  await staff.submitDecision("Confirm", note);
  await staff.captureScreen("remittance-matched");

  await staff.openPath("/flagged?search=fatima");
  await staff.submitDecision("Release", "Called her. It is her own account.");
  await staff.openPath("/flagged?tab=released");
  await staff.captureScreen("flagged-released");

  await staff.openSection("Audit log");
  await staff.captureScreen("audit-log");
  await staff.openSection("Overview");
  await staff.captureScreen("overview");
});

test("console with long values and a conflict", async ({
  staff,
  simulator,
}) => {
  const customer = await simulator.createCustomer({
    kycTier: 1,
    legalName: LONG_NAME,
    balances: { NGN: "999999999.99", ETH: "12.019919999999999999" },
  });
  await simulator.sendPayment(customer, "/v1/sends", {
    assetCode: "ETH",
    network: "ethereum",
    address: ETHEREUM_ADDRESS,
    amount: "1.819919999999999998",
  });
  const loan = await simulator.sendPayment(customer, "/v1/loans", {
    principalNgn: "20000",
    tenorDays: 30,
  });

  await staff.openSection("Flagged");
  await staff.openLink(customer.email);
  await staff.captureScreen("flagged-long-values");

  await staff.openPath(`/loans?selected=${loan.id}`);
  await simulator.sendRequest("POST", `/dev/loans/${loan.id}/approve`);
  await staff.submitDecision("Approve", "Within the limit.");
  await expect(staff.page.getByRole("alert")).toContainText("wasn’t saved");
  await staff.captureScreen("decision-conflict");

  await staff.openPath(`/customers/${customer.userId}`);
  await staff.submitDecision(
    "Freeze account",
    "Source of funds is being checked.",
  );
  await staff.captureScreen("customer-frozen-long-values");
});

test("console with a payment that its provider has not confirmed", async ({
  staff,
  simulator,
}) => {
  const customer = await simulator.createCustomer({
    balances: { NGN: "50000" },
  });
  const account = await saveBankAccount(simulator, customer);
  await simulator.setRailMode("payouts", "pending");
  await simulator.sendPayment(customer, "/v1/withdrawals", {
    bankAccountId: account.id,
    amount: "42000",
  });
  await simulator.advanceClock(3600);

  await staff.openSection("Long pending");
  await staff.openLink(customer.email);
  await staff.captureScreen("pending-with-provider");
});

test("console with an unverified e-mail", async ({ staff, simulator }) => {
  const contacts = generateContacts();
  const user = await simulator.sendRequest("POST", "/v1/sign-up", {
    ...contacts,
    deviceName: "Pixel 8",
  });
  const { codeId } = await simulator.sendRequest(
    "PUT",
    "/v1/sign-up/phone-code",
    {},
    user,
  );
  const code = await simulator.getLatestCode(contacts.phone);
  await simulator.sendRequest(
    "POST",
    "/v1/sign-up/phone-verification",
    { codeId, code },
    user,
  );

  await staff.openSection("Customers");
  await staff.openLink(contacts.email);
  await staff.captureScreen("customer-unverified-email");
  await staff.submitDecision("Detach e-mail", "Its owner wrote to us.");
  await staff.captureScreen("customer-email-detached");
  await staff.page.getByRole("link", { name: /^Recover account/ }).click();
  await staff.openLink("2. Contacts");
  await staff.page
    .getByLabel("How they proved who they are")
    .selectOption("video_call");
  await staff.submitDecision("Change e-mail", "Confirmed by phone.", {
    "New e-mail": "ada@",
  });
  await staff.captureScreen("customer-email-refused");
  await staff.submitDecision("Change e-mail", "Confirmed by phone.", {
    "New e-mail": "ada.eze@example.com",
  });
  await staff.captureScreen("customer-email-corrected");
});

test("console customers and plans", async ({ staff }) => {
  await staff.openSection("Customers");
  await staff.captureScreen("customers");
  await staff.submitSearch("nobody");
  await staff.captureScreen("search-empty");
  await staff.submitSearch("tunde@");
  await staff.openLink("tunde@example.com");
  await staff.captureScreen("customer-empty");
  await staff.openPath("/customers?search=okafor");
  await staff.openLink("adaeze@example.com");
  await staff.captureScreen("customer");
  await staff.openLink("Withdrawal");
  await staff.captureScreen("customer-transaction");

  await staff.openSection("Plans");
  await staff.captureScreen("plans");
  await staff.openLink("Harvest");
  await staff.submitDecision("Save changes", "New rate from finance.", {
    "Yearly rate (%)": "30",
  });
  await staff.captureScreen("plan-refused");
});

test("console reconciliation", async ({ staff, simulator }) => {
  await staff.openSection("Reconciliation");
  await staff.captureScreen("reconciliation");
  await staff.page
    .getByText("Total", { exact: true })
    .last()
    .scrollIntoViewIfNeeded();
  await staff.captureScreen("reconciliation-accounts");

  await simulator.sendRequest("PUT", "/dev/ledger/reports", {
    violations: [
      "user_id=019b9f4e-6c1a-7d20-9a53-2f1c8e7b4a10 asset_code=NGN available=20000.01 differs from entries=20000.00",
    ],
  });
  await staff.openSection("Overview");
  await staff.captureScreen("overview-unbalanced");
  await staff.openLink("Unbalanced");
  await staff.captureScreen("reconciliation-unbalanced");

  await simulator.sendRequest("DELETE", "/dev/ledger/reports");
  await staff.openSection("Overview");
  await staff.captureScreen("overview-unchecked");
  await staff.openLink("Unchecked");
  await staff.captureScreen("reconciliation-missing");
});

test("console refusals", async ({ staff }) => {
  await staff.openPath("/flagged?cursor=malformed");
  await staff.captureScreen("link-malformed");

  await staff.openPath("/flagged");
  await staff.page
    .locator("[name=csrf_token]")
    .evaluateAll((inputs) => inputs.forEach((input) => (input.value = "old")));
  await staff.submitDecision("Release", "Confirmed by phone.");
  await staff.captureScreen("form-expired");

  await staff.openPath("/");
  await staff.submitForm("Sign out", {});
  for (let attemptCount = 0; attemptCount < 11; attemptCount++) {
    await staff.submitForm("Sign in", {
      "Work e-mail": "unknown@example.com",
      Password: "incorrect",
      "Authenticator code": "000000",
    });
  }
  await expect(staff.page.getByText(/too many/i).first()).toBeVisible();
  await staff.captureScreen("sign-in-rate-limited");
});

test("console suspense without an open account", async ({
  staff,
  simulator,
}) => {
  const customer = await simulator.createCustomer();
  await simulator.sendRequest(
    "GET",
    "/v1/virtual-account",
    undefined,
    customer,
  );
  await simulator.sendRequest(
    "DELETE",
    "/v1/me",
    { pin: customer.pin },
    customer,
  );
  await simulator.depositFunds(customer, "25000");

  await staff.openPath(`/suspense?search=${customer.email}`);
  await expect(staff.page.getByText("₦25,000.00").first()).toBeVisible();
  await staff.captureScreen("suspense-deleted-account");

  await simulator.sendRequest("POST", "/dev/bank-transfers/unknown-customer", {
    amount: "999999999.99",
    senderName: LONG_NAME,
  });
  await staff.openSection("Suspense");
  await staff.openLink("Not a customer");
  await staff.captureScreen("suspense-unknown-customer");
});
