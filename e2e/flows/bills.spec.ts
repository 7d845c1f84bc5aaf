import { confirmBill, enterMeter, openBillsTab } from "../support/bills";
import { expect, test } from "../support/fixtures";

const TOKEN_PATTERN = /^(\d{4}\s){4}\d{4}$/;

test("reverses ₦500 of airtime when the provider fails", async ({
  app,
  simulator,
}) => {
  const customer = await app.openWallet({ balances: { NGN: "5000" } });
  await simulator.setRailMode("bills", "fail");

  await openBillsTab(app);
  await app.pressControl(/^Airtime/);
  await app.pressControl("My number");
  await app.pressControl("₦500", "radio");
  await confirmBill(app, customer.pin);

  await expect(app.getText("Money returned")).toBeVisible();
  await app.pressControl("Back to Home");
  await expect(app.getControl(/^MTN airtime .* Reversed$/)).toBeVisible();
  expect(await simulator.getAvailable(customer, "NGN")).toBe("5000.00");
});

test("shows an electricity token on Result and copies it from Activity", async ({
  app,
  page,
}) => {
  const customer = await app.openWallet({ balances: { NGN: "20000" } });
  await openBillsTab(app);
  await app.pressControl(/^Electricity/);
  await enterMeter(app, "4502 8814 471");
  await app.fillField("Amount", "₦10,000");
  await confirmBill(app, customer.pin);
  const token = await app.getText(TOKEN_PATTERN).innerText();

  await app.pressControl("Back to Home");
  await app.pressControl(/Activity/, "tab");
  await app.pressControl(/^Ikeja Electric/);
  await app.pressControl("Copy token");

  await expect(app.getText("Token copied")).toBeVisible();
  expect(await page.evaluate(() => navigator.clipboard.readText())).toBe(
    token.replace(/\s/g, ""),
  );
});

test("delivers a token after the provider timed out", async ({
  app,
  simulator,
}) => {
  const customer = await app.openWallet({ balances: { NGN: "20000" } });
  await simulator.setRailMode("bills", "timeout");
  await openBillsTab(app);
  await app.pressControl(/^Electricity/);
  await enterMeter(app, "45028814471");
  await app.pressControl("₦5,000", "radio");
  await confirmBill(app, customer.pin);
  await expect(app.getText("Your token isn’t ready yet.")).toBeVisible();

  await simulator.setRailMode("bills", "succeed");
  await simulator.advanceClock(120);

  await expect(app.getText(TOKEN_PATTERN)).toBeVisible();
  expect(await simulator.getAvailable(customer, "NGN")).toBe("15000.00");
});
