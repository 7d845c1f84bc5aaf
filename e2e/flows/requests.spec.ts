import { expect, test } from "../support/fixtures";
import { decodeQrCode } from "../support/qrCodes";
import { AMINA } from "../support/requests";

test("a request's QR code opens in another wallet and is paid", async ({
  app,
  page,
  simulator,
}) => {
  const requester = await app.openWallet(AMINA);
  await app.pressControl("Receive");
  await app.pressControl("Request");
  await app.typeAmount("4500");
  await app.pressControl("Create link");
  const url = await decodeQrCode(app.getControl("Request QR code", "img"));

  const payer = await simulator.createCustomer({ balances: { NGN: "5000" } });
  await page.evaluate(() => localStorage.clear());
  await app.launchApp(payer, new URL(url).pathname);
  await app.pressControl("Pay ₦4,500");
  await app.enterPin(payer.pin);

  await expect(app.getText("Money sent")).toBeVisible();
  expect(await simulator.getAvailable(requester, "NGN")).toBe("4500.00");
});

test("the account number and a token open after a restart without a connection", async ({
  app,
  page,
  simulator,
}) => {
  const customer = await simulator.createCustomer({
    ...AMINA,
    balances: { NGN: "9000" },
  });
  const { accountNumber } = await simulator.sendRequest(
    "GET",
    "/v1/virtual-account",
    undefined,
    customer,
  );
  await simulator.sendPayment(customer, "/v1/bill-payments", {
    category: "electricity",
    providerCode: "ikedc",
    customerRef: "45028814471",
    amountNgn: "5000",
  });
  await simulator.advanceClock(0);
  await app.launchApp(customer);
  await page.waitForFunction(
    (text) => localStorage["persist:canji"]?.includes(text),
    accountNumber,
  );
  await page.route(/\/v1\//, (route) => route.abort());
  await page.reload();
  await app.getText("Your assets").waitFor();
  await page.context().setOffline(true);

  await app.pressControl("Show my account number");
  expect(
    await decodeQrCode(app.getControl("Account number QR code", "img")),
  ).toContain(accountNumber);
  await app.pressControl("Back");
  await app.getText("Activity").click();
  await expect(app.getText("Saved on this phone")).toBeVisible();
  await app.getText("Pay bills").click();
  await app.pressControl(/−₦5,000\.00/);

  await expect(app.getControl("Copy token")).toBeVisible();
});
