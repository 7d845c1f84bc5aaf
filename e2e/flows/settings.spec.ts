import { completeSignUp } from "../support/accounts";
import { expect, test } from "../support/fixtures";

test("deletes an account after giving up a small balance", async ({ app }) => {
  const customer = await app.openWallet({ balances: { NGN: "420.50" } });
  await app.pressControl("Settings");
  await app.pressControl("Delete my account");

  await app.pressControl(/^Give up what’s left/, "switch");
  await app.pressControl("Delete account");
  await app.enterPin(customer.pin);

  await expect(app.getText("Your account has been deleted.")).toBeVisible();
  await expect(app.getControl("Create account")).toBeVisible();
});

test("freezes the account", async ({ app }) => {
  await app.openWallet();
  await app.pressControl("Settings");
  await app.pressControl("Freeze my account");

  await app.pressControl("Freeze account");
  await app.pressControl("Yes, freeze it");

  await expect(app.getText("Your account is frozen")).toBeVisible();
});

test("clears every cached value on sign-out", async ({ app, page }) => {
  await app.openWallet({ balances: { NGN: "420.50" } });
  await page.waitForFunction(() =>
    JSON.stringify(localStorage).includes("420.50"),
  );
  await app.pressControl("Settings");

  await app.pressControl("Sign out");
  await app.pressControl("Yes, sign out");

  await expect
    .poll(() => page.evaluate(() => JSON.stringify(localStorage)))
    .not.toMatch(/420\.50|@example|accessToken/);
});

test("names an unverified e-mail before sign-out", async ({
  app,
  simulator,
}) => {
  await app.launchApp();
  const { email } = await completeSignUp(app, simulator);
  await app.pressControl("Settings");

  await app.pressControl("Sign out");

  await expect(
    app.getText(/^Verify your e-mail in your profile/),
  ).toContainText(email);
});

test("keeps the chosen appearance after a restart", async ({ app, page }) => {
  await app.openWallet();
  await app.pressControl("Settings");
  await app.pressControl(/^Appearance/);
  await app.pressControl("Dark", "radio");
  await page.waitForFunction(() =>
    JSON.stringify(localStorage).includes("dark"),
  );

  await page.reload();
  await app.pressControl("Settings");

  await expect(app.getControl("Appearance Dark")).toBeVisible();
});
