import {
  BITCOIN_ADDRESS,
  createUnconfirmedDeposit,
  ETHEREUM_ADDRESS,
  freezeTronAddress,
  openSendForm,
  openTronAddress,
  saveAddresses,
  TRON_ADDRESS,
} from "../support/coins";
import { test } from "../support/fixtures";
import { captureLoadStates } from "../support/loadStates";

const LOOKALIKE_ADDRESS = "0x6e34a91f07b2d5c8e4f6013a7b9c2d4e5f60138f";

test("send menu without data", async ({ app }) => {
  await app.openWallet();
  await captureLoadStates(app, "send/menu", /\/v1\/payees/, () =>
    app.pressControl("Send"),
  );
  await app.getText("Pay anyone in seconds").waitFor();
  await app.captureScreen("send/menu-empty");
  await app.captureOfflineScreen("send/menu-offline");
});

test("send form", async ({ app, page }) => {
  await app.openWallet({ balances: { BTC: "0.01" } });
  await openSendForm(app);
  await app.captureScreen("send/empty");
  await app.pressControl("Address book");
  await app.captureScreen("send/address-book-empty");
  await app.pressControl("Add address");
  await app.pressControl("Back");
  await page.route(/addresses\/parse/, (route) => route.abort(), { times: 1 });
  await app.fillField("To", ETHEREUM_ADDRESS);
  await app.fillField("Amount in BTC", "0.002");
  await app.dismissKeyboard();
  await app.getControl("Try again").waitFor();
  await app.captureScreen("send/check-failed");
  await app.pressControl("Try again");
  await app.getText(/^That’s an Ethereum address/).waitFor();
  await app.captureScreen("send/wrong-address");
  await app.fillField("To", BITCOIN_ADDRESS);
  await app.fillField("Amount in BTC", "0.0001");
  await app.dismissKeyboard();
  await app.getText("Valid Bitcoin address").waitFor();
  await app.captureScreen("send/below-minimum");
  await app.pressControl(/Type in NGN$/);
  await app.fillField("Amount in NGN", "2000000");
  await app.dismissKeyboard();
  await app.captureScreen("send/insufficient");
  await app.pressControl("Max");
  await app.captureOfflineScreen("send/offline");
});

test("QR scanner", async ({ app, page }) => {
  await app.openWallet({ balances: { USDT: "120" } });
  await openSendForm(app);
  await page.evaluate(() =>
    localStorage.setItem("canji.cameraPermission", "denied"),
  );
  await app.pressControl("Scan");
  await app.captureScreen("scan/camera-denied");
  await page.evaluate(() => localStorage.removeItem("canji.cameraPermission"));
  await app.pressControl("Scan");
  await app.captureScreen("scan/camera");
  await app.pressControl("Choose a QR image");
  await app.captureScreen("scan/no-qr-found");
});

test("send review and result", async ({ app, simulator }) => {
  const customer = await app.openWallet({
    balances: { ETH: "1.019919999999999999" },
  });
  await saveAddresses(simulator, customer);
  await simulator.setRailMode("chains", "pending");
  await openSendForm(app);
  await app.pressControl("Max");
  await app.fillField("To", LOOKALIKE_ADDRESS);
  await app.getText(/^This isn’t “Emeka”/).waitFor();
  await app.captureScreen("send/lookalike");
  await app.pressControl("Address book");
  await app.captureScreen("send/address-book");
  await app.pressControl(/^Emeka/);
  await app.pressControl("Confirm");
  await app.captureScreen("send/review");
  await app.enterPin(customer.pin);
  await app.getText("On its way").waitFor();
  await app.captureScreen("send/pending");
  await simulator.setRailMode("chains", "succeed");
  await simulator.advanceClock(120);
  await app.getText("Ethereum sent").waitFor();
  await app.captureScreen("send/completed");
});

test("Tether networks", async ({ app, page }) => {
  const customer = await app.openWallet({ balances: { USDT: "620" } });
  await openSendForm(app);
  await app.fillField("To", ETHEREUM_ADDRESS.toLowerCase());
  await app.fillField("Amount in USDT", "500");
  await app.dismissKeyboard();
  await app.getText(/fits more than one network/).waitFor();
  await app.captureScreen("send/tether-unchosen");
  await app.pressControl(/^Network: /);
  await app.captureScreen("send/tether-networks");
  await app.pressControl(/^BNB/, "radio");
  await page.route(/send-availability.*bsc/, (route) =>
    route.fulfill({
      json: {
        canSend: false,
        isDelayed: false,
        alternativeNetworks: ["tron", "ethereum"],
      },
    }),
  );
  await app.pressControl("Use this network");
  await app.getText(/^We can’t send this amount/).waitFor();
  await app.captureScreen("send/tether-unavailable");
  await app.fillField("To", `My USDT address: ${TRON_ADDRESS} thanks`);
  await app.dismissKeyboard();
  await app.getText("Valid Tron address").waitFor();
  await app.captureScreen("send/tether-tron");
  await app.pressControl("Confirm");
  await app.captureScreen("send/tether-review");
  await app.enterPin(customer.pin);
  await app.getControl("View in a block explorer").waitFor();
  await app.captureScreen("send/tether-receipt");
});

test("failed send", async ({ app, simulator }) => {
  const customer = await app.openWallet({ balances: { BTC: "0.01" } });
  await simulator.setRailMode("chains", "fail");
  await openSendForm(app);
  await app.fillField("To", BITCOIN_ADDRESS);
  await app.fillField("Amount in BTC", "0.002");
  await app.dismissKeyboard();
  await app.pressControl("Confirm");
  await app.enterPin(customer.pin);
  await app.getText("Money returned").waitFor();
  await app.captureScreen("send/returned");
});

test("receive", async ({ app }) => {
  await app.openWallet({ balances: { ETH: "1.019919999999999999" } });
  await app.pressControl("Receive");
  await captureLoadStates(app, "receive/address", /deposit-addresses/, () =>
    app.pressControl("Coins", "tab"),
  );
  await app.getText("Your Bitcoin address").waitFor();
  await app.captureScreen("receive/bitcoin");
  await app.pressControl(/Change coin$/);
  await app.captureScreen("receive/coins");
  await app.pressControl(/^Tether/, "radio");
  await app.pressControl(/^Tron/, "radio");
  await app.captureScreen("receive/networks");
  await app.pressControl("Show my address");
  await app.getControl("Copy").waitFor();
  await app.captureScreen("receive/tether");
  await app.captureOfflineScreen("receive/tether-offline");
});

test("deposit", async ({ app, simulator }) => {
  const customer = await app.openWallet();
  const depositPath = await createUnconfirmedDeposit(simulator, customer);
  await simulator.sendRequest("PUT", `${depositPath}/confirmations`, {
    confirmationCount: 1,
  });
  await app.pressControl("Receive");
  await app.pressControl("Coins", "tab");
  await app.getText("1 of 3").waitFor();
  await app.captureScreen("receive/pending-deposit");
  await app.pressControl(/is on its way/);
  await app.getText("Seen on the Bitcoin network").waitFor();
  await app.captureScreen("receive/deposit-detail");
  await simulator.sendRequest("POST", `${depositPath}/drop`);
  await app.getText("This didn’t arrive").waitFor();
  await app.captureScreen("receive/deposit-dropped");
  await app.pressControl("Back");
  const secondPath = await createUnconfirmedDeposit(simulator, customer);
  await app.getText("0 of 3").waitFor();
  await simulator.sendRequest("PUT", `${secondPath}/confirmations`, {
    confirmationCount: 3,
  });
  await app.getControl(/has arrived/).waitFor();
  await app.captureScreen("receive/deposit-outcomes");
});

test("frozen address", async ({ app, simulator }) => {
  const customer = await app.openWallet({ balances: { USDT: "120" } });
  await openTronAddress(app);
  await freezeTronAddress(simulator, customer);
  await app.getText("Your Tron address is frozen").waitFor();
  await app.captureScreen("coins/receive-address-frozen");
});
