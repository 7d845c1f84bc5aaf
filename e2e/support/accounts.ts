import { randomInt } from "node:crypto";

import type { AppDriver } from "./AppDriver";
import type { ConsoleDriver } from "./ConsoleDriver";

export const NEW_PIN = "7391";
export const EMPTY_WALLET_TEXT = "Fund your wallet to get started.";

/** Gives the page a platform authenticator that approves every prompt. */
export async function addVirtualAuthenticator({ page }: AppDriver) {
  const session = await page.context().newCDPSession(page);
  await session.send("WebAuthn.enable");
  await session.send("WebAuthn.addVirtualAuthenticator", {
    options: {
      protocol: "ctap2",
      transport: "internal",
      hasResidentKey: true,
      hasUserVerification: true,
      isUserVerified: true,
    },
  });
}

export async function openDevices(app: AppDriver) {
  await app.pressControl("Settings");
  await app.pressControl("Passkeys and devices");
}

export async function addPasskey(app: AppDriver, customer) {
  await addVirtualAuthenticator(app);
  await openDevices(app);
  await app.pressControl("Add a passkey");
  await app.enterPin(customer.pin);
  await app.getControl(/^Remove passkey/).waitFor();
}

export function generateContacts() {
  const subscriberNumber = randomInt(2_000_000, 10_000_000);
  return {
    email: `ada${subscriberNumber}@example.com`,
    phone: `+234802${subscriberNumber}`,
  };
}

export function enterCode(app: AppDriver, code: string) {
  return app.fillField("6-digit code", code);
}

/** Waits for the code screen titled `heading`, then enters what `destination` received. */
export async function enterReceivedCode(
  app: AppDriver,
  simulator,
  heading: string,
  destination: string,
) {
  await app.getControl(heading, "heading").waitFor();
  await app.getControl("6-digit code", "textbox").waitFor();
  await enterCode(app, await simulator.getLatestCode(destination));
}

export async function submitSignUp(
  app: AppDriver,
  contacts = generateContacts(),
) {
  await app.pressControl("Create account");
  await app.fillField("E-mail", contacts.email);
  await app.fillField("Phone number", contacts.phone);
  await app.pressControl("Continue");
  await app.getText("Choose your currency").waitFor();
  return contacts;
}

export async function enterNewPin(app: AppDriver, heading: string) {
  await app.getControl(heading, "heading").waitFor();
  await app.enterPin(NEW_PIN);
  await app.getText("Enter it again").waitFor();
  await app.enterPin(NEW_PIN);
}

/** Takes a new user from Welcome to Home. */
export async function completeSignUp(
  app: AppDriver,
  simulator,
  contacts = generateContacts(),
) {
  await submitSignUp(app, contacts);
  await app.pressControl("Continue");
  await enterReceivedCode(app, simulator, "Enter your code", contacts.phone);
  await enterNewPin(app, "Create your PIN");
  await app.getText(EMPTY_WALLET_TEXT).waitFor();
  return getSignedInUser(app, simulator);
}

/** Returns the server's profile of the app's user, with the app's access token. */
export async function getSignedInUser({ page }: AppDriver, simulator) {
  const accessToken = await page.evaluate(() =>
    localStorage.getItem("canji.accessToken"),
  );
  const profile = await simulator.sendRequest("GET", "/v1/me", undefined, {
    accessToken,
  });
  return { ...profile, accessToken };
}

export async function signOut(app: AppDriver) {
  await app.pressControl("Settings");
  await app.pressControl("Sign out");
  await app.pressControl("Yes, sign out");
}

export async function submitEmailCode(
  app: AppDriver,
  simulator,
  email: string,
) {
  await app.fillField("E-mail", email);
  await app.pressControl("E-mail me a code");
  await enterReceivedCode(app, simulator, "Check your e-mail", email);
}

/** Signs in with the page's passkey as a device to which it has synced. Returns its token. */
export async function signInOtherDevice(
  { page }: AppDriver,
  simulator,
  deviceName: string,
) {
  const passkeyAssertion = await page.evaluate(
    async (options) => {
      const publicKey =
        PublicKeyCredential.parseRequestOptionsFromJSON(options);
      return JSON.parse(
        JSON.stringify(await navigator.credentials.get({ publicKey })),
      );
    },
    await simulator.sendRequest("POST", "/v1/sign-in/passkey-options"),
  );
  return simulator.sendRequest("POST", "/v1/sign-in/passkey", {
    passkeyAssertion,
    deviceName,
  });
}

/** Returns a signed-in customer whose PIN staff have turned off. */
export async function createCustomerWithoutPin(
  simulator,
  staff: ConsoleDriver,
) {
  const customer = await simulator.createCustomer({
    balances: { NGN: "9000" },
  });
  await staff.openPath(`/customers/${customer.userId}/recovery`);
  await staff.submitDecision("Secure account", "The phone was stolen.");
  await staff.openLink("3. Unfreeze");
  await staff.submitDecision("Unfreeze account", "The owner has a new phone.");
  const session = await simulator.sendRequest(
    "POST",
    `/dev/users/${customer.userId}/tokens`,
  );
  return { ...customer, ...session };
}
