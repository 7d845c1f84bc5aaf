import {
  addVirtualAuthenticator,
  completeSignUp,
  enterNewPin,
  enterReceivedCode,
  generateContacts,
  signOut,
} from "../support/accounts";
import { test } from "../support/fixtures";
import { captureLoadStates } from "../support/loadStates";
import { LONG_NAME } from "../support/longValues";

const LONG_EMAIL_PREFIX = "oluwadamilola.chukwuemeka.abdulrahman.";

function generateLongContacts() {
  const { email, phone } = generateContacts();
  return { email: LONG_EMAIL_PREFIX + email, phone };
}

async function openSetting(app, name) {
  await app.pressControl("Settings");
  await app.pressControl(name);
}

test("sign-in", async ({ app, simulator }) => {
  await app.launchApp();
  await addVirtualAuthenticator(app);
  const user = await completeSignUp(app, simulator, generateLongContacts());
  await simulator.sendRequest(
    "DELETE",
    "/v1/sessions/current",
    undefined,
    user,
  );
  await app.getText("Welcome back").waitFor();
  await app.captureScreen("sign-in/revoked");
  await app.page.reload();
  await app.pressControl("Sign in");
  await app.captureScreen("sign-in/start");
  await app.captureOfflineScreen("sign-in/offline");
  await app.fillField("E-mail", user.email);
  await app.pressControl("E-mail me a code");
  await app.getText("Check your e-mail").waitFor();
  await app.captureScreen("sign-in/email-code");
  await enterReceivedCode(app, simulator, "Check your e-mail", user.email);
  await app.getText("Check your phone").waitFor();
  await app.captureScreen("sign-in/sms-code");
});

test("profile of a new user", async ({ app, simulator }) => {
  await app.launchApp();
  await addVirtualAuthenticator(app);
  await completeSignUp(app, simulator, generateLongContacts());
  await app.captureScreen("profile/home-prompt-long");
  await openSetting(app, /\+234/);
  await app.captureScreen("profile/unverified");
  await app.captureOfflineScreen("profile/offline");
  await app.pressControl("Verify e-mail");
  await app.getText("Check your e-mail").waitFor();
  await app.captureScreen("profile/email-code");
  await app.pressControl("Back");
  await app.pressControl("Back");
  await app.pressControl("Sign out");
  await app.getText(/^Verify your e-mail in your profile first/).waitFor();
  await app.captureScreen("settings/sign-out-unverified");
});

test("e-mail change", async ({ app }) => {
  await app.openWallet({ kycTier: 1, legalName: LONG_NAME });
  await openSetting(app, /\+234/);
  await app.captureScreen("profile/verified");
  await app.pressControl("Change e-mail");
  await app.fillField("New e-mail", generateLongContacts().email);
  await app.captureScreen("profile/change-email");
  await app.pressControl("Continue");
  await app.enterPin("9999");
  await app.getText(/^Wrong PIN/).waitFor();
  await app.captureScreen("profile/change-email-pin");
  await app.captureOfflineScreen("profile/change-email-offline");
});

test("PIN change and reset", async ({ app, simulator }) => {
  const customer = await app.openWallet();
  await openSetting(app, "Change PIN");
  await app.captureScreen("pin/change");
  await app.captureOfflineScreen("pin/change-offline");
  for (let attemptCount = 0; attemptCount < 5; attemptCount++) {
    await app.enterPin("9999");
  }
  await app.getText(/^Too many wrong PINs/).waitFor();
  await app.captureScreen("pin/locked");
  await app.pressControl("Forgot?");
  await app.captureScreen("pin/forgotten");
  await app.captureOfflineScreen("pin/forgotten-offline");
  await app.pressControl("E-mail me a code");
  await app.getText("Check your e-mail").waitFor();
  await app.captureScreen("pin/reset-email-code");
  await enterReceivedCode(app, simulator, "Check your e-mail", customer.email);
  await enterNewPin(app, "Choose a new PIN");
  await app.captureScreen("pin/reset-code");
  await app.page.route(/\/v1\/pin-reset$/, (route) => route.abort(), {
    times: 1,
  });
  await enterReceivedCode(app, simulator, "Check your phone", customer.phone);
  await app.getControl("Check again").waitFor();
  await app.captureScreen("pin/reset-unanswered");
  await app.pressControl("Check again");
  await app.getControl("Done").waitFor();
  await app.captureScreen("pin/reset-done");
  await app.pressControl("Done");
  await app.pressControl(/\+234/);
  await app.pressControl("Change e-mail");
  await app.getText("You can’t change this yet").waitFor();
  await app.captureScreen("profile/contacts-locked");
});

test("passkeys and devices", async ({ app, simulator }) => {
  const customer = await app.openWallet();
  await addVirtualAuthenticator(app);
  const { email } = customer;
  const { codeId } = await simulator.sendRequest(
    "POST",
    "/v1/sign-in/email-code",
    { email },
  );
  await simulator.sendRequest("POST", "/v1/sign-in/email", {
    codeId,
    code: await simulator.getLatestCode(email),
    deviceName: LONG_NAME,
  });
  await captureLoadStates(app, "devices/list", /\/v1\/passkeys$/, () =>
    openSetting(app, "Passkeys and devices"),
  );
  await app.getText("No passkey yet").waitFor();
  await app.captureScreen("devices/empty");
  await app.pressControl("Add a passkey");
  await app.captureScreen("devices/add-passkey");
  await app.enterPin(customer.pin);
  await app.getControl(/^Remove passkey/).waitFor();
  await app.getText("Passkey added").waitFor({ state: "hidden" });
  await app.captureScreen("devices/filled");
  await app.captureOfflineScreen("devices/offline");
  await app.pressControl(`Sign out ${LONG_NAME}`);
  await app.captureScreen("devices/sign-out");
  await app.pressControl("No, just sign out");
  await app.pressControl(/^Remove passkey/);
  await app.captureScreen("devices/remove-passkey");
  await app.enterPin(customer.pin);
  await app.getText("No passkey yet").waitFor();
  await app.launchApp(customer);
  await signOut(app);
  await app.pressControl("Sign in");
  await app.pressControl("Sign in with passkey");
  await app.getText(/^That passkey was removed/).waitFor();
  await app.captureScreen("sign-in/passkey-removed");
});
