import { readFile } from "node:fs/promises";

import { answerLatestTicket, attachReceipt } from "../support/activity";
import { expect, test } from "../support/fixtures";

async function startTicket(app) {
  const customer = await app.openWallet({ balances: { NGN: "5000" } });
  await app.pressControl(/^From Adaeze Okafor/);
  await app.pressControl("Get help");
  await app.fillField("Message", "I sent ₦6,000.");
  return customer;
}

test("sends a request with its transaction and a file, and shows the reply live", async ({
  app,
  simulator,
}) => {
  const customer = await startTicket(app);
  await attachReceipt(app);
  await app.pressControl("Send request");
  await app.getText("Open").waitFor();

  await answerLatestTicket(simulator, customer, "We’re tracing it.");

  await expect(app.getText("We’re tracing it.")).toBeInViewport();
  await expect(app.getText("bank-alert.pdf")).toBeVisible();
  await expect(app.getText("+₦5,000.00")).toBeVisible();
});

test("opens a sent attachment", async ({ app, page }) => {
  await startTicket(app);
  await attachReceipt(app);
  await app.pressControl("Send request");

  const downloadEvent = page.waitForEvent("download");
  await app.pressControl("Open bank-alert.pdf");

  const download = await downloadEvent;
  expect(download.suggestedFilename()).toBe("bank-alert.pdf");
  expect(await readFile(await download.path(), "latin1")).toMatch(/^%PDF-/);
});

test("asks before discarding a typed request", async ({ app }) => {
  await startTicket(app);

  await app.pressControl("Back");
  await app.pressControl("Cancel");

  await expect(app.getControl("Message", "textbox")).toHaveValue(
    "I sent ₦6,000.",
  );
});

test("reopens an answered request with a reply", async ({ app, simulator }) => {
  const customer = await startTicket(app);
  await app.pressControl("Send request");
  await app.getText("Open").waitFor();
  await answerLatestTicket(simulator, customer, "Which bank did you use?");
  await app.getText("Answered").waitFor();

  await app.fillField("Your reply", "Zenith");
  await app.pressControl("Send reply");

  await expect(app.getText("Open")).toBeVisible();
  await expect(app.getControl("Your reply", "textbox")).toBeEmpty();
});

test("keeps a reply that was being typed when the request closed", async ({
  app,
  page,
  simulator,
}) => {
  const customer = await startTicket(app);
  const response = page.waitForResponse(/\/tickets$/);
  await app.pressControl("Send request");
  const { id } = await (await response).json();
  await app.fillField("Your reply", "One more thing");

  await simulator.sendRequest(
    "POST",
    `/v1/support/tickets/${id}/close`,
    {},
    customer,
  );
  await app.pressControl("Send your reply as a new request");

  await expect(app.getControl("Message", "textbox")).toHaveValue(
    "One more thing",
  );
});

test("shows the support address to a signed-out user", async ({ app }) => {
  await app.launchApp();
  await app.pressControl("Sign in");

  await app.pressControl("Help");

  await expect(app.getText("support@canji.example")).toBeVisible();
});
