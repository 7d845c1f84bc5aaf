import {
  addVirtualAuthenticator,
  completeSignUp,
  enterCode,
  enterNewPin,
  enterReceivedCode,
  generateContacts,
  NEW_PIN,
  submitEmailCode,
  submitSignUp,
} from "../support/accounts";
import { test } from "../support/fixtures";
import { captureLoadStates } from "../support/loadStates";

const LONG_NAME = "Olúwadámilọ́lá Chukwuemeka Abdulrahman Adébáyọ̀-Okonkwo Bello";

async function openSetting(app, name) {
  await app.pressControl("Settings");
  await app.pressControl(name);
}

test("sign-up form", async ({ app, context, simulator }) => {
  const customer = await simulator.createCustomer();
  await app.launchApp();
  await app.getControl("Create account").waitFor();
  await app.captureScreen("onboarding/welcome");
  await app.pressControl("Create account");
  await app.pressControl("Continue");
  await app.captureScreen("onboarding/sign-up-invalid");
  await app.pressControl(/^Country:/);
  await app.captureScreen("onboarding/region-picker");
  await app.pressControl(/^Nigeria/, "radio");
  await app.fillField("Phone number", customer.phone);
  await app.fillField("E-mail", "ngozi@example.com");
  await app.captureScreen("onboarding/sign-up");
  await app.pressControl("Continue");
  await app.getText(/^That number already has an account/).waitFor();
  await context.setOffline(true);
  await app.captureScreen("onboarding/sign-up-taken-offline");
});

test("onboarding steps", async ({ app, simulator }) => {
  await app.launchApp();
  await addVirtualAuthenticator(app);
  const { phone } = await submitSignUp(app);
  await app.captureScreen("onboarding/currency");
  await app.pressControl("Continue");
  await enterCode(app, "481");
  await app.captureScreen("onboarding/code");
  const code = await simulator.getLatestCode(phone);
  await enterCode(app, code === "000000" ? "111111" : "000000");
  await app.getText(/^That code isn’t right/).waitFor();
  await app.captureScreen("onboarding/code-wrong");
  await enterCode(app, code);
  await app.enterPin("12");
  await app.captureScreen("onboarding/pin");
  await app.enterPin("34");
  await app.getText(/^That PIN is easy to guess/).waitFor();
  await app.captureScreen("onboarding/pin-simple");
});

test("onboarding refusals", async ({ app, page, simulator }) => {
  const { email } = await simulator.createCustomer();
  await simulator.setRailMode("sms", "fail");
  await app.launchApp();
  const { phone } = await submitSignUp(app, { ...generateContacts(), email });
  await app.pressControl("Continue");
  await app.getText("We had trouble sending your code.").waitFor();
  await app.captureScreen("onboarding/code-not-sent");
  await simulator.resetRails();
  await simulator.advanceClock(30);
  await page.clock.fastForward(30_000);
  await app.pressControl("Send again");
  await app.getText(/^Send again in/).waitFor();
  await enterReceivedCode(app, simulator, "Enter your code", phone);
  await app.getControl("Change e-mail").waitFor();
  await app.captureScreen("onboarding/email-taken");
  await app.pressControl("Back");
  await app.pressControl("Back");
  await app.captureScreen("onboarding/leave");
  await app.pressControl("Leave sign-up");
  await app.pressControl("Create account");
});

test("sign-in", async ({ app, simulator }) => {
  await app.launchApp();
  await addVirtualAuthenticator(app);
  const user = await completeSignUp(app, simulator);
  const { items } = await simulator.sendRequest(
    "GET",
    "/v1/passkeys",
    undefined,
    user,
  );
  await simulator.sendRequest(
    "DELETE",
    `/v1/passkeys/${items[0].id}`,
    { pin: NEW_PIN },
    user,
  );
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
  await app.pressControl("Sign in with passkey");
  await app.getText(/^We couldn’t check that passkey/).waitFor();
  await app.captureScreen("sign-in/passkey-refused");
  await submitEmailCode(app, simulator, user.email);
  await app.getText("Now check your phone").waitFor();
  await app.captureScreen("sign-in/sms-code");
});

test("profile of a new user", async ({ app, simulator }) => {
  await app.launchApp();
  await addVirtualAuthenticator(app);
  await completeSignUp(app, simulator);
  await openSetting(app, /\+234/);
  await app.captureScreen("profile/unverified");
  await app.pressControl("Verify e-mail");
  await app.getText("Check your e-mail").waitFor();
  await app.captureScreen("profile/email-code");
});

test("e-mail change", async ({ app }) => {
  await app.openWallet({ kycTier: 1, legalName: LONG_NAME });
  await openSetting(app, /\+234/);
  await app.captureScreen("profile/verified");
  await app.pressControl("Change e-mail");
  await app.fillField("New e-mail", "dami@example.com");
  await app.captureScreen("profile/change-email");
  await app.pressControl("Continue");
  await app.enterPin("9999");
  await app.getText(/^Wrong PIN/).waitFor();
  await app.captureScreen("profile/change-email-pin");
});

test("PIN change and reset", async ({ app, simulator }) => {
  const customer = await app.openWallet();
  await openSetting(app, "Change PIN");
  await app.captureScreen("pin/change");
  for (let attemptCount = 0; attemptCount < 5; attemptCount++) {
    await app.enterPin("9999");
  }
  await app.getText(/^Too many wrong PINs/).waitFor();
  await app.captureScreen("pin/locked");
  await app.pressControl("Forgot?");
  await app.captureScreen("pin/forgotten");
  await app.pressControl("E-mail me a code");
  await enterReceivedCode(app, simulator, "Check your e-mail", customer.email);
  await enterNewPin(app, "Choose a new PIN");
  await app.captureScreen("pin/reset-code");
  await enterReceivedCode(app, simulator, "Check your phone", customer.phone);
  await app.getControl("Done").waitFor();
  await app.captureScreen("pin/reset-done");
});

test("passkeys and devices", async ({ app, simulator }) => {
  const customer = await app.openWallet();
  await addVirtualAuthenticator(app);
  await simulator.sendRequest("POST", `/dev/users/${customer.userId}/tokens`);
  await captureLoadStates(app, "devices/list", /\/v1\/passkeys$/, () =>
    openSetting(app, "Passkeys and devices"),
  );
  await app.getText("No passkey yet").waitFor();
  await app.captureScreen("devices/empty");
  await app.pressControl("Add a passkey");
  await app.enterPin(customer.pin);
  await app.getControl(/^Remove passkey/).waitFor();
  await app.captureScreen("devices/filled");
  await app.pressControl("Sign out Simulator");
  await app.captureScreen("devices/sign-out");
});
