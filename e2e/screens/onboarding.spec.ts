import {
  addVirtualAuthenticator,
  enterCode,
  enterReceivedCode,
  generateContacts,
  NEW_PIN,
  submitSignUp,
} from "../support/accounts";
import { test } from "../support/fixtures";
import { captureLoadStates } from "../support/loadStates";

test("sign-up form", async ({ app, simulator }) => {
  const customer = await simulator.createCustomer();
  await app.launchApp();
  await app.getControl("Create account").waitFor();
  await app.captureScreen("onboarding/welcome");
  await app.pressControl("Create account");
  await app.captureScreen("onboarding/sign-up-empty");
  await app.pressControl("Continue");
  await app.captureScreen("onboarding/sign-up-invalid");
  await app.pressControl(/^Country:/);
  await app.captureScreen("onboarding/region-picker");
  await app.page.getByLabel("Search name or code").fill("Wakanda");
  await app.captureScreen("onboarding/region-picker-empty");
  await app.pressControl("Show all");
  await app.pressControl(/^Nigeria/, "radio");
  await app.fillField("Phone number", customer.phone);
  await app.fillField("E-mail", "ngozi@gmail.con");
  await app.captureScreen("onboarding/sign-up-suggestion");
  await app.pressControl("Did you mean ngozi@gmail.com?");
  await app.captureScreen("onboarding/sign-up");
  await app.captureOfflineScreen("onboarding/sign-up-offline");
  await app.pressControl("Continue");
  await app.getText("Choose your currency").waitFor();
  await app.pressControl("Continue");
  await enterReceivedCode(app, simulator, "Enter your code", customer.phone);
  await app.getText(/^That number already has an account/).waitFor();
  await app.captureScreen("onboarding/sign-up-taken");
});

test("onboarding steps", async ({ app, simulator }) => {
  await app.launchApp();
  await addVirtualAuthenticator(app);
  const { phone } = await submitSignUp(app);
  await app.captureScreen("onboarding/currency");
  await app.captureOfflineScreen("onboarding/currency-offline");
  await captureLoadStates(app, "onboarding/code", /\/phone-code$/, () =>
    app.pressControl("Continue"),
  );
  await enterCode(app, "481");
  await app.captureScreen("onboarding/code");
  await app.captureOfflineScreen("onboarding/code-offline");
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
  await app.enterPin(NEW_PIN);
  await app.getText("Enter it again").waitFor();
  await app.captureScreen("onboarding/pin-repeat");
  await app.pressControl("Back");
  await app.pressControl("Back");
  await app.getText("Finish later?").waitFor();
  await app.captureScreen("onboarding/pin-leave");
});

test("onboarding refusals", async ({ app, page, simulator }) => {
  const { email } = await simulator.createCustomer();
  await simulator.setRailMode("sms", "fail");
  await app.launchApp();
  const { phone } = await submitSignUp(app, { ...generateContacts(), email });
  await app.pressControl("Continue");
  await app.getText("We had trouble sending your code.").waitFor();
  await app.getText(/^No passkey was saved/).waitFor({ state: "hidden" });
  await app.captureScreen("onboarding/code-not-sent");
  await simulator.resetRails();
  await simulator.advanceClock(30);
  await page.clock.fastForward(30_000);
  await app.pressControl("Send again");
  await app.getText(/^Send again in/).waitFor();
  await enterReceivedCode(app, simulator, "Enter your code", phone);
  await app.getControl("Change e-mail").waitFor();
  await app.captureScreen("onboarding/email-taken");
  await app.pressControl("Change e-mail");
  await app.captureScreen("onboarding/change-contacts");
  await app.pressControl("Back");
  await app.pressControl("Back");
  await app.pressControl("Back");
  await app.captureScreen("onboarding/leave");
  await app.pressControl("Leave sign-up");
  await app.pressControl("Create account");
});
