import { readFile } from "node:fs/promises";

import { openActivityTab, sendWithdrawal } from "../support/activity";
import { shareDocument } from "../support/documents";
import { expect, test } from "../support/fixtures";

test("shares a statement from a picked day, as a PDF and as a CSV", async ({
  app,
}) => {
  await app.openWallet({ balances: { NGN: "5000" } });
  await openActivityTab(app);
  await app.pressControl("Get a statement");
  await app.pressControl(/^First day/);
  await app.pressControl(/Choose a month$/);
  await app.pressControl("Previous year");
  await app.pressControl(/^March/, "radio");
  await app.pressControl(/, 9 March/, "radio");

  const pdf = await shareDocument(app, "Get statement");
  await app.pressControl(/^Spreadsheet/, "radio");
  const csv = await shareDocument(app, "Get statement");

  expect(pdf.fileName).toMatch(/^canji-statement-\d{4}-03-09-to-.*\.pdf$/);
  expect(await readFile(pdf.path, "latin1")).toMatch(/^%PDF-.*%%EOF\s*$/s);
  expect(await readFile(csv.path, "utf8")).toContain(
    '"NGN","Closing balance","","","","","","5000.00"',
  );
});

test("shares a receipt image whose page shows a later reversal", async ({
  app,
  page,
  simulator,
}) => {
  const customer = await app.openWallet({ balances: { NGN: "5000" } });
  await simulator.setRailMode("payouts", "pending");
  await sendWithdrawal(simulator, customer, "2000");
  await app.pressControl(/Pending$/);

  const receipt = await shareDocument(app, "Share receipt");
  await simulator.setRailMode("payouts", "fail");
  await simulator.advanceClock(60);
  await page.goto(receipt.verificationUrl);

  expect(await readFile(receipt.path, "latin1")).toMatch(/^\x89PNG/);
  await expect(page.getByRole("heading")).toHaveText("Reversed");
});
