import { createCustomerWithoutPin } from "../support/accounts";
import { test } from "../support/consoleFixtures";
import { DEDICATED_SERVER } from "../support/dedicatedServer";

test.use(DEDICATED_SERVER);

test("console account recovery", async ({ staff }) => {
  const { page } = staff;
  await staff.openSection("Customers");
  await staff.submitSearch("ibrahim.musa@example.com");
  await staff.captureScreen("recovery-search");
  await staff.openLink("fastcash2027@example.com");
  await staff.captureScreen("recovery-customer");
  await page.getByRole("link", { name: /^Recover account/ }).click();
  await staff.captureScreen("recovery-secure");
  await staff.submitDecision("Secure account", "His phone was stolen.");

  await staff.openLink("2. Contacts");
  await staff.openLink("ibrahim.musa@example.com");
  await page
    .getByLabel("How they proved who they are")
    .selectOption("video_call");
  await staff.captureScreen("recovery-contacts");
  await staff.submitDecision("Change e-mail", "His face matches his NIN slip.");

  await staff.openLink("3. Unfreeze");
  await staff.captureScreen("recovery-unfreeze");
  await page.getByLabel(/^₦95,000/).selectOption("cancel_payment");
  await staff.submitDecision(
    "Unfreeze account",
    "He didn’t make the withdrawal.",
  );
  await staff.captureScreen("recovery-unfreeze-refused");
});

test("Home after staff turn off the PIN", async ({ app, simulator, staff }) => {
  await app.launchApp(await createCustomerWithoutPin(simulator, staff));
  await app.getText("Your assets").waitFor();
  await app.captureScreen("recovery/home-pin-required");
});
