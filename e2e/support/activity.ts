import type { Customer, Simulator } from "@canji/test-server";

import type { AppDriver } from "./AppDriver";
import { saveBankAccount } from "./naira";

export function openActivityTab(app: AppDriver) {
  return app.pressControl(/Activity/, "tab");
}

export async function sendWithdrawal(
  simulator: Simulator,
  customer: Customer,
  amount: string,
) {
  const account = await saveBankAccount(simulator, customer);
  return simulator.sendPayment(customer, "/v1/withdrawals", {
    bankAccountId: account.id,
    amount,
  });
}

export async function answerLatestTicket(
  simulator: Simulator,
  customer: Customer,
  body: string,
) {
  const { items } = await simulator.sendRequest(
    "GET",
    "/v1/support/tickets",
    undefined,
    customer,
  );
  await simulator.sendRequest("POST", `/dev/tickets/${items[0].id}/answer`, {
    body,
  });
}

export async function attachReceipt(
  app: AppDriver,
  contents = "%PDF-1.4\n%%EOF\n",
) {
  const fileChooser = app.page.waitForEvent("filechooser");
  await app.pressControl("Attach a picture or PDF");
  await (
    await fileChooser
  ).setFiles({
    name: "bank-alert.pdf",
    mimeType: "application/pdf",
    buffer: Buffer.from(contents),
  });
}
