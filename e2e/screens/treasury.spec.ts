import { expect, test } from "../support/consoleFixtures";
import { DEDICATED_SERVER } from "../support/dedicatedServer";
import { openWalletWithAccount } from "../support/naira";

test.use(DEDICATED_SERVER);

const READING_INTERVAL_SECONDS = 300;
const FULL_PAGE_VIEWPORT = { width: 1360, height: 3400 };

test("treasury and a shortfall", async ({ staff, simulator }) => {
  await staff.openSection("Treasury");
  await staff.captureScreen("treasury", FULL_PAGE_VIEWPORT);

  const inventories = { NGN: "400000", BTC: "0.011", ETH: "0.002", LTC: "7" };
  await simulator.createCustomer({ balances: { LTC: "14" } });
  for (const [assetCode, amount] of Object.entries(inventories)) {
    await simulator.setInventory(assetCode, amount);
  }
  await simulator.advanceClock(READING_INTERVAL_SECONDS);
  await simulator.createCustomer({ balances: { LTC: "10" } });
  await simulator.sendRequest("POST", "/dev/holdings/LTC/adjust", {
    amount: "-10",
  });
  await simulator.advanceClock(READING_INTERVAL_SECONDS);
  await simulator.advanceClock(READING_INTERVAL_SECONDS);
  await staff.openSection("Treasury");
  await expect(staff.page.getByRole("alert").first()).toContainText(
    "10 LTC less",
  );
  await staff.captureScreen("treasury-shortfall");

  await simulator.setRailMode("paypal", "timeout");
  await simulator.advanceClock(READING_INTERVAL_SECONDS);
  await staff.openSection("Overview");
  await staff.captureScreen("overview-shortfall");
  await staff.openLink("See the entries since the last match");
  await staff.captureScreen("treasury-entries");

  await staff.openPath("/treasury/movements?tab=exchange");
  await staff.page
    .getByLabel("From", { exact: true })
    .selectOption("Bank · NGN");
  await staff.page
    .getByLabel("To", { exact: true })
    .selectOption("Litecoin node · LTC");
  await staff.submitDecision("Send for approval", "Order 88213.", {
    "Amount that leaves": "1,612,000",
    "Amount that arrives": "10",
  });
  await expect(staff.page.getByRole("alert")).toContainText("Canji has only");
  await staff.captureScreen("treasury-movement-refused");
});

test("treasury with a low hot wallet and frozen Tether", async ({
  staff,
  simulator,
}) => {
  const { userId } = await simulator.createCustomer({
    balances: { USDT: "9000" },
  });
  await simulator.sendRequest("PUT", "/dev/inventory/USDT", { amount: "500" });
  const { transactionHash } = await simulator.sendRequest(
    "POST",
    "/dev/chain-deposits",
    {
      userId,
      assetCode: "USDT",
      network: "tron",
      amount: "400",
    },
  );
  await simulator.sendRequest(
    "POST",
    `/dev/chain-deposits/${transactionHash}/freeze`,
  );
  await simulator.advanceClock(READING_INTERVAL_SECONDS);

  await staff.openSection("Treasury");
  await expect(
    staff.page.getByText(/^The hot wallet is low on coins/),
  ).toBeVisible();
  await staff.captureScreen("treasury-networks", FULL_PAGE_VIEWPORT);
  await staff.openSection("Suspense");
  await staff.page
    .getByRole("row", { name: /Frozen by Tether/ })
    .getByRole("link")
    .click();
  await staff.captureScreen("suspense-frozen-tether");
});

test("a send with an unknown outcome", async ({ staff, simulator }) => {
  const customer = await simulator.createCustomer({ balances: { ETH: "1" } });
  await simulator.setRailMode("chains", "pending");
  const send = await simulator.sendPayment(customer, "/v1/sends", {
    assetCode: "ETH",
    network: "ethereum",
    address: "0x6e34C4cc3346b156CC1277D88e938BFd589C138F",
    amount: "0.5",
  });
  await simulator.advanceClock(5);
  await simulator.sendRequest(
    "POST",
    `/dev/chain-sends/${send.reference}/hide-outcome`,
  );
  await simulator.advanceClock(30);

  await staff.openPath(`/flagged?selected=${send.id}`);
  await staff.submitDecision("Record as paid", "Found on the explorer.", {
    "Hash that paid or replaced it": "ab".repeat(32),
  });
  await expect(staff.page.getByText(/^The node has no final/)).toBeVisible();
  await staff.captureScreen("flagged-unknown-outcome", {
    width: 1360,
    height: 1200,
  });
});

test("too little left to sell", async ({ app, simulator }) => {
  await simulator.setInventory("BTC", "0");
  await simulator.setInventory("NGN", "30000");
  await openWalletWithAccount(app, simulator, {
    balances: { NGN: "248500", BTC: "0.01" },
  });

  await app.pressControl("Buy");
  await app.typeAmount("200000");
  await app.getText(/^No BTC is available/).waitFor();
  await app.captureScreen("inventory/sold-out");
  await simulator.setInventory("BTC", "0.001");
  await app.pressControl("Try again");
  await app.getControl("Use this amount").waitFor();
  await app.captureScreen("inventory/trade");

  await app.pressControl("Close");
  await app.pressControl("Withdraw");
  await app.pressControl(/^From Naira/);
  await app.pressControl(/^Bitcoin/, "radio");
  await app.pressControl("Max");
  await app.getText(/^Only ₦30,000/).waitFor();
  await app.captureScreen("inventory/cash-out");
  await app.pressControl("Use this amount");
  await app.getText(/^Sells/).waitFor();
});
