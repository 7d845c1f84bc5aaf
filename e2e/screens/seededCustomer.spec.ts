import { submitEmailCode } from "../support/accounts";
import { openActivityTab } from "../support/activity";
import { openBillsTab } from "../support/bills";
import { DEDICATED_SERVER } from "../support/dedicatedServer";
import { test } from "../support/fixtures";
import { openInvestTab } from "../support/investments";

test.use(DEDICATED_SERVER);

test("seeded customer", async ({ app, simulator }) => {
  await app.launchApp();
  await app.pressControl("Sign in");
  await submitEmailCode(app, simulator, "adaeze@example.com");
  await app.getText("Your assets").waitFor();
  await app.captureScreen("seeded/home");
  await openBillsTab(app);
  await app.getText("Pay again").waitFor();
  await app.captureScreen("seeded/bills");
  await openInvestTab(app);
  await app.getText("My investments").waitFor();
  await app.captureScreen("seeded/invest");
  await openActivityTab(app);
  await app.getControl(/^Bought Dash/).waitFor();
  await app.captureScreen("seeded/activity");
});
