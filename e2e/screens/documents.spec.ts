import { openActivityTab, sendWithdrawal } from "../support/activity";
import { captureVariants, PHONE_VIEWPORTS } from "../support/captureVariants";
import { shareDocument } from "../support/documents";
import { test } from "../support/fixtures";

const HOLDER = {
  kycTier: 1,
  legalName: "Ẹ̀bùn Ọ̀ṣúntọ́kun",
  balances: { NGN: "102300", BTC: "0.01" },
};

test("statement", async ({ app, page }) => {
  await app.openWallet(HOLDER);
  await openActivityTab(app);
  await app.pressControl("Get a statement");
  const { verificationUrl } = await shareDocument(app, "Get statement");
  await app.pressControl("Last month");
  await app.captureScreen("statement/form");
  await app.pressControl(/^First day/);
  await app.captureScreen("statement/calendar");
  await app.pressControl(/Choose a month$/);
  await app.captureScreen("statement/calendar-months");
  await page.goto(verificationUrl);
  await captureVariants(page, "verification/statement", PHONE_VIEWPORTS);
});

test("gains report and failures", async ({ app, page }) => {
  await app.openWallet({ balances: { NGN: "5000" } });
  await openActivityTab(app);
  await app.pressControl("Get a statement");
  await app.captureOfflineScreen("statement/offline");
  await page.route(/\/v1\/statements/, (route) =>
    route.fulfill({
      status: 422,
      json: { code: "statement_too_large", details: { limit: "5000" } },
    }),
  );
  await app.pressControl("Get statement");
  await app.getText(/^That comes to more than 5,000 rows/).waitFor();
  await app.captureScreen("statement/too-large");
  await app.pressControl("Yearly gains", "tab");
  await shareDocument(app, "Get report");
  await app.captureScreen("statement/gains");
});

test("receipt page", async ({ page, simulator }) => {
  const customer = await simulator.createCustomer(HOLDER);
  for (const mode of ["succeed", "fail", "pending"] as const) {
    await simulator.setRailMode("payouts", mode);
    const { id } = await sendWithdrawal(simulator, customer, "45000");
    await simulator.advanceClock(60);
    const { verificationUrl } = await simulator.sendRequest(
      "POST",
      `/v1/transactions/${id}/shared-receipt`,
      undefined,
      customer,
    );
    await page.goto(verificationUrl);
    await captureVariants(
      page,
      `verification/receipt-${mode}`,
      PHONE_VIEWPORTS,
    );
  }
});
