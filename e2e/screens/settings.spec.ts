import { test } from "../support/fixtures";
import { captureLoadStates } from "../support/loadStates";
import { LONG_NAME } from "../support/longValues";

test("settings", async ({ app }) => {
  await app.openWallet({ kycTier: 1 });
  await app.pressControl("Settings");
  await app.getText(/^Withdraw .* a day$/).waitFor();
  await app.captureScreen("settings/list");
  await app.pressControl(/^Appearance/);
  await app.captureScreen("settings/appearance");
  await app.pressControl(/^System/, "radio");
  await app.pressControl("Sign out");
  await app.captureScreen("settings/sign-out");
});

test("settings with long values", async ({ app }) => {
  await app.openWallet({
    kycTier: 2,
    legalName: LONG_NAME,
    balances: { NGN: "999999999.99", ETH: "1234.019919999999999999" },
  });
  await app.pressControl("Settings");
  await app.getText(/^Withdraw .* a day$/).waitFor();
  await app.captureOfflineScreen("settings/long-name-offline");
  await app.pressControl("Delete my account");
  await app.getText("Before you go").waitFor();
  await app.captureScreen("settings/delete-long-values");
});

test("deletion of an empty account", async ({ app }) => {
  await app.openWallet();
  await app.pressControl("Settings");
  await app.getText(/^Withdraw .* a day$/).waitFor();
  await app.captureScreen("settings/unverified");
  await captureLoadStates(app, "settings/delete", /\/deletion-check$/, () =>
    app.pressControl("Delete my account"),
  );
  await app.getControl("Delete account").waitFor();
  await app.captureScreen("settings/delete-ready");
  await app.captureOfflineScreen("settings/delete-offline");
  await app.pressControl("Delete account");
  await app.captureScreen("settings/delete-pin");
});

test("freeze and deletion", async ({ app }) => {
  await app.openWallet({
    balances: { NGN: "420.50", ETH: "0.000019919999999999" },
  });
  await app.pressControl("Settings");
  await app.pressControl("Delete my account");
  await app.pressControl(/^Give up/, "switch");
  await app.captureScreen("settings/delete-forfeit");
  await app.pressControl("Back");
  await app.pressControl("Freeze my account");
  await app.captureScreen("settings/freeze");
  await app.captureOfflineScreen("settings/freeze-offline");
  await app.pressControl("Freeze account");
  await app.captureScreen("settings/freeze-confirm");
  await app.pressControl("Yes, freeze it");
  await app.getText("Your account is frozen").waitFor();
  await app.captureScreen("settings/frozen");
  await app.pressControl("Back");
  await app.pressControl("Delete my account");
  await app.getControl(/^Your account is frozen/).waitFor();
  await app.captureScreen("settings/delete-blocked");
});

test("app lock", async ({ app, page }) => {
  await app.openWallet();
  await page.evaluate(() => localStorage.setItem("canji.biometrics", "fail"));
  await page.reload();
  await app.getText("Canji is locked").waitFor();
  await app.captureScreen("settings/app-lock");
});
