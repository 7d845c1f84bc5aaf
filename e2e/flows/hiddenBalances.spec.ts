import { openActivityTab } from "../support/activity";
import { expect, test } from "../support/fixtures";

// The Naira deposit, the investment, the Bitcoin balance and its value in Naira, both deposits
// together, the total, and any asset's share of it.
const PRIVATE_AMOUNTS =
  /87,654|43,210|0\.0123|1,837,866|1,925,520|1,882,310|% of your wallet/;

const SCREENS = [
  { name: "Activity", openScreen: openActivityTab, loadedText: "Today" },
  {
    name: "asset detail",
    openScreen: (app) => app.pressControl(/^Bitcoin/),
    loadedText: "Received Bitcoin",
  },
  {
    name: "Performance",
    openScreen: (app) => app.pressControl("Performance"),
    loadedText: "Value now",
  },
  {
    name: "Invest",
    openScreen: (app) => app.pressControl(/Invest/, "tab"),
    loadedText: /^Day \d+ of/,
  },
];

for (const { name, openScreen, loadedText } of SCREENS) {
  test(`keeps balances hidden on ${name}`, async ({ app, page, simulator }) => {
    const customer = await app.openWallet({
      balances: { NGN: "87654", BTC: "0.0123" },
    });
    const plans = await simulator.sendRequest(
      "GET",
      "/v1/investment-plans",
      undefined,
      customer,
    );
    await simulator.sendPayment(customer, "/v1/investments", {
      planId: plans.items[0].id,
      principal: "43210",
      currency: "NGN",
    });
    await expect(app.getText(PRIVATE_AMOUNTS)).toBeVisible();

    await app.pressControl("Hide balances");
    await openScreen(app);
    await app.getText(loadedText).waitFor();

    // The markup includes the labels that a screen reader speaks.
    expect((await page.content()).match(PRIVATE_AMOUNTS)?.[0]).toBeUndefined();
  });
}
