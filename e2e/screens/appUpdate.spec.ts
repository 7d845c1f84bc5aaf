import { test } from "../support/fixtures";

test("update required", async ({ app, simulator }) => {
  const setMinimumVersion = (version: string) =>
    simulator.sendRequest("PUT", "/dev/minimum-app-version", { version });
  await setMinimumVersion("9.2.0");

  await app.launchApp();
  await app.getText("support@canji.example").waitFor();
  await app.captureScreen("app-update/required");
  await setMinimumVersion("1.1.0");
});

test("values from a newer server", async ({ app, page }) => {
  await page.route(/\/v1\/(portfolio|transactions)/, async (route) => {
    const response = await route.fetch();
    const body = (await response.text())
      .replaceAll('"BTC"', '"SOL"')
      .replaceAll('"Bitcoin"', '"Solana"')
      .replaceAll('"kind":"funding"', '"kind":"card"')
      .replaceAll('"status":"completed"', '"status":"under_appeal"');
    await route.fulfill({ response, body });
  });
  await app.openWallet({ balances: { NGN: "5000", BTC: "0.01" } });
  await app.captureScreen("app-update/home-unknown-values");

  await app.pressControl(/^Money in/);
  await app.getText("Date").waitFor();
  await app.captureScreen("app-update/transaction-unknown-values");
});
