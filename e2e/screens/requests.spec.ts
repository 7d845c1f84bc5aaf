import { test } from "../support/fixtures";
import { LONG_NAME, LONG_NOTE } from "../support/longValues";
import { AMINA, requestPayment } from "../support/requests";

const WALLET = { kycTier: 1, balances: { NGN: "278500" } };

async function createFriends(simulator) {
  const customer = await simulator.createCustomer(WALLET);
  const amina = await simulator.createCustomer({ ...WALLET, ...AMINA });
  const transfer = await simulator.sendPayment(customer, "/v1/transfers", {
    recipientPhone: amina.phone,
    assetCode: "NGN",
    amount: "30000",
  });
  return { customer, amina, transfer };
}

test("incoming request", async ({ app, simulator }) => {
  const { customer, amina } = await createFriends(simulator);
  await requestPayment(simulator, amina, { payerPhone: customer.phone });
  await requestPayment(simulator, customer, { note: "Ankara, 6 yards" });
  await app.launchApp(customer);
  await app.getText("Amina B. asks you").waitFor();
  await app.captureScreen("requests/home");
  await app.pressControl(/^Amina B. asks you/);
  await app.getText("Paid before").waitFor();
  await app.captureScreen("requests/sheet");
  await app.pressControl("Pay ₦12,000");
  await app.captureScreen("requests/confirm");
  await app.getControl("Dismiss").click({ position: { x: 10, y: 10 } });
  await app.pressControl("Block");
  await app.captureScreen("requests/block");
  await app.pressControl("Block requests");
  await app.pressControl("Receive");
  await app.pressControl("Requests");
  await app.getText("Declined").waitFor();
  await app.captureScreen("requests/list");
  await app.pressControl("Blocked");
  await app.getText("Unblock").waitFor();
  await app.captureScreen("requests/blocked");
  await app.pressControl("Unblock Amina B.");
  await app.getText("Nobody is blocked").waitFor();
});

test("link from a stranger", async ({ app, simulator }) => {
  const stranger = await simulator.createCustomer({
    kycTier: 1,
    legalName: LONG_NAME,
  });
  const { id } = await requestPayment(simulator, stranger, {
    assetCode: "BTC",
    amount: "0.00123456",
    note: LONG_NOTE,
  });
  await app.launchApp(await simulator.createCustomer(WALLET), `/request/${id}`);
  await app.getText("Never").waitFor();
  await app.captureScreen("requests/stranger");
  await simulator.sendRequest(
    "DELETE",
    `/v1/payment-requests/${id}`,
    undefined,
    stranger,
  );
  await app.getText("This request was cancelled.").waitFor();
  await app.captureScreen("requests/cancelled");
});

test("own requests", async ({ app, simulator }) => {
  const { customer, amina } = await createFriends(simulator);
  await app.launchApp(customer);
  await app.pressControl("Receive");
  await app.pressControl("Request");
  await app.typeAmount("18500");
  await app.fillField("Note (optional)", "Ankara, 6 yards");
  await app.dismissKeyboard();
  await app.captureScreen("requests/link-form");
  await app.pressControl("Create link");
  await app.getControl("Share link").waitFor();
  await app.captureScreen("requests/link");
  const { items } = await simulator.sendRequest(
    "GET",
    "/v1/payment-requests",
    undefined,
    customer,
  );
  await simulator.sendPayment(amina, `/v1/payment-requests/${items[0].id}/pay`);
  await app.getText("Amina B. paid you").waitFor();
  await app.captureScreen("requests/link-paid");
  await app.pressControl("Close");
  await app.pressControl("Request");
  await app.pressControl(/^Anyone with the link/);
  await app.captureScreen("requests/payer");
  await app.pressControl("Amina B.");
  await app.typeAmount("7500");
  await app.pressControl("Pay", "tab");
  await app.captureScreen("requests/pay-form");
  await app.pressControl("Request", "tab");
  await app.pressControl("Send request");
  await app.getText("You asked Amina B. for").waitFor();
  await app.captureScreen("requests/sent");
});

test("receive Naira and dollars", async ({ app, simulator }) => {
  const { userId } = await app.openWallet({ kycTier: 1 });
  await app.pressControl("Receive");
  for (const [senderName, amount, senderBankCode] of [
    ["Hauwa Sani", "7000", "058"],
    ["Musa Bello", "4500", "999992"],
  ]) {
    await simulator.sendRequest("POST", "/dev/bank-transfers", {
      userId,
      senderName,
      amount,
      senderBankCode,
      isSettled: true,
    });
  }
  await app.getText(/from 2 payments$/).waitFor();
  await app.captureScreen("receive/naira");
  await app.captureOfflineScreen("receive/naira-offline");
  await app.pressControl("PayPal", "tab");
  await app.getText("Share your link").waitFor();
  await app.captureScreen("receive/paypal");
  await app.pressControl("Request");
  await app.typeAmount("150");
  await app.captureScreen("receive/paypal-link");
});

test("saved records", async ({ app, page, simulator }) => {
  const { customer, amina } = await createFriends(simulator);
  await simulator.sendRequest(
    "GET",
    "/v1/virtual-account",
    undefined,
    customer,
  );
  await requestPayment(simulator, amina, { payerPhone: customer.phone });
  await app.launchApp(customer);
  await app.pressControl(/^Amina B. asks you/);
  await app.pressControl("Pay ₦12,000");
  await app.enterPin(customer.pin);
  await app.getText("Money sent").waitFor();
  await app.captureScreen("requests/paid");
  await page.route(/\/v1\//, (route) => route.abort());
  await page.reload();
  await app.getText("Show my account number").waitFor();
  await app.captureScreen("offline/home-unreachable");
  await page.context().setOffline(true);
  await app.captureScreen("offline/home");
  await app.getText("Activity").click();
  await app.captureScreen("offline/activity");
  await app.pressControl(/−₦30,000\.00/);
  await app.captureScreen("offline/receipt");
});

test("receipt link", async ({ app, simulator }) => {
  const { customer, amina, transfer } = await createFriends(simulator);
  const { verificationUrl } = await simulator.sendRequest(
    "POST",
    `/v1/transactions/${transfer.id}/shared-receipt`,
    {},
    customer,
  );
  await app.launchApp(amina, new URL(verificationUrl).pathname);
  await app.getText("₦30,000.00").waitFor();
  await app.captureScreen("requests/receipt-check");
});

test("public pages of links", async ({ app, page, simulator }) => {
  const amina = await simulator.createCustomer(AMINA);
  const { id } = await requestPayment(simulator, amina);
  await page.goto(`${simulator.url}/request/${id}`);
  await app.captureScreen("requests/page");
  const { handle } = await simulator.sendRequest(
    "GET",
    "/v1/remittance-profile",
    undefined,
    amina,
  );
  await page.goto(`${simulator.url}/pay/${handle}?amount=150&note=School+fees`);
  await app.captureScreen("requests/paypal-page");
});
