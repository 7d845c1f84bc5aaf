import { captureVariants, PHONE_VIEWPORTS } from "../support/captureVariants";
import { test } from "../support/fixtures";
import { captureLoadStates } from "../support/loadStates";
import { LONG_NAME } from "../support/longValues";

const PAGE_VIEWPORTS = [...PHONE_VIEWPORTS, { width: 1280, height: 800 }];
const PAYMENTS = {
  "taken-back": { senderName: "Tunde Bello", amount: "40" },
  declined: { senderName: "Amina Yusuf", amount: "75", event: "declined" },
  "not-usd": { senderName: "Emeka Obi", amount: "60", currency: "EUR" },
  credited: { senderName: "Chidi Okafor", amount: "120" },
  held: { senderName: LONG_NAME, amount: "9500" },
  pending: { senderName: "Ngozi Eze", amount: "50", event: "pending" },
};

test("remittance without transfers", async ({ app }) => {
  await app.openWallet();
  await captureLoadStates(
    app,
    "remittance/profile",
    /\/v1\/remittance-profile/,
    () => app.pressControl(/^From abroad/),
  );
  await app.getText(/^Nothing yet/).waitFor();
  await app.captureScreen("remittance/empty");
  await app.captureOfflineScreen("remittance/empty-offline");
});

test("remittance transfers", async ({ app, simulator }) => {
  const { userId } = await app.openWallet({ kycTier: 1 });
  const sendPayment = (payment) =>
    simulator.sendRequest("POST", "/dev/paypal/payments", {
      userId,
      ...payment,
    });
  await captureLoadStates(app, "remittance/list", /\/v1\/remittances/, () =>
    app.pressControl(/^From abroad/),
  );
  await app.pressControl("Convert to Naira", "tab");
  await app.captureScreen("remittance/converting");
  await sendPayment({ senderName: "Kemi Adéyẹmí", amount: "200" });
  await app.pressControl("Keep as dollars", "tab");
  await captureLoadStates(
    app,
    "remittance/transfer",
    /\/v1\/remittances\//,
    () => app.pressControl(/^Kemi/),
  );
  await app.getText("They sent").waitFor();
  await app.captureScreen("remittance/transfer-converted");
  await app.captureOfflineScreen("remittance/transfer-offline");
  await app.pressControl("Back");

  for (const [name, payment] of Object.entries(PAYMENTS)) {
    const { captureId } = await sendPayment(payment);
    if (name === "taken-back") {
      await simulator.sendRequest(
        "POST",
        `/dev/paypal/payments/${captureId}/events`,
        { event: "reversed" },
      );
    }
    await app.pressControl(new RegExp(`^${payment.senderName}`));
    await app.getText("They sent").waitFor();
    await app.captureScreen(`remittance/transfer-${name}`);
    await app.pressControl("Back");
  }
  await app.captureScreen("remittance/filled");
  await app.captureOfflineScreen("remittance/offline");
  await app.pressControl("How it works");
  await app.captureScreen("remittance/instructions");
});

test("refunded and disputed payments", async ({ app, simulator }) => {
  const { userId } = await app.openWallet();
  await app.pressControl(/^From abroad/);

  for (const [name, senderName, amount, event] of [
    ["disputed", "Tunde Bello", "40", { event: "disputed" }],
    ["part-refunded", "Ngozi Eze", "300", { event: "refunded", amount: "200" }],
    ["under-review", "Daniel Brooks", "3000", { event: "disputed" }],
  ]) {
    const { captureId } = await simulator.sendRequest(
      "POST",
      "/dev/paypal/payments",
      { userId, senderName, amount },
    );
    await simulator.sendRequest(
      "POST",
      `/dev/paypal/payments/${captureId}/events`,
      event,
    );
    await app.pressControl(new RegExp(`^${senderName}`));
    await app.getText("They sent").waitFor();
    await app.captureScreen(`remittance/transfer-${name}`);
    await app.pressControl("Back");
  }
  await app.captureScreen("remittance/list-under-review");
});

test("chargeback paid from Naira", async ({ app, simulator }) => {
  const customer = await app.openWallet();
  await simulator.sendRequest(
    "PATCH",
    "/v1/remittance-profile",
    { convertToNgn: true },
    customer,
  );
  const { captureId } = await simulator.sendRequest(
    "POST",
    "/dev/paypal/payments",
    { userId: customer.userId, amount: "100" },
  );
  await simulator.sendRequest(
    "POST",
    `/dev/paypal/payments/${captureId}/events`,
    { event: "reversed" },
  );

  await app.pressControl(/^Swapped NGN/);
  await app.getText("Reference").waitFor();
  await app.captureScreen("transaction/chargeback-swap");
  await app.pressControl("Back");
  await app.pressControl(/^Notifications/);
  await app.getText("Payment taken back").waitFor();
  await app.captureScreen("notifications/chargeback");
});

test("pay page", async ({ page, simulator }) => {
  const customer = await simulator.createCustomer({
    kycTier: 1,
    legalName: LONG_NAME,
  });
  const { payUrl, handle } = await simulator.sendRequest(
    "GET",
    "/v1/remittance-profile",
    undefined,
    customer,
  );
  const capturePage = (name) =>
    captureVariants(page, `pay-page/${name}`, PAGE_VIEWPORTS);
  async function submitField(text) {
    await page.getByRole("textbox").fill(text);
    await page.getByRole("button").click();
  }

  await page.goto(`${simulator.url}/pay`);
  await capturePage("handle");
  await submitField("CJ-0000-0000");
  await capturePage("not-found");
  await submitField(handle);
  await submitField("20,000");
  await capturePage("amount-invalid");
  await page.getByRole("textbox").fill("200");
  await page.getByText("₦306,900.00").waitFor();
  await capturePage("amount");
  await page.goto(`${payUrl}/cancel`);
  await capturePage("cancelled");

  for (const mode of ["succeed", "pending", "fail", "timeout"] as const) {
    await page.goto(payUrl);
    await submitField("200");
    await simulator.setRailMode("paypal", mode);
    await page.getByRole("button", { name: "Approve" }).click();
    await capturePage(`return-${mode}`);
  }
  await page.goto(payUrl);
  await submitField("200");
  await capturePage("outage");
});
