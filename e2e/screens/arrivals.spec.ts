import { openActivityTab } from "../support/activity";
import { test } from "../support/fixtures";

test("money arrives", async ({ app, page, simulator }) => {
  const { userId } = await app.openWallet({
    kycTier: 1,
    balances: { NGN: "248500" },
  });
  await app.getText("+₦248,500.00").waitFor();
  // The notice must outlast the captures. A paused clock would also stop axe.
  await page.evaluate(`{
    const startTimer = setTimeout;
    window.setTimeout = (callback, delayMs) => startTimer(callback, delayMs > 1000 ? 60000 : delayMs);
    null;
  }`);
  await simulator.sendRequest("POST", "/dev/bank-transfers", {
    userId,
    amount: "45000",
    senderName: "Tunde Bakare",
    isSettled: true,
  });
  await app.getText("₦45,000.00 arrived").waitFor();
  await app.captureScreen("wallet/home-arrival");
  await app.pressControl(/^Notifications/);
  await app.captureScreen("wallet/inbox-arrival");
  await app.pressControl("Back");
  await openActivityTab(app);
  await app.captureScreen("wallet/activity-arrival");
});
