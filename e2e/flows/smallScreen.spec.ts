import { addPasskey } from "../support/accounts";
import { BITCOIN_ADDRESS, openSendForm } from "../support/coins";
import { test } from "../support/fixtures";
import { decideLoan } from "../support/loans";
import { openWalletWithAccount, withdrawNaira } from "../support/naira";
import { emulateSmallScreen, expectInView } from "../support/smallScreen";

const WALLET = { balances: { NGN: "80000", BTC: "0.01" } };

function expectQuoteInView(app) {
  return expectInView(
    app.getText(/^1 BTC = /),
    app.getText("Fee (1%)"),
    app.getControl(/seconds left/, "timer"),
  );
}

async function openTransferForm(app, simulator) {
  const { phone } = await simulator.createCustomer();
  await app.pressControl("Send");
  await app.pressControl(/Canji user/);
  await app.fillField("Their phone number", phone);
  await app.pressControl("Continue");
}

test("shows the action of an empty wallet", async ({ app, page }) => {
  await emulateSmallScreen(page);

  await app.openWallet();

  await expectInView(app.getText("Fund wallet"));
});

test("shows the quote of a swap between coins", async ({ app, page }) => {
  await emulateSmallScreen(page);
  await app.openWallet(WALLET);

  await app.pressControl("Swap");
  await app.pressControl(/^You get in/);
  await app.pressControl(/^Ethereum/, "radio");
  await app.pressControl("Max");

  await expectQuoteInView(app);
});

test("shows the reference of a pending withdrawal", async ({
  app,
  page,
  simulator,
}) => {
  await emulateSmallScreen(page);
  const customer = await openWalletWithAccount(app, simulator, WALLET);
  await simulator.setRailMode("payouts", "pending");

  await withdrawNaira(app, customer, "45000");

  await expectInView(app.getText(/^CJ-/));
});

for (const [name, openForm] of Object.entries({
  sale: (app) => app.pressControl("Sell"),
  withdrawal: (app) => app.pressControl("Withdraw"),
  transfer: openTransferForm,
})) {
  test(`shows a ${name}'s When row with its error`, async ({
    app,
    page,
    simulator,
  }) => {
    await emulateSmallScreen(page);
    await openWalletWithAccount(app, simulator, WALLET);
    await openForm(app, simulator);

    await app.typeAmount("60000");

    await expectInView(
      app.getControl(/^(Fund wallet|Raise my limit)$/),
      app.getControl("When: Now"),
    );
  });
}

for (const fontScale of [1, 2]) {
  test.describe(`a quote at ${fontScale * 100}% text`, () => {
    test.beforeEach(({ page }) => emulateSmallScreen(page, fontScale));

    test("shows a sale's quote on its form and with the PIN pad", async ({
      app,
    }) => {
      const customer = await app.openWallet(WALLET);
      await addPasskey(app, customer);
      await app.launchApp(customer);
      await app.pressControl("Sell");
      await app.pressControl("Max");
      await expectQuoteInView(app);
      await expectInView(app.getControl(/^You pay:/));

      await app.pressControl("Review sale");

      await expectInView(app.getControl("Use passkey"), app.getText("Forgot?"));
      await expectQuoteInView(app);
    });

    test("shows a cash-out's quote", async ({ app, simulator }) => {
      await openWalletWithAccount(app, simulator, WALLET);
      await app.pressControl("Withdraw");
      await app.pressControl(/^From Naira/);
      await app.pressControl(/^Bitcoin/, "radio");

      await app.pressControl("Max");

      await expectQuoteInView(app);
      await expectInView(app.getControl(/^Amount:/));
    });
  });
}

test.describe("at 200% text", () => {
  test.beforeEach(async ({ app, page, simulator }) => {
    await emulateSmallScreen(page, 2);
    await openWalletWithAccount(app, simulator, WALLET);
  });

  test("shows a purchase's error and its action", async ({ app }) => {
    await app.pressControl("Buy");

    await app.typeAmount("90000");

    await expectInView(
      app.getText(/^That’s more than your/),
      app.getText("Fund wallet"),
      app.getControl(/^You pay:/),
    );
  });

  test("shows a withdrawal's error and its action", async ({ app }) => {
    await app.pressControl("Withdraw");

    await app.typeAmount("60000");

    await expectInView(
      app.getText(/^That’s over your daily limit/),
      app.getText("Raise my limit"),
      app.getControl(/^Amount:/),
    );
  });

  test("shows a transfer's error, and the same amount as a request", async ({
    app,
    simulator,
  }) => {
    await openTransferForm(app, simulator);

    await app.typeAmount("60000");
    await expectInView(
      app.getText("Raise my limit"),
      app.getControl(/^Amount:/),
    );
    await app.pressControl("Request", "tab");

    await expectInView(
      app.getControl("Send request"),
      app.getControl(/^Amount:/),
    );
  });

  test("shows an investment's error with its payout", async ({ app }) => {
    await app.getText("Invest").click();
    await app.pressControl(/^Starter/);

    await app.typeAmount("9");

    await expectInView(
      app.getText(/^The minimum for this plan/),
      app.getText(/^You get on/),
      app.getControl(/^Amount to invest:/),
    );
  });

  test("shows a send's terms with the PIN pad", async ({ app }) => {
    await openSendForm(app);
    await app.fillField("To", BITCOIN_ADDRESS);
    await app.fillField(/^Amount/, "0.005");

    await app.pressControl("Confirm");

    await expectInView(
      app.getText("0.005 BTC"),
      app.getText("To this address"),
      app.getText("Forgot?"),
    );
  });

  test("shows a bill's terms with the PIN pad", async ({ app }) => {
    await app.getText("Pay bills").click();
    await app.pressControl("Top up ₦500");

    await app.pressControl("Review payment");

    await expectInView(
      app.getText("₦500.00"),
      app.getText("Free"),
      app.getText("Forgot?"),
    );
  });
});

test.describe("a loan at 200% text", () => {
  const BORROWER = { ...WALLET, kycTier: 1 } as const;

  test.beforeEach(({ page }) => emulateSmallScreen(page, 2));

  test("shows an application's error", async ({ app }) => {
    await app.openWallet(BORROWER);
    await app.pressControl(/^Borrow/);

    await app.typeAmount("60000");

    await expectInView(
      app.getText(/^That’s over your limit/),
      app.getControl(/^Amount to borrow:/),
    );
  });

  test("shows a repayment's error with what is left", async ({
    app,
    simulator,
  }) => {
    const customer = await simulator.createCustomer(BORROWER);
    await simulator.sendPayment(customer, "/v1/loans", {
      principalNgn: "5000",
      tenorDays: 30,
    });
    await decideLoan(simulator, customer, "approve");
    await app.launchApp(customer);
    await app.pressControl(/^Your loan/);
    await app.pressControl("Repay");

    await app.typeAmount("6000");

    await expectInView(
      app.getText("That’s more than you owe."),
      app.getText("Left after this"),
      app.getControl(/^Amount to repay:/),
    );
  });
});
