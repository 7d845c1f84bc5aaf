import type { Customer, Simulator } from "@canji/test-server";

import type { AppDriver } from "./AppDriver";

const SECONDS_PER_DAY = 86_400;

export const PDF_FILE = {
  name: "passport.pdf",
  mimeType: "application/pdf",
  buffer: Buffer.from("%PDF-1.7\n%%EOF\n"),
};

/** Advances the clock, then restarts the app with a new session, since the old one can expire. */
export async function relaunchAfterDays(
  app: AppDriver,
  simulator: Simulator,
  customer: Customer,
  dayCount: number,
) {
  await app.page.goto("about:blank");
  await simulator.advanceClock(dayCount * SECONDS_PER_DAY);
  Object.assign(
    customer,
    await simulator.sendRequest("POST", `/dev/users/${customer.userId}/tokens`),
  );
  await app.launchApp(customer);
}

export function openInvestTab(app: AppDriver) {
  return app.pressControl(/Invest$/, "tab");
}

export async function decideLoan(
  simulator: Simulator,
  customer: Customer,
  decision: "approve" | "reject",
  reason?: string,
) {
  const { items } = await simulator.sendRequest(
    "GET",
    "/v1/loans",
    undefined,
    customer,
  );
  return simulator.sendRequest(
    "POST",
    `/dev/loans/${items[0].id}/${decision}`,
    { reason },
  );
}

export async function decideDocument(
  simulator: Simulator,
  customer: Customer,
  decision: "approve" | "reject",
  reason?: string,
) {
  const { latestDocument } = await simulator.sendRequest(
    "GET",
    "/v1/identity",
    undefined,
    customer,
  );
  await simulator.sendRequest(
    "POST",
    `/dev/identity-documents/${latestDocument.id}/${decision}`,
    { reason },
  );
}

export async function chooseFile(app: AppDriver, file: typeof PDF_FILE) {
  const fileChooser = app.page.waitForEvent("filechooser");
  await app.pressControl(/^Choose a(nother)? file$/);
  await (await fileChooser).setFiles(file);
}

export async function openIdentity(app: AppDriver) {
  await app.pressControl("Settings");
  await app.pressControl(/^(Verify your identity|Raise your limits)/);
}

export async function fillIdentityForm(app: AppDriver, idNumber: string) {
  await app.getControl("Full name", "textbox").fill("Adaeze Okafor");
  await app.getControl("Date of birth", "textbox").fill("12/03/1994");
  await app.getControl("Bank Verification Number", "textbox").fill(idNumber);
}
