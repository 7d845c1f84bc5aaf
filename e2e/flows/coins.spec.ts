import {
  BITCOIN_ADDRESS,
  createUnconfirmedDeposit,
  ETHEREUM_ADDRESS,
  freezeTronAddress,
  openSendForm,
  openTronAddress,
  TRON_ADDRESS,
} from "../support/coins";
import { expect, test } from "../support/fixtures";

test("a send is free, and pending until the chain confirms it", async ({
  app,
  simulator,
}) => {
  const customer = await app.openWallet({ balances: { ETH: "1" } });
  await simulator.setRailMode("chains", "pending");
  await openSendForm(app);
  await app.fillField("To", ETHEREUM_ADDRESS);
  await app.fillField("Amount in ETH", "0.5");
  await app.pressControl("Confirm");
  await expect(app.getControl("Confirm send", "dialog")).toContainText(
    "0 ETH · on us",
  );
  await app.enterPin(customer.pin);
  await expect(app.getText("On its way")).toBeVisible();

  await simulator.setRailMode("chains", "succeed");
  await simulator.advanceClock(120);

  await expect(app.getText("Ethereum sent")).toBeVisible();
  await expect(app.getText(/^0x[0-9a-f]{64}$/)).toBeVisible();
  expect(await simulator.getAvailable(customer, "ETH")).toBe(
    "0.500000000000000000",
  );
});

test("Tether goes on Tron to the address in a chat message", async ({
  app,
  simulator,
}) => {
  const customer = await app.openWallet({ balances: { USDT: "100" } });
  await openSendForm(app);

  await app.fillField("To", `My USDT address: ${TRON_ADDRESS} thanks`);
  await app.fillField("Amount in USDT", "25");
  await app.pressControl("Confirm");
  await app.enterPin(customer.pin);

  await expect(app.getControl("View in a block explorer")).toBeVisible();
  expect(await simulator.listTransactions(customer, "send")).toMatchObject([
    { details: { network: "tron", address: TRON_ADDRESS } },
  ]);
});

test("pasting an Ethereum address on Send Bitcoin disables Confirm", async ({
  app,
  page,
  context,
}) => {
  await context.grantPermissions(["clipboard-read", "clipboard-write"]);
  await app.openWallet({ balances: { BTC: "0.01" } });
  await openSendForm(app);
  await app.pressControl("Max");
  await page.evaluate(
    (text) => navigator.clipboard.writeText(text),
    ETHEREUM_ADDRESS,
  );

  await app.pressControl("Paste");

  await expect(
    app.getText(
      "That’s an Ethereum address. A Bitcoin address starts with bc1, 1 or 3.",
    ),
  ).toBeVisible();
  await expect(app.getControl("Confirm")).toBeDisabled();
});

test("a scanned payment request fills the address and the amount", async ({
  app,
  page,
}) => {
  await app.openWallet({ balances: { BTC: "0.01" } });
  await openSendForm(app);
  await app.pressControl("Scan");
  await app.getControl("Camera view", "img").click();

  await page.evaluate((text) => {
    const clipboardData = new DataTransfer();
    clipboardData.setData("text", text);
    document.dispatchEvent(new ClipboardEvent("paste", { clipboardData }));
  }, `bitcoin:${BITCOIN_ADDRESS}?amount=0.002`.toUpperCase());
  await app.pressControl("Confirm");

  const review = app.getControl("Confirm send", "dialog");
  await expect(review).toContainText("0.002 BTC");
  await expect(review).toContainText(
    "bc1q y4w8 3hay ta0c hpt9 q2ty qx7c cajp ncm6 avjd yz",
  );
});

test("an address is saved after a send, then renamed and deleted", async ({
  app,
}) => {
  const customer = await app.openWallet({ balances: { BTC: "0.01" } });
  await openSendForm(app);
  await app.fillField("To", BITCOIN_ADDRESS);
  await app.fillField("Amount in BTC", "0.001");
  await app.pressControl("Confirm");
  await app.enterPin(customer.pin);

  await app.pressControl("Save to address book");
  await app.fillField("Name", "Emeka");
  await app.pressControl("Save address");
  await app.pressControl("Saved as Emeka");
  await app.pressControl(/^Emeka/);
  await app.fillField("Name", "My Ledger");
  await app.pressControl("Save name");
  await app.getControl("Send Bitcoin").waitFor();
  await app.pressControl("Back");
  await app.pressControl(/^My Ledger/);
  await app.pressControl("Delete address");
  await app.pressControl("Delete");

  await expect(app.getText("No saved addresses")).toBeVisible();
});

test("a deposit shows its confirmations until it is credited", async ({
  app,
  simulator,
}) => {
  const customer = await app.openWallet();
  const depositPath = await createUnconfirmedDeposit(simulator, customer);
  await app.pressControl("Receive");
  await app.pressControl("Coins", "tab");
  await expect(app.getText("0 of 3")).toBeVisible();
  await app.pressControl(/^0\.004 BTC is on its way/);

  await simulator.sendRequest("PUT", `${depositPath}/confirmations`, {
    confirmationCount: 3,
  });

  await expect(app.getText("Bitcoin received")).toBeVisible();
});

test("a customer pays another by phone number", async ({ app, simulator }) => {
  const recipient = await simulator.createCustomer({
    kycTier: 1,
    legalName: "Chidi Nwosu",
  });
  const customer = await app.openWallet({ balances: { NGN: "20000" } });
  await app.pressControl("Send");
  await app.pressControl(/^To a Canji user/);

  await app.fillField(
    "Their phone number",
    recipient.phone.replace("+234", "0"),
  );
  await app.pressControl("Continue");
  await app.typeAmount("2500");
  await app.fillField("Note (optional)", "Suya");
  await app.pressControl("Review payment");
  await app.enterPin(customer.pin);

  await expect(app.getText("to Chidi N. on Canji")).toBeVisible();
  expect(await simulator.getAvailable(recipient, "NGN")).toBe("2500.00");
});

test("removes an open address when Tether freezes it", async ({
  app,
  simulator,
}) => {
  const customer = await app.openWallet({ balances: { USDT: "120" } });
  await openTronAddress(app);

  await freezeTronAddress(simulator, customer);

  await expect(app.getText("Your Tron address is frozen")).toBeVisible();
  await expect(app.getControl("Share")).toBeHidden();
});
