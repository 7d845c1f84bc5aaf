import { relaunchAfterDays } from "../support/clock";
import { test } from "../support/fixtures";
import { openInvestTab, serveLongestDisclosure } from "../support/investments";
import { captureLoadStates } from "../support/loadStates";
import { emulateSmallScreen } from "../support/smallScreen";

test("invest tab without investments", async ({ app }) => {
  await app.openWallet();
  await captureLoadStates(
    app,
    "investments/tab",
    /\/v1\/investment-plans/,
    () => openInvestTab(app),
  );
  await app.getText("Plans").waitFor();
  await app.captureScreen("investments/tab-empty");
  await captureLoadStates(app, "investments/history", /\/v1\/investments/, () =>
    app.pressControl("History"),
  );
  await app.getText("No investments yet").waitFor();
  await app.captureScreen("investments/history-empty");
});

test("closed plans", async ({ app, page }) => {
  await app.openWallet();
  await openInvestTab(app);
  await app.getText("Plans").waitFor();
  await page.route(/\/v1\/investment-plans/, async (route) =>
    route.fulfill({
      response: await route.fetch(),
      json: { items: [], nextCursor: null },
    }),
  );
  await app.pressControl(/^Steady/);
  await app.getText("This plan has closed").waitFor();
  await app.captureScreen("investments/form-plan-closed");
  await app.pressControl("See other plans");
  await app.getText("No plans are open right now").waitFor();
  await app.captureScreen("investments/tab-no-plans");
});

test("new investment", async ({ app }) => {
  const customer = await app.openWallet({
    balances: { USD: "620", NGN: "999999999.99" },
  });
  await openInvestTab(app);
  await app.pressControl(/^Steady/);
  await app.captureScreen("investments/form-empty");
  await app.typeAmount("5");
  await app.captureScreen("investments/form-below-minimum");
  await app.typeAmount("000");
  await app.captureScreen("investments/form-not-enough");
  await app.pressControl("Delete digit");
  await app.captureScreen("investments/form-filled");
  await app.captureOfflineScreen("investments/form-offline");
  await app.pressControl(/^From US Dollar/);
  await app.pressControl(/^Naira/, "radio");
  await app.pressControl("Max");
  await app.captureScreen("investments/form-extreme");
  await app.pressControl("Review investment");
  await app.captureScreen("investments/confirm");
  await app.page.route(
    /\/v1\/investments$/,
    (route) =>
      route.continue({
        postData: { ...route.request().postDataJSON(), planVersion: 0 },
      }),
    { times: 1 },
  );
  await app.enterPin(customer.pin);
  await app
    .getControl("Invest for 180 days", "dialog")
    .waitFor({ state: "hidden" });
  await app.captureScreen("investments/form-plan-changed");
  await app.pressControl("Review investment");
  await app.enterPin(customer.pin);
  await app.getText("Investment started").waitFor();
  await app.captureScreen("investments/result");
  await app.pressControl("Back to Home");
  await openInvestTab(app);
  await app.getText("My investments").waitFor();
  await app.captureScreen("investments/tab-extreme");
  await app.pressControl(/^Steady · /);
  await app.getText("Worth today").waitFor();
  await app.captureScreen("investments/detail-extreme");
});

test("longest disclosure at 200% text", async ({ app, page }) => {
  await emulateSmallScreen(page, 2);
  await serveLongestDisclosure(app);
  await app.openWallet({ balances: { USD: "620" } });
  await openInvestTab(app);
  await app.pressControl(/^Steady/);
  await app.pressControl("Max");
  await app.pressControl("Review investment");
  await app.captureScreen("investments/disclosure-large-text");
  await app.pressControl("I understand");
  await app.captureScreen("investments/confirm-large-text");
});

test("investment lifecycle", async ({ app, simulator }) => {
  const customer = await simulator.createCustomer({ balances: { USD: "600" } });
  const { items: plans } = await simulator.sendRequest(
    "GET",
    "/v1/investment-plans",
    undefined,
    customer,
  );
  for (const [plan, principal] of [
    [plans[0], "100"],
    [plans[2], "500"],
  ]) {
    await simulator.sendPayment(customer, "/v1/investments", {
      planId: plan.id,
      principal,
      currency: "USD",
    });
  }
  // The clock stops at the first maturity, so that its payout has the date that it would in production.
  await relaunchAfterDays(app, simulator, customer, 30);
  await relaunchAfterDays(app, simulator, customer, 15);
  await openInvestTab(app);
  await app.getText("My investments").waitFor();
  await app.captureScreen("investments/tab-filled");
  await app.captureOfflineScreen("investments/tab-offline");
  await app.pressControl("History");
  await app.getText("Paid out").waitFor();
  await app.captureScreen("investments/history");
  await app.captureOfflineScreen("investments/history-offline");
  await captureLoadStates(
    app,
    "investments/detail",
    /\/v1\/investments\//,
    () => app.pressControl(/^Starter · /),
  );
  await app.getText("Interest paid").waitFor();
  await app.captureScreen("investments/detail-matured");
  await app.pressControl("Back");
  await app.pressControl(/^Steady · /);
  await app.getText("Worth today").waitFor();
  await app.captureScreen("investments/detail-active");
  await app.captureOfflineScreen("investments/detail-offline");
  await app.pressControl("Withdraw early");
  await app.getText("You don’t keep the $7.39 earned so far.").waitFor();
  await app.captureScreen("investments/withdraw");
  await app.enterPin(customer.pin);
  await app.getText("Withdrawn early").waitFor();
  await app.pressControl("Back to Home");
  await openInvestTab(app);
  await app.pressControl("History");
  await app.pressControl(/^Steady · /);
  await app.getText("Interest paid").waitFor();
  await app.captureScreen("investments/detail-withdrawn");
});
