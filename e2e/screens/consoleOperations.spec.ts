import { expect, test } from "../support/consoleFixtures";
import { DEDICATED_SERVER } from "../support/dedicatedServer";
import { setPause } from "../support/pauses";

test.use(DEDICATED_SERVER);

test("console approvals, staff and roles", async ({ staff }) => {
  await staff.openPath("/flagged?search=chinedu");
  await staff.submitDecision("Release", "He confirmed the address by phone.");
  await staff.captureScreen("approval-requested");
  await staff.openSection("Approvals");
  await staff.openLink("Release payment");
  await staff.captureScreen("approval-own");

  await staff.signIn({ role: "compliance" });
  await staff.openSection("Approvals");
  await staff.openLink("Release payment");
  await staff.captureScreen("approval-review");
  await staff.submitDecision("Approve", "Checked the call log.");
  await staff.openPath("/audit-log?tab=access");
  await staff.captureScreen("audit-log-access");

  await staff.signIn();
  await staff.openSection("Staff");
  await staff.captureScreen("staff");

  await staff.signIn({ role: "support" });
  await staff.openSection("Loans");
  await staff.captureScreen("role-read-only");
  await staff.openPath("/staff");
  await staff.captureScreen("role-denied");
});

test("console rails and a shortfall", async ({ simulator, staff }) => {
  await staff.openPath("/assets?tab=rails");
  await simulator.advanceClock(8 * 3600);
  await staff.submitDecision("Pause", "The bank reports an outage.");
  await staff.submitSignIn();
  await staff.captureScreen("draft-restored");
  await staff.submitForm("Pause", {});
  await expect(staff.page.getByLabel("Note for the audit log")).toBeEmpty();
  await staff.captureScreen("rail-paused");

  await setPause(simulator, "LTC");
  await staff.openSection("Assets and rails");
  await staff.openLink("Litecoin");
  await staff.captureScreen("asset-shortfall");
});

test("console transactions", async ({ staff }) => {
  await staff.openSection("Transactions");
  await staff.captureScreen("transactions");
  await staff.submitForm("Filter", { "Worth at least": "₦50,000" });
  await staff.openLink("Withdrawal");
  await staff.captureScreen("transactions-selected");
  await staff.submitForm("Filter", { "Worth at most": "500" });
  await staff.captureScreen("transactions-invalid-filter");
});
