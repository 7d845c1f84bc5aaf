import type { Simulator } from "@canji/test-server";

import { openActivityTab } from "../support/activity";
import { createSchedule } from "../support/automation";
import { openBillsTab } from "../support/bills";
import { ETHEREUM_ADDRESS, TRON_ADDRESS } from "../support/coins";
import { test } from "../support/fixtures";
import { MOTHER_ACCOUNT, payPayee } from "../support/payees";
import { emulateSmallScreen, expectInView } from "../support/smallScreen";

const FIELD_LABEL = "Name, number or address";

async function createCustomerWithPayees(simulator: Simulator) {
  const customer = await simulator.createCustomer({
    kycTier: 1,
    balances: { NGN: "250000", USDT: "100" },
  });
  const pay = (path: string, body: Record<string, unknown>) =>
    payPayee(simulator, customer, `/v1/${path}`, body);
  const friend = await simulator.createCustomer({
    kycTier: 1,
    legalName: "Tunde Adeyemi",
  });
  await pay("bill-payments", {
    category: "electricity",
    providerCode: "ikedc",
    customerRef: "45028814471",
    amountNgn: "10000",
    nickname: "Home meter",
  });
  await pay("withdrawals", {
    bankAccount: {
      bankCode: "999992",
      accountNumber: "8025557710",
      accountName: "Musa Bello",
    },
    amount: "7850",
  });
  await pay("sends", {
    assetCode: "USDT",
    network: "tron",
    address: TRON_ADDRESS,
    amount: "25",
    nickname: "My exchange",
  });
  await pay("transfers", {
    recipientPhone: friend.phone,
    assetCode: "NGN",
    amount: "7500",
    note: "Friday suya",
  });
  await simulator.sendRequest("POST", "/dev/bank-transfers", {
    userId: customer.userId,
    amount: "4500",
    senderName: "Musa Bello",
    senderBankCode: "999992",
    narration: "Two bags of rice",
    isSettled: true,
  });
  await pay("withdrawals", {
    bankAccount: MOTHER_ACCOUNT,
    amount: "45000",
    narration: "School fees",
    nickname: "Mum",
  });
  await simulator.advanceClock(0);
  return customer;
}

test("one field", async ({ app, simulator }) => {
  await app.launchApp(await createCustomerWithPayees(simulator));
  const { phone } = await simulator.createCustomer({
    kycTier: 1,
    legalName: "Amina Bello",
  });
  await app.pressControl("Send");
  await app.getText("Recent").waitFor();
  await app.captureScreen("payees/start");
  await app.fillField(FIELD_LABEL, "Zainab");
  await app.captureScreen("payees/no-match");
  await app.fillField(FIELD_LABEL, ETHEREUM_ADDRESS);
  await app.getText("Send Tether").waitFor();
  await app.captureScreen("payees/address");
  await app.fillField(FIELD_LABEL, phone.slice(-10));
  await app.getText("Amina B.").waitFor();
  await app.captureScreen("payees/ten-digits");
  await app.pressControl(/^Account/);
  await app.getText("Most used").waitFor();
  await app.captureScreen("payees/banks");
  await app.pressControl(/^OPay/);
  await app.getControl("Save for next time", "switch").waitFor();
  await app.captureScreen("payees/new-account");
});

test("named payments", async ({ app, simulator }) => {
  await app.launchApp(await createCustomerWithPayees(simulator));
  await openBillsTab(app);
  await app.getText("Pay again").waitFor();
  await app.captureScreen("payees/bills");
  await openActivityTab(app);
  await app.getText("Today").waitFor();
  await app.captureScreen("payees/activity");
  await app.pressControl("Date: Any date");
  await app.captureScreen("payees/date-filter");
  await app.pressControl("Show these days");
  await app.pressControl(/^To Mum/);
  await app.getControl("Pay again").waitFor();
  await app.captureScreen("payees/receipt");
  await app.pressControl("Nickname: Mum");
  await app.captureScreen("payees/nickname");
  await app.pressControl("Back");
  await app.pressControl("Pay again");
  await app.getControl("Max").waitFor();
  await app.captureScreen("payees/pay-again");
});

test("named repeat and narration", async ({ app, simulator }) => {
  const customer = await simulator.createCustomer({
    balances: { NGN: "50000" },
  });
  const account = await simulator.sendRequest(
    "POST",
    "/v1/bank-accounts",
    { ...MOTHER_ACCOUNT, nickname: "Mum" },
    customer,
  );
  await createSchedule(simulator, customer, {
    kind: "withdrawal",
    bankAccountId: account.id,
    amountNgn: "20000",
  });
  await app.launchApp(customer);
  await app.pressControl(/^Mum/);
  await app.getControl("Nickname: Mum").waitFor();
  await app.captureScreen("payees/repeat");
  await app.pressControl("Back");
  await app.pressControl("Send");
  await app.pressControl(/^Pay Mum/);
  await app.typeAmount("5000");
  await app.fillField(
    "Narration",
    "School fees, uniform and books for Chidi and Ngozi, for the second term of this session",
  );
  await app.captureScreen("payees/narration");
  await app.dismissKeyboard();
  await app.pressControl("Review withdrawal");
  await app.captureScreen("payees/narration-review");
});

test("narration of a cash-out", async ({ app, simulator, page }) => {
  await emulateSmallScreen(page);
  const customer = await simulator.createCustomer({
    balances: { BTC: "0.01" },
  });
  await simulator.sendRequest(
    "POST",
    "/v1/bank-accounts",
    MOTHER_ACCOUNT,
    customer,
  );
  await app.launchApp(customer);
  await app.pressControl("Withdraw");
  await app.typeAmount("5000");
  await app.fillField(
    "Narration",
    "School fees, uniform and books for Chidi and Ngozi",
  );
  await app.dismissKeyboard();
  await app.pressControl("Review withdrawal");
  await expectInView(app.getControl("Forgot?"));
  await app.captureScreen("payees/narration-cash-out-review");
});
