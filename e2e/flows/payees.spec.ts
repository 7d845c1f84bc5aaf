import { openActivityTab } from "../support/activity";
import { expect, test } from "../support/fixtures";
import { MOTHER_ACCOUNT, payPayee } from "../support/payees";

test("pays a recent payee in three taps, the amount and the PIN", async ({
  app,
  simulator,
}) => {
  const customer = await app.openWallet({ balances: { NGN: "9000" } });
  await payPayee(simulator, customer, "/v1/withdrawals", {
    bankAccount: MOTHER_ACCOUNT,
    amount: "1000",
    nickname: "Mum",
  });

  await app.pressControl("Send");
  await app.pressControl(/^Mum/);
  await app.typeAmount("2500");
  await app.pressControl("Review withdrawal");
  await app.enterPin(customer.pin);

  await expect(app.getText("to Ngozi Okafor · GTBank ··4321")).toBeVisible();
  expect(await simulator.getAvailable(customer, "NGN")).toBe("5500.00");
});

test("pays an account from a message, names it, finds it and pays it again", async ({
  app,
  simulator,
}) => {
  const customer = await app.openWallet({ balances: { NGN: "20000" } });
  await app.pressControl("Send");
  await app.fillField(
    "Name, number or address",
    "Pls send to GTB 019 876 4321",
  );
  await app.pressControl(/^Account 019 876 4321/);
  await expect(app.getText(/^Your first saved account/)).toBeVisible();
  await app.pressControl("Save for next time", "switch");
  await app.pressControl("Continue");
  await app.typeAmount("7850");
  await app.fillField("Narration", "School fees");
  await app.dismissKeyboard();
  await app.pressControl("Review withdrawal");
  await app.enterPin(customer.pin);

  await app.pressControl("Add nickname");
  await app.fillField("Nickname", "Mum");
  await app.pressControl("Save nickname");
  await app.pressControl("Back to Home");
  await openActivityTab(app);
  await app.fillField("Search name, amount or note", "fees ₦7,850.00 mum");
  await expect(app.getControl(/^From Adaeze Okafor/)).toBeHidden();
  await app.pressControl(/^To Mum/);
  await app.pressControl("Pay again");
  await app.pressControl("Review withdrawal");
  await app.enterPin(customer.pin);
  await app.getControl("Back to Home").waitFor();

  const payment = {
    amount: "7850.00",
    details: { ...MOTHER_ACCOUNT, narration: "School fees" },
  };
  expect(await simulator.listTransactions(customer, "withdraw")).toMatchObject([
    payment,
    payment,
  ]);
});
