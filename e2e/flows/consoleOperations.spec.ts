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
