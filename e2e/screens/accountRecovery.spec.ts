import {
  addVirtualAuthenticator,
  completeSignUp,
  enterReceivedCode,
  generateContacts,
  NEW_PIN,
  signInOtherDevice,
} from "../support/accounts";
import { test } from "../support/fixtures";

test("lost device", async ({ app, simulator }) => {
  await app.launchApp();
  await addVirtualAuthenticator(app);
  const { email } = await completeSignUp(app, simulator);
  await app.captureScreen("recovery/home-prompt");
  await signInOtherDevice(app, simulator, "Tecno Spark 20");
  await app.pressControl("Settings");
  await app.pressControl("Passkeys and devices");
  await app.pressControl("Sign out Tecno Spark 20");
  await app.captureScreen("recovery/is-lost");
  await app.pressControl("Yes, lost or stolen");
  await app.getControl("Make a new passkey").waitFor();
  await app.captureScreen("recovery/last-sign-in-method");
  await app.pressControl("Back");
  await app.pressControl("Back");
  await app.pressControl("Freeze my account");
  await app.pressControl("Freeze account");
  await app.pressControl("Yes, freeze it");
  await app.getControl("Remove its passkeys").waitFor();
  await app.captureScreen("recovery/frozen");
  await app.pressControl("Remove its passkeys");
  await app.pressControl("Verify e-mail");
  await enterReceivedCode(app, simulator, "Check your e-mail", email);
  await app.getControl("Remove passkey").waitFor();
  await app.captureScreen("recovery/remove-passkeys");
  await app.pressControl("Remove passkey");
  await app.enterPin(NEW_PIN);
  await app.getControl("Done").waitFor();
  await app.captureScreen("recovery/passkeys-removed");
  await app.pressControl("Done");
  await app.pressControl("Back");
  await app.pressControl("Change PIN");
  await app.captureScreen("recovery/change-while-frozen");
});

test("phone change", async ({ app, simulator }) => {
  const { phone } = generateContacts();
  const { email, pin } = await app.openWallet();
  await app.pressControl("Settings");
  await app.pressControl(/\+234/);
  await app.pressControl("Change phone number");
  await app.fillField("New number", `${phone}1`);
  await app.pressControl("Continue");
  await app.getText("That number has too many digits.").waitFor();
  await app.captureScreen("recovery/phone-invalid");
  await app.fillField("New number", phone);
  await app.pressControl("Continue");
  await app.captureScreen("recovery/phone-pin");
  await app.enterPin(pin);
  await enterReceivedCode(app, simulator, "Check your e-mail", email);
  await enterReceivedCode(app, simulator, "Check your phone", phone);
  await app.getControl("Done").waitFor();
  await app.captureScreen("recovery/phone-changed");
});
