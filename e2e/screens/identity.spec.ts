import { test } from "../support/fixtures";
import {
  chooseFile,
  decideDocument,
  fillIdentityForm,
  openIdentity,
  PDF_FILE,
} from "../support/identity";
import { captureLoadStates } from "../support/loadStates";
import { LONG_NAME } from "../support/longValues";

test("tier 1", async ({ app, simulator }) => {
  await app.openWallet();
  await captureLoadStates(app, "identity/tiers", /\/v1\/identity$/, () =>
    openIdentity(app),
  );
  await app.getText("Your tier").waitFor();
  await app.captureScreen("identity/tier-0");
  await app.captureOfflineScreen("identity/tiers-offline");
  await app.pressControl("Verify with BVN or NIN");
  await app.captureScreen("identity/form-empty");
  await app.captureOfflineScreen("identity/form-offline");
  await app.pressControl("Verify");
  await app.captureScreen("identity/form-invalid");
  await fillIdentityForm(app, "00000000000");
  await app.pressControl("Verify");
  await app.getText(/^Those details don’t match/).waitFor();
  await app.captureScreen("identity/form-mismatch");
  await fillIdentityForm(app, "22200004821");
  await simulator.setRailMode("identity", "fail");
  await app.pressControl("Verify");
  await app.getText(/^Our partner isn’t responding/).waitFor();
  await app.captureScreen("identity/form-unavailable");
  await simulator.setRailMode("identity", "succeed");
  await app.pressControl("Verify");
  await app.getText("You’re verified").waitFor();
  await app.captureScreen("identity/verified");
  await app.pressControl("Done");
  await app.captureScreen("identity/tier-1");
});

test("tier 2", async ({ app, simulator }) => {
  const customer = await app.openWallet({ kycTier: 1, legalName: LONG_NAME });
  await openIdentity(app);
  await app.pressControl("Upload your ID");
  await app.captureScreen("identity/upload-empty");
  await app.captureOfflineScreen("identity/upload-offline");
  await app.pressControl(/^Type of ID/);
  await app.captureScreen("identity/upload-type");
  await app.pressControl("International passport", "radio");
  await chooseFile(app, { ...PDF_FILE, buffer: Buffer.from("plain text") });
  await app.getText("Choose a JPEG, PNG or PDF file.").waitFor();
  await app.captureScreen("identity/upload-unsupported");
  await chooseFile(app, { ...PDF_FILE, name: `${LONG_NAME}.pdf` });
  await app.getText("Ready to send").waitFor();
  await app.captureScreen("identity/upload-ready");
  await app.pressControl("Send for review");
  await app.getText("We’ve got your ID").waitFor();
  await app.captureScreen("identity/upload-sent");
  await app.pressControl("Done");
  await app.captureScreen("identity/document-pending");
  await decideDocument(
    simulator,
    customer,
    "reject",
    "The photo is too blurred to read.",
  );
  await app.getControl("Upload another ID").waitFor();
  await app.captureScreen("identity/document-rejected");
  await app.pressControl("Upload another ID");
  await chooseFile(app, PDF_FILE);
  await app.pressControl("Send for review");
  await app.pressControl("Done");
  await decideDocument(simulator, customer, "approve");
  await app.getText(/^Tier 2 · /).waitFor();
  await app.captureScreen("identity/tier-2");
});
