import { PHONE_VIEWPORTS } from "../support/captureVariants";
import { expect, test } from "../support/fixtures";
import { openWalletWithAccount, withdrawNaira } from "../support/naira";

const [{ insets, ...viewport }] = PHONE_VIEWPORTS;
const WALLET = { balances: { NGN: "80000", BTC: "0.01" } };
const FULL_INTERSECTION = { ratio: 0.99 };

test.use({ viewport });

test.beforeEach(async ({ context, page }) => {
  const session = await context.newCDPSession(page);
  await session.send("Emulation.setSafeAreaInsetsOverride", { insets });
});

async function expectQuoteInViewport(app) {
  await expect(app.getText("Fee (1%)")).toBeInViewport(FULL_INTERSECTION);
  await expect(app.getControl(/seconds left/, "timer")).toBeInViewport(
    FULL_INTERSECTION,
  );
}

test("shows the action of an empty wallet", async ({ app }) => {
  await app.openWallet();

  await expect(app.getText("Fund wallet")).toBeInViewport(FULL_INTERSECTION);
});

test("shows the quote of a swap between coins above the keypad", async ({
  app,
}) => {
  await app.openWallet(WALLET);

  await app.pressControl("Swap");
  await app.pressControl(/^You get in/);
  await app.pressControl(/^Ethereum/, "radio");
  await app.pressControl("Max");

  await expectQuoteInViewport(app);
});

test("shows the quote of a cash-out above the keypad", async ({
  app,
  simulator,
}) => {
  await openWalletWithAccount(app, simulator, WALLET);

  await app.pressControl("Withdraw");
  await app.pressControl(/^From Naira/);
  await app.pressControl(/^Bitcoin/, "radio");
  await app.typeAmount("45000");

  await expectQuoteInViewport(app);
});

test("shows the reference of a pending withdrawal", async ({
  app,
  simulator,
}) => {
  const customer = await openWalletWithAccount(app, simulator, WALLET);
  await simulator.setRailMode("payouts", "pending");

  await withdrawNaira(app, customer, "45000");

  await expect(app.getText(/^CJ-/)).toBeInViewport(FULL_INTERSECTION);
});
