import type { AppDriver } from "../support/AppDriver";
import { openBillsTab } from "../support/bills";
import { ETHEREUM_ADDRESS, openSendForm } from "../support/coins";
import { test } from "../support/consoleFixtures";
import { DEDICATED_SERVER } from "../support/dedicatedServer";
import { openInvestTab } from "../support/investments";
import { openWalletWithAccount } from "../support/naira";
import { setPause } from "../support/pauses";

test.use(DEDICATED_SERVER);

const FORMS: [string, string, (app: AppDriver) => Promise<unknown>][] = [
  ["withdraw", "withdrawals", (app) => app.pressControl("Withdraw")],
  ["fund", "funding", (app) => app.pressControl("Fund")],
  ["loan", "loans", (app) => app.pressControl(/^Borrow /)],
  ["send", "bitcoin", openSendForm],
  [
    "receive",
    "bitcoin",
    (app) =>
      app.pressControl("Receive").then(() => app.pressControl("Coins", "tab")),
  ],
  [
    "bill",
    "electricity",
    (app) => openBillsTab(app).then(() => app.pressControl(/^Electricity/)),
  ],
  [
    "invest",
    "USD",
    (app) => openInvestTab(app).then(() => app.pressControl(/^Starter/)),
  ],
];

for (const [name, target, openForm] of FORMS) {
  test(`paused ${name}`, async ({ app, simulator }) => {
    await setPause(simulator, target);
    await openWalletWithAccount(app, simulator, {
      kycTier: 1,
      balances: { NGN: "248500", USD: "500", BTC: "0.02" },
    });
    await openForm(app);
    await app.getText(/ for now/).waitFor();
    await app.captureScreen(`pauses/${name}`);
    await setPause(simulator, target, false);
  });
}

test("paused accepted payment", async ({ app, simulator, staff }) => {
  const customer = await app.openWallet({ balances: { ETH: "3" } });
  const { id } = await simulator.sendPayment(customer, "/v1/sends", {
    assetCode: "ETH",
    network: "ethereum",
    address: ETHEREUM_ADDRESS,
    amount: "2",
  });
  await setPause(simulator, "ethereum");
  await staff.openPath(`/flagged?selected=${id}`);
  await staff.submitDecision("Release", "Confirmed by phone.");
  await staff.approveRequest(customer.phone);

  await app.getText("−2 ETH").click();
  await app.getText("Waiting to be sent").waitFor();
  await app.captureScreen("pauses/waiting");
});
