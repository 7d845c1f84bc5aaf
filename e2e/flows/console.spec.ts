import { expect, test } from "../support/consoleFixtures";
import { saveBankAccount, withdrawNaira } from "../support/naira";

/** Leaves the app on the result of a ₦5,000 withdrawal, held as the 11th payment in an hour. */
async function createHeldWithdrawal(app, simulator) {
  const customer = await simulator.createCustomer({
    balances: { NGN: "30000" },
  });
  const account = await saveBankAccount(simulator, customer);
  for (let index = 0; index < 10; index += 1) {
    await simulator.sendPayment(customer, "/v1/withdrawals", {
      bankAccountId: account.id,
      amount: "1000",
    });
  }
  await app.launchApp(customer);
  await withdrawNaira(app, customer, "5000");
  await app.getText("Being reviewed").waitFor();
  return customer;
}

for (const { buttonName, expectedText, expectedAvailable } of [
  {
    buttonName: "Release",
    expectedText: "Withdrawal paid",
    expectedAvailable: "15000.00",
  },
  {
    buttonName: "Reject",
    expectedText: "Money returned",
    expectedAvailable: "20000.00",
  },
]) {
  test(`shows the result of ${buttonName} on a flagged withdrawal in the open app`, async ({
    app,
    simulator,
    staff,
  }) => {
    const customer = await createHeldWithdrawal(app, simulator);

    await staff.openSection("Flagged");
    await staff.submitSearch(customer.phone);
    await staff.submitDecision(buttonName, "Called the customer.");

    await expect(app.getText(expectedText)).toBeVisible();
    expect(await simulator.getAvailable(customer, "NGN")).toBe(
      expectedAvailable,
    );
  });
}

test("shows an approved loan in the open app", async ({
  app,
  simulator,
  staff,
}) => {
  const customer = await app.openWallet({ kycTier: 1 });
  await simulator.sendPayment(customer, "/v1/loans", {
    principalNgn: "20000",
    tenorDays: 30,
  });

  await staff.openSection("Loans");
  await staff.submitSearch(customer.email);
  await staff.submitDecision("Approve", "Within the limit.");

  await expect(app.getControl("Your loan ₦20,600 to repay")).toBeVisible();
  await expect(app.getText("+₦20,000.00")).toBeVisible();
});

test("shows a matched remittance in the open app", async ({
  app,
  simulator,
  staff,
}) => {
  const customer = await app.openWallet();
  const { captureId } = await simulator.sendRequest(
    "POST",
    "/dev/paypal/payments",
    {
      reference: "for my sister",
      amount: "100",
    },
  );

  await staff.openSection("Remittances");
  await staff.submitSearch(captureId);
  await staff.submitForm("Find customer", {
    "Customer’s e-mail or phone": customer.email,
  });
  await staff.submitDecision("Confirm", "She sent us the receipt.");

  await expect(app.getText("+$95.30")).toBeVisible();
});

test("shows a ticket's markup as text to staff, and their reply in the open app", async ({
  app,
  staff,
}) => {
  const message = "<script>alert(1)</script> I sent ₦6,000.";
  const customer = await app.openWallet({ balances: { NGN: "5000" } });
  await app.pressControl(/^From Adaeze Okafor/);
  await app.pressControl("Get help");
  await app.fillField("Message", message);
  await app.pressControl("Send request");
  await app.getText("Open").waitFor();

  await staff.openSection("Tickets");
  await staff.submitSearch(customer.email);
  await expect(staff.page.getByText(message)).toBeVisible();
  await staff.submitForm("Send reply", {
    "Reply to the customer": "We’re tracing it.",
  });

  await expect(app.getText("We’re tracing it.")).toBeVisible();
});

test("asks staff before discarding a typed note", async ({ staff }) => {
  await staff.openPath("/plans");
  const noteField = staff.page.getByLabel("Note for the audit log");
  await noteField.fill("Agreed with finance.");
  staff.page.once("dialog", (dialog) => dialog.dismiss());

  await Promise.all([
    staff.page.waitForEvent("dialog"),
    staff.page
      .getByRole("link", { name: "Overview" })
      .click({ noWaitAfter: true }),
  ]);

  await expect(noteField).toHaveValue("Agreed with finance.");
});
