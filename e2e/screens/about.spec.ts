import { completeSignUp } from "../support/accounts";
import { test } from "../support/fixtures";
import { captureLoadStates } from "../support/loadStates";

function publishTerms(simulator, version: string) {
  return simulator.sendRequest("PUT", "/dev/terms-version", { version });
}

test.afterEach(({ simulator }) => publishTerms(simulator, "sample-1"));

test("about, signed out", async ({ app }) => {
  await app.launchApp();
  await captureLoadStates(app, "about/about", /\/v1\/operator$/, () =>
    app.pressControl("About"),
  );
  await app.getText("Sample Operator Ltd").waitFor();
  await app.captureScreen("about/about");
});

test("changed terms", async ({ app, simulator }) => {
  const customer = await simulator.createCustomer({
    balances: { NGN: "5000" },
  });
  await publishTerms(simulator, "sample-2");
  await app.launchApp(customer);
  await app.getText("Review terms").waitFor();
  await app.captureScreen("about/home-terms-changed");
  await app.pressControl("Review terms");
  await app.getControl("Accept both").waitFor();
  await app.captureScreen("about/consent");
  await app.pressControl("Accept both");
  await app.pressControl("Settings");
  await app.pressControl("About");
  await app.getText("You accepted").waitFor();
  await app.captureScreen("about/about-accepted");
});

test("sign-up whose terms did not load", async ({ app, page, simulator }) => {
  await page.route(/\/v1\/operator$/, (route) => route.abort());
  await app.launchApp();
  await completeSignUp(app, simulator);
  await app.getText("Please read and accept our terms.").waitFor();
  await app.captureScreen("about/home-terms-unaccepted");
});
