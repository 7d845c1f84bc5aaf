import { relaunchAfterDays } from "../support/clock";
import { expect, test } from "../support/fixtures";
import { openInvestTab, serveLongestDisclosure } from "../support/investments";
import { emulateSmallScreen, expectInView } from "../support/smallScreen";

test("refuses $9 for a plan with a minimum of $10", async ({ app }) => {
  await app.openWallet({ balances: { USD: "50" } });
  await openInvestTab(app);
  await app.pressControl(/^Starter/);

  await app.typeAmount("9");
  await expect(app.getText("The minimum for this plan is $10.")).toBeVisible();
  await expect(app.getControl("Review investment")).toBeDisabled();
});

test("starts an investment of $10", async ({ app, simulator }) => {
  const customer = await app.openWallet({ balances: { USD: "50" } });
  await openInvestTab(app);
  await app.pressControl(/^Starter/);

  await app.typeAmount("10");
  await app.pressControl("Review investment");
  await app.enterPin(customer.pin);
  await expect(app.getText("Investment started")).toBeVisible();

  await app.pressControl("Back to Home");
  await openInvestTab(app);
  await expect(app.getText("Day 0 of 30")).toBeVisible();
  expect(await simulator.getAvailable(customer, "USD")).toBe("40.00");
});

test("pays at maturity the amount that the form showed", async ({
  app,
  simulator,
}) => {
  const customer = await app.openWallet({ balances: { NGN: "123456.78" } });
  await openInvestTab(app);
  await app.pressControl(/^Starter/);
  await app.pressControl("Max");
  await expect(app.getText("₦123,964.13")).toBeVisible();
  await app.pressControl("Review investment");
  await app.enterPin(customer.pin);
  await app.getText("Investment started").waitFor();

  await relaunchAfterDays(app, simulator, customer, 30);

  await expect(app.getText("+₦123,964.13")).toBeVisible();
});

test.describe("the longest disclosure on a small phone", () => {
  async function reviewInvestment(app, fontScale: number) {
    await emulateSmallScreen(app.page, fontScale);
    await serveLongestDisclosure(app);
    await app.openWallet({ balances: { NGN: "123456.78" } });
    await openInvestTab(app);
    await app.pressControl(/^Starter/);
    await app.pressControl("Max");
    await app.pressControl("Review investment");
  }

  function expectDisclosureInView(app) {
    return expectInView(
      app.getText(/^Return paid by: Sample/),
      app.getText(/^Risk: Sample/),
    );
  }

  test("is in view with the PIN pad", async ({ app }) => {
    await reviewInvestment(app, 1);

    await expectDisclosureInView(app);
    await expectInView(app.getText("Forgot?"));
  });

  test("precedes the PIN pad at 200% text", async ({ app }) => {
    await reviewInvestment(app, 2);
    await expectDisclosureInView(app);
    await expect(app.getControl("PIN", "group")).toBeHidden();

    await app.pressControl("I understand");

    await expectInView(app.getText("You invest"), app.getText("Forgot?"));
  });
});
