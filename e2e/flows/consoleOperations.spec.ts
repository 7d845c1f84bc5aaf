import {
  createCustomerWithoutPin,
  enterNewPin,
  enterReceivedCode,
} from "../support/accounts";
import { expect, test } from "../support/consoleFixtures";
import { openWalletWithAccount } from "../support/naira";

test("follows a pause of withdrawals in the open form", async ({
  app,
  simulator,
  staff,
}) => {
  await openWalletWithAccount(app, simulator, { balances: { NGN: "9000" } });
  await app.pressControl("Withdraw");
  await app.typeAmount("5000");
  await staff.openPath("/assets?tab=rails");

  await staff.submitDecision("Pause", "The bank reports an outage.");
  await expect(app.getText(/^Bank withdrawals are paused/)).toBeVisible();
  await expect(app.getControl("Review withdrawal")).toBeDisabled();

  await staff.submitDecision("Resume", "The bank is back.");
  await expect(app.getControl("Review withdrawal")).toBeEnabled();
});

test("keeps a typed reply when the sign-in has expired", async ({
  simulator,
  staff,
}) => {
  const label = "Reply to the customer";
  await staff.openSection("Tickets");
  await staff.page.getByLabel(label).fill("We’re tracing it.");
  await simulator.advanceClock(8 * 3600);

  await staff.submitForm("Send reply", {});
  await staff.submitSignIn();

  await expect(staff.page.getByLabel(label)).toHaveValue("We’re tracing it.");
  await expect(staff.page.getByText("We kept what you typed")).toBeVisible();
});

test("keeps the selected row of a long table in view", async ({ staff }) => {
  await staff.openSection("Transactions");
  const lastRowLink = staff.page.getByRole("row").last().getByRole("link");

  await lastRowLink.click();

  await expect(lastRowLink).toHaveAttribute("aria-current", "true");
  await expect(lastRowLink).toBeInViewport();
});

test("asks for a new PIN after staff secure the account", async ({
  app,
  simulator,
  staff,
}) => {
  const customer = await createCustomerWithoutPin(simulator, staff);
  await app.launchApp(customer);

  await app.pressControl("Reset PIN");
  await app.pressControl("E-mail me a code");
  await enterReceivedCode(app, simulator, "Check your e-mail", customer.email);
  await enterNewPin(app, "Choose a new PIN");
  await enterReceivedCode(app, simulator, "Check your phone", customer.phone);
  await app.pressControl("Done");

  await expect(app.getText("Total balance")).toBeVisible();
  await expect(app.getText(/^You need a new PIN/)).toBeHidden();
});
