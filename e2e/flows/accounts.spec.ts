import {
  addVirtualAuthenticator,
  completeSignUp,
  EMPTY_WALLET_TEXT,
  enterReceivedCode,
  generateContacts,
  getSignedInUser,
  NEW_PIN,
  signOut,
  submitEmailCode,
  submitSignUp,
} from "../support/accounts";
import { expect, test } from "../support/fixtures";

async function depositFunds(app, simulator, user, assetCode, amount) {
  await simulator.sendRequest("POST", "/dev/deposits", {
    userId: user.id,
    assetCode,
    amount,
  });
  await app.getText("Your assets").waitFor();
}

function readStorage(page) {
  return page.evaluate(() => JSON.stringify(localStorage));
}

test("signs up with a passkey and a national phone number", async ({
  app,
  page,
  simulator,
}) => {
  await app.launchApp();
  await addVirtualAuthenticator(app);
  const passkeyResponse = page.waitForResponse(/\/v1\/passkeys$/);

  await submitSignUp(app, {
    email: "ngozi@example.com",
    phone: "0803 123 4567",
  });

  await expect(app.getControl(/^Nigerian Naira/, "radio")).toBeChecked();
  expect((await passkeyResponse).status()).toBe(200);
  expect((await getSignedInUser(app, simulator)).phone).toBe("+2348031234567");
  expect(await simulator.getLatestCode("+2348031234567")).toMatch(/^\d{6}$/);
});

test("a new user signs up, receives money, buys, sells and swaps", async ({
  app,
  simulator,
}) => {
  await app.launchApp();
  const user = await completeSignUp(app, simulator);
  await depositFunds(app, simulator, user, "NGN", "100000");

  for (const action of ["Buy", "Sell", "Swap"]) {
    const type = action.toLowerCase();
    await app.pressControl(action);
    await app.pressControl("50%");
    await app.pressControl(/^Review /);
    await app.enterPin(NEW_PIN);
    await app.pressControl("Back to Home");

    expect(await simulator.listTransactions(user, type)).toMatchObject([
      { status: "completed" },
    ]);
  }
});

test("resumes onboarding at each step after a restart", async ({
  app,
  page,
  simulator,
}) => {
  await app.launchApp();
  const { phone } = await submitSignUp(app);
  await app.pressControl("Continue");
  await app.getControl("6-digit code", "textbox").waitFor();

  await page.reload();
  await enterReceivedCode(app, simulator, "Enter your code", phone);
  await app.getText("Create your PIN").waitFor();
  await page.reload();

  await expect(app.getText("Create your PIN")).toBeVisible();
});

test("verifies a phone number that was corrected during onboarding", async ({
  app,
  simulator,
}) => {
  const { phone } = generateContacts();
  await app.launchApp();
  await submitSignUp(app);
  await app.pressControl("Continue");

  await app.pressControl("Change number");
  await app.fillField("Phone number", phone);
  await app.pressControl("Continue");
  await app.getText(new RegExp(`^We sent .*${phone.slice(-4)}`)).waitFor();
  await enterReceivedCode(app, simulator, "Enter your code", phone);

  await expect(app.getText("Create your PIN")).toBeVisible();
});

test("signs in with the passkey created at sign-up", async ({
  app,
  simulator,
}) => {
  await app.launchApp();
  await addVirtualAuthenticator(app);
  const user = await completeSignUp(app, simulator);
  await signOut(app);

  await app.pressControl("Sign in");
  await app.pressControl("Sign in with passkey");

  await expect(app.getText(EMPTY_WALLET_TEXT)).toBeVisible();
  expect((await getSignedInUser(app, simulator)).id).toBe(user.id);
});

test("falls back to e-mail and SMS codes without a passkey", async ({
  app,
  simulator,
}) => {
  await app.launchApp();
  const user = await completeSignUp(app, simulator);
  await signOut(app);

  await app.pressControl("Sign in");
  await submitEmailCode(app, simulator, user.email);
  await enterReceivedCode(app, simulator, "Check your phone", user.phone);

  await expect(app.getText(EMPTY_WALLET_TEXT)).toBeVisible();
});

test("confirms a swap with a passkey", async ({ app, simulator }) => {
  await app.launchApp();
  await addVirtualAuthenticator(app);
  const user = await completeSignUp(app, simulator);
  await depositFunds(app, simulator, user, "BTC", "0.01");

  await app.pressControl("Swap");
  await app.pressControl("Max");
  await app.pressControl("Review swap");
  await app.pressControl("Use passkey");

  await expect(app.getText("Swap complete")).toBeVisible();
});

test("returns to Sign-in when a request gets 401", async ({
  app,
  page,
  simulator,
}) => {
  const customer = await app.openWallet();
  await page.goto("about:blank");
  await simulator.sendRequest(
    "DELETE",
    "/v1/sessions/current",
    undefined,
    customer,
  );

  await page.goBack();

  await expect(app.getText("You’ve been signed out.")).toBeVisible();
  await expect(app.getControl("Sign in with passkey")).toBeVisible();
});

test("shows the next account nothing from the previous account's late reply", async ({
  app,
  page,
  simulator,
}) => {
  const nextCustomer = await simulator.createCustomer();
  await app.openWallet({ balances: { NGN: "777777" } });
  await expect.poll(() => readStorage(page)).toContain("777777.00");
  const heldReply = new Promise((resolve) => {
    void page.route(
      /\/v1\/portfolio/,
      async (route) => resolve({ route, response: await route.fetch() }),
      { times: 1 },
    );
  });
  await page.reload();
  const { route, response } = await heldReply;
  await signOut(app);
  await app.pressControl("Sign in");
  await submitEmailCode(app, simulator, nextCustomer.email);
  await app.getText(EMPTY_WALLET_TEXT).waitFor();

  await route.fulfill({ response });
  await app.pressControl("Settings");
  await app.pressControl("Back");

  await expect(app.getText(EMPTY_WALLET_TEXT)).toBeVisible();
  expect(await readStorage(page)).not.toContain("777777.00");
});
