import { expect, test } from "../support/fixtures";
import {
  chooseFile,
  decideDocument,
  fillIdentityForm,
  openIdentity,
  PDF_FILE,
} from "../support/identity";

test("raises the daily limit when staff approve an uploaded ID", async ({
  app,
  simulator,
}) => {
  const customer = await app.openWallet({ kycTier: 1 });
  await openIdentity(app);
  await app.pressControl("Upload your ID");
  await chooseFile(app, PDF_FILE);
  await app.pressControl("Send for review");
  await app.pressControl("Done");

  await decideDocument(simulator, customer, "approve");

  await expect(app.getText("₦5,000,000")).toBeVisible();
});

test("refuses a file over 5 MB without sending it", async ({ app, page }) => {
  await app.openWallet({ kycTier: 1 });
  await page.route(/\/v1\/uploads$/, (route) => route.abort());
  await openIdentity(app);
  await app.pressControl("Upload your ID");

  await chooseFile(app, { ...PDF_FILE, buffer: Buffer.alloc(5_242_881) });

  await expect(app.getText(/Files can be up to 5 MB/)).toBeVisible();
});

test("shows a verification whose reply was lost", async ({ app, page }) => {
  await app.openWallet();
  await page.route(/\/v1\/identity\/verification$/, async (route) => {
    await route.fetch();
    await route.abort();
  });
  await openIdentity(app);
  await app.pressControl("Verify with BVN or NIN");
  await fillIdentityForm(app, "22200009154");

  await app.pressControl("Verify");

  await expect(app.getText("You’re verified")).toBeVisible();
});

test("a photo over the size limit is shrunk to a JPEG", async ({
  app,
  page,
}) => {
  await app.openWallet({ kycTier: 1 });
  await openIdentity(app);
  await app.pressControl("Upload your ID");
  // A decoder ignores the bytes after the end of a PNG.
  const buffer = Buffer.concat([
    await page.screenshot(),
    Buffer.alloc(6_000_000),
  ]);

  await chooseFile(app, {
    name: "passport.png",
    mimeType: "image/png",
    buffer,
  });

  await expect(app.getText("passport.jpg")).toBeVisible();
});
