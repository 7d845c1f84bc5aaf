import type { Customer, Simulator } from "@canji/test-server";

import type { AppDriver } from "./AppDriver";

export const PDF_FILE = {
  name: "passport.pdf",
  mimeType: "application/pdf",
  buffer: Buffer.from("%PDF-1.7\n%%EOF\n"),
};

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
  await app.pressControl(/^Choose a file|Change$/);
  await (await fileChooser).setFiles(file);
}

export async function openIdentity(app: AppDriver) {
  await app.pressControl("Settings");
  await app.pressControl(/^(Verify your identity|Raise your limits)/);
}

export async function fillIdentityForm(app: AppDriver, idNumber: string) {
  await app.fillField("Full name", "Adaeze Okafor");
  await app.fillField("Date of birth", "12/03/1994");
  await app.fillField("Bank Verification Number", idNumber);
}
