import { expect, test } from "../support/consoleFixtures";
import { DEDICATED_SERVER } from "../support/dedicatedServer";

test.use(DEDICATED_SERVER);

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
  await expect(staff.page.getByText("This wasn’t sent")).toBeVisible();
});
