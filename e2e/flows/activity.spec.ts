import { openActivityTab, sendWithdrawal } from "../support/activity";
import { expect, test } from "../support/fixtures";

test("loads older pages as the list scrolls", async ({
  app,
  page,
  simulator,
}) => {
  const customer = await simulator.createCustomer();
  for (let amount = 101; amount <= 150; amount += 1) {
    await simulator.depositFunds(customer, String(amount));
  }
  await app.launchApp(customer);
  await openActivityTab(app);
  await app.getText("Today").hover();

  await expect(async () => {
    await page.mouse.wheel(0, 1500);
    await expect(app.getText("+₦101.00")).toBeInViewport({ timeout: 500 });
  }).toPass();
});

test("finds a transaction by its reference as it is read aloud", async ({
  app,
  simulator,
}) => {
  const customer = await app.openWallet({
    balances: { NGN: "5000", BTC: "0.01" },
  });
  const [{ reference }] = await simulator.listTransactions(customer, "fund");
  await openActivityTab(app);
  await app.getText("Today").waitFor();

  await app.fillField(
    "Search name, amount or note",
    reference.toLowerCase().replaceAll("-", " "),
  );

  await expect(app.getControl(/^Received Bitcoin/)).toBeHidden();
  await app.pressControl(/^From Adaeze Okafor/);
  await expect(app.getText(reference)).toBeVisible();
});

test("updates a pending transaction through the socket, without polling", async ({
  app,
  page,
  simulator,
}) => {
  const customer = await app.openWallet({ balances: { NGN: "5000" } });
  await simulator.setRailMode("payouts", "pending");
  await sendWithdrawal(simulator, customer, "2000");
  await simulator.advanceClock(0);
  await app.pressControl(/Pending$/);
  await app.getText("Sent to GTBank").waitFor();
  const urls = [];
  page.on("request", (request) => urls.push(request.url()));

  await page.clock.runFor(20_000);
  await simulator.setRailMode("payouts", "fail");
  expect(urls.filter((url) => url.includes("/transactions/"))).toEqual([]);

  await simulator.advanceClock(60);
  await expect(app.getText("Returned to your wallet")).toBeVisible();
});

test("catches up on a deposit that it missed while disconnected", async ({
  app,
  page,
  simulator,
}) => {
  const connections = [];
  await page.routeWebSocket(/\/v1\/live$/, (client) => {
    connections.push({ client, server: client.connectToServer() });
  });
  const customer = await app.openWallet();
  await simulator.depositFunds(customer, "100");
  await app.getControl("Notifications, 1 unread").waitFor();
  await app.getText("+₦100.00").waitFor();
  connections[0].server.onMessage(() => {});
  await simulator.depositFunds(customer, "7500");

  await connections[0].client.close();

  await expect(app.getText("+₦7,500.00")).toBeVisible();
});

test("signs out as soon as the session is revoked", async ({
  app,
  simulator,
}) => {
  const customer = await app.openWallet();

  await simulator.sendRequest(
    "DELETE",
    "/v1/sessions/current",
    undefined,
    customer,
  );

  await expect(app.getText("You’ve been signed out.")).toBeVisible();
});
