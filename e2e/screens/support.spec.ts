import {
  answerLatestTicket,
  attachReceipt,
  sendWithdrawal,
} from "../support/activity";
import { test } from "../support/fixtures";
import { captureLoadStates } from "../support/loadStates";

test("ticket", async ({ app, simulator }) => {
  const customer = await app.openWallet({ balances: { NGN: "50000" } });
  await simulator.setRailMode("payouts", "pending");
  await sendWithdrawal(simulator, customer, "45000");
  await app.pressControl(/Pending$/);
  await app.pressControl("Get help");
  await app.pressControl("Send request");
  await attachReceipt(app, "plain text");
  await app.captureScreen("support/new-refused");
  await app.fillField(
    "Message",
    "I withdrew this morning and my bank hasn’t received it.",
  );
  await attachReceipt(app);
  await app.captureScreen("support/new");
  await app.captureOfflineScreen("support/new-offline");
  await app.pressControl("Send request");
  await app.getText("Open").waitFor();
  await app.captureScreen("support/open");
  await answerLatestTicket(
    simulator,
    customer,
    "GTBank is slow today. Your money is safe, and it returns to your wallet if they can’t pay it.",
  );
  await app.getText(/^GTBank is slow/).waitFor();
  await app.captureScreen("support/answered");
  await app.captureOfflineScreen("support/offline");
  await app.pressControl("Mark as solved");
  await app.captureScreen("support/close");
  await app.pressControl("Close request");
  await app.getControl("Start a new request").waitFor();
  await app.captureScreen("support/closed");
});

test("ticket list", async ({ app, simulator }) => {
  const customer = await app.openWallet();
  const createTicket = (subject, body) =>
    simulator.sendRequest(
      "POST",
      "/v1/support/tickets",
      { subject, body },
      customer,
    );
  await app.pressControl("Settings");
  await captureLoadStates(app, "support/answers", /\/answers$/, () =>
    app.pressControl(/^Support/),
  );
  await app.getText("Common questions").waitFor();
  await app.captureScreen("support/answers");
  await app.fillField("Search for an answer", "withdrawal limit");
  await app.captureScreen("support/search");
  await app.fillField("Search for an answer", "gift cards");
  await app.captureScreen("support/search-empty");
  await app.pressControl("Clear search");
  await createTicket("Change my name", "I got married last month.");
  await createTicket(
    "I need a statement",
    "My landlord wants to see three months of my account.",
  );
  await answerLatestTicket(simulator, customer, "You can get it in Activity.");
  await createTicket(
    "My electricity token was refused by the meter this evening",
    "I typed it three times. The meter shows REJECT each time, and we have had no light since six.",
  );
  await app.getText(/^My electricity token/).waitFor();
  await app.captureScreen("support/recent-tickets");
  await app.pressControl("See all");
  await app.captureScreen("support/list");
  await app.captureOfflineScreen("support/list-offline");
  await captureLoadStates(app, "support/ticket", /\/tickets\/[\w-]+$/, () =>
    app.pressControl(/My electricity token/),
  );
  await app.getControl("Send reply").waitFor();
  await app.page.route(/\/messages$/, (route) => route.abort());
  await app.fillField("Your reply", "The meter number is 45028814417.");
  await attachReceipt(app);
  await app.pressControl("Send reply");
  await app.getText(/^We couldn’t reach Canji/).waitFor();
  await app.captureScreen("support/reply-failed");
});

test("contact sheet", async ({ app }) => {
  await app.launchApp();
  await app.pressControl("Sign in");
  await captureLoadStates(app, "support/contact", /\/support\/contact$/, () =>
    app.pressControl("Help"),
  );
  await app.getControl("WhatsApp").waitFor();
  await app.captureScreen("support/contact");
});
