import {
  addPasskey,
  addVirtualAuthenticator,
  completeSignUp,
  enterNewPin,
  enterReceivedCode,
  generateContacts,
  NEW_PIN,
  openDevices,
  signInOtherDevice,
  signOut,
} from "../support/accounts";
import { expect, test } from "../support/fixtures";

async function getProfileStatus(simulator, { accessToken }) {
  const headers = { Authorization: `Bearer ${accessToken}` };
  return (await fetch(`${simulator.url}/v1/me`, { headers })).status;
}

test("adds and removes a passkey with the PIN", async ({ app, page }) => {
  const customer = await app.openWallet();
  await addPasskey(app, customer);

  await app.pressControl(/^Remove passkey/);
  await app.enterPin(customer.pin);

  await expect(app.getText("No passkey yet")).toBeVisible();
  await expect(page.getByRole("dialog")).toBeHidden();
});

test("resets a forgotten PIN by passkey and continues the payment", async ({
  app,
  simulator,
}) => {
  const customer = await app.openWallet({ balances: { BTC: "0.01" } });
  await addPasskey(app, customer);
  await app.launchApp(customer);
  await app.pressControl("Swap");
  await app.pressControl("Max");
  await app.pressControl("Review swap");

  await app.pressControl("Forgot?");
  await app.getControl("PIN", "group").waitFor({ state: "hidden" });
  await app.pressControl("Use passkey");
  await enterNewPin(app, "Choose a new PIN");
  await enterReceivedCode(app, simulator, "Check your phone", customer.phone);
  await app.pressControl("Done");
  await app.pressControl("Review swap");
  await app.enterPin(NEW_PIN);

  await expect(app.getText("Swap complete")).toBeVisible();
});

test("signs another device out", async ({ app, simulator }) => {
  const { userId } = await app.openWallet();
  const otherDevice = await simulator.sendRequest(
    "POST",
    `/dev/users/${userId}/tokens`,
  );
  await openDevices(app);

  await app.pressControl("Sign out Simulator");
  await app.pressControl("No, just sign out");

  await expect(app.getControl("Sign out Simulator")).toBeHidden();
  expect(await getProfileStatus(simulator, otherDevice)).toBe(401);
});

test("replaces the synced passkey of a lost device", async ({
  app,
  simulator,
}) => {
  await app.launchApp();
  await addVirtualAuthenticator(app);
  const user = await completeSignUp(app, simulator);
  const lostDevice = await signInOtherDevice(app, simulator, "Tecno Spark");
  await openDevices(app);

  await app.pressControl("Sign out Tecno Spark");
  await app.pressControl("Yes, lost or stolen");
  await app.pressControl("Make a new passkey");
  await app.enterPin(NEW_PIN);

  await expect(app.getText("Its passkeys no longer work.")).toBeVisible();
  expect(await getProfileStatus(simulator, lostDevice)).toBe(401);
  expect(
    await simulator.sendRequest("GET", "/v1/passkeys", undefined, user),
  ).toMatchObject({
    items: [{ isOnOtherDevice: false }],
  });
});

test("verifies the e-mail from Home, then changes the phone number", async ({
  app,
  simulator,
}) => {
  const { phone } = generateContacts();
  await app.launchApp();
  const { email } = await completeSignUp(app, simulator);
  await app.pressControl("Verify e-mail");
  await enterReceivedCode(app, simulator, "Check your e-mail", email);
  await app.pressControl("Settings");
  await app.pressControl(/\+234/);

  await app.pressControl("Change phone number");
  await app.fillField("New number", phone);
  await app.pressControl("Continue");
  await app.enterPin(NEW_PIN);
  await enterReceivedCode(app, simulator, "Check your e-mail", email);
  await enterReceivedCode(app, simulator, "Check your phone", phone);

  await expect(app.getText("Your number is changed")).toBeVisible();
});

test("revokes the session on the server at sign-out", async ({
  app,
  simulator,
}) => {
  const customer = await app.openWallet();

  await signOut(app);

  await expect.poll(() => getProfileStatus(simulator, customer)).toBe(401);
});

test("shows a new code on the open simulator page", async ({
  page,
  simulator,
}) => {
  const { email } = await simulator.createCustomer();
  await page.goto(`${simulator.url}/dev`);

  await simulator.sendRequest("POST", "/v1/sign-in/email-code", { email });

  await expect(
    page.getByRole("listitem").filter({ hasText: email }),
  ).toContainText(/\d{6} is your Canji code to sign in/);
});
