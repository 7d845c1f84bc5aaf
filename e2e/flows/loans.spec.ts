import { expect, test } from "../support/fixtures";
import { fillIdentityForm } from "../support/identity";
import { decideLoan } from "../support/loans";
import { emulateSmallScreen, expectInView } from "../support/smallScreen";

test("credits an approved ₦20,000 loan with ₦20,600 outstanding", async ({
  app,
  simulator,
}) => {
  const customer = await app.openWallet({ kycTier: 1 });
  await app.pressControl("Borrow Up to ₦50,000");
  await app.typeAmount("20000");
  await app.pressControl("30 days 3%", "radio");
  await app.pressControl("Continue");
  await app.pressControl("Apply for ₦20,000");
  await app.enterPin(customer.pin);
  await app.getText("We’re reviewing your application").waitFor();

  await decideLoan(simulator, customer, "approve");

  await expect(app.getText("Left to repay")).toBeVisible();
  await app.pressControl("Back");
  await expect(app.getControl("Your loan ₦20,600 to repay")).toBeVisible();
  expect(await simulator.getAvailable(customer, "NGN")).toBe("20000.00");
});

test("finds an application whose reply was lost", async ({ app, page }) => {
  const customer = await app.openWallet({ kycTier: 1 });
  await page.route(/\/v1\/loans$/, async (route) => {
    await route.fetch();
    await route.abort();
  });
  await app.pressControl(/^Borrow/);
  await app.typeAmount("5000");
  await app.pressControl("Continue");
  await app.pressControl("Apply for ₦5,000");
  const lookup = page.waitForResponse(/\/v1\/payments\//);

  await app.enterPin(customer.pin);
  await lookup;

  await expect(app.getText("We’re reviewing your application")).toBeVisible();
});

test("leads an unverified user through verification to the offer", async ({
  app,
}) => {
  await app.openWallet();
  await app.pressControl(/^Borrow/);

  await app.pressControl("Verify my identity");
  await fillIdentityForm(app, "222 0000 7310");
  await app.pressControl("Verify");
  await app.pressControl("Done");

  await expect(app.getText("Up to ₦50,000 · no collateral")).toBeVisible();
});

test.describe("the terms for late payment on a small phone", () => {
  const LATE_TERMS =
    /if approved today\. If you’re late, bank and USSD deposits/;

  async function reviewApplication(app, fontScale: number) {
    await emulateSmallScreen(app.page, fontScale);
    await app.openWallet({ kycTier: 1 });
    await app.pressControl(/^Borrow/);
    await app.typeAmount("20000");
    await app.pressControl("Continue");
    await app.pressControl("Apply for ₦20,000");
  }

  test("are in view with the PIN pad", async ({ app }) => {
    await reviewApplication(app, 1);

    await expectInView(app.getText(LATE_TERMS), app.getText("Forgot?"));
  });

  test("precede the PIN pad at 200% text", async ({ app }) => {
    await reviewApplication(app, 2);
    await expectInView(app.getText(LATE_TERMS));

    await app.pressControl("I understand");

    await expectInView(app.getText("You pay back"), app.getText("Forgot?"));
  });
});
