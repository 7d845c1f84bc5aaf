import { ConsoleDriver } from "../support/ConsoleDriver";
import { test } from "../support/fixtures";
import { saveBankAccount } from "../support/naira";

test("cash-out that is returned, then paid", async ({
  app,
  simulator,
  context,
}) => {
  const customer = await app.openWallet({ balances: { BTC: "0.01" } });
  const account = await saveBankAccount(simulator, customer);
  const quote = await simulator.sendRequest(
    "POST",
    "/v1/quotes",
    { type: "sell", fromAsset: "BTC", toAsset: "NGN", toAmount: "45000" },
    customer,
  );
  const { reference } = await simulator.sendPayment(
    customer,
    "/v1/withdrawals",
    { bankAccountId: account.id, amount: "45000", quoteId: quote.id },
  );
  await simulator.advanceClock(0);

  await simulator.sendRequest("POST", `/dev/payouts/${reference}/reverse`);
  await app.pressControl(/^To Adaeze Okafor/);
  await app.getText("Money returned").waitFor();
  await app.captureScreen("reversals/cash-out-returned");

  await simulator.sendRequest("POST", `/dev/payouts/${reference}/complete`);
  await app.getControl("Paid after all", "heading").waitFor();
  await app.captureScreen("reversals/paid-after-all");

  const staff = new ConsoleDriver(await context.newPage(), simulator);
  await staff.signIn();
  await staff.openPath(`/suspense?search=${reference}`);
  await staff.submitDecision("Recover", "The bank confirmed it.");
  await staff.page.close();
  await app.pressControl("View correction");
  await app.getControl("View original payment").waitFor();
  await app.captureScreen("reversals/correction");
  await app.pressControl("Back");
  await app.pressControl("Back");
  await app.getText("Activity").click();
  await app.captureScreen("reversals/activity");
});
