import { openSendForm, saveAddresses } from "../support/coins";
import { test } from "../support/fixtures";
import { captureLoadStates } from "../support/loadStates";
import { LONG_NAME, LONG_NOTE } from "../support/longValues";

test("transfer", async ({ app, simulator }) => {
  const recipient = await simulator.createCustomer({
    kycTier: 1,
    legalName: LONG_NAME,
  });
  const customer = await app.openWallet({ balances: { NGN: "999999999.99" } });
  await saveAddresses(simulator, customer);
  for (const { phone } of [await simulator.createCustomer(), recipient]) {
    await simulator.sendPayment(customer, "/v1/transfers", {
      recipientPhone: phone,
      assetCode: "NGN",
      amount: "1000",
    });
  }
  await app.pressControl("Send");
  await app.getText("Recent").waitFor();
  await app.captureScreen("transfer/menu");
  await app.pressControl(/^To a Canji user/);
  await app.captureScreen("transfer/empty");
  await captureLoadStates(app, "transfer/lookup", /recipients\/lookup/, () =>
    app.fillField("Their phone number", "0812 123 4567"),
  );
  await app.getText("Nobody on Canji has that number.").waitFor();
  await app.captureScreen("transfer/refused");
  await app.fillField("Their phone number", recipient.phone);
  await app.pressControl("Continue");
  await app.typeAmount("125000");
  await app.captureScreen("transfer/over-limit");
  await app.pressControl("Delete digit");
  await app.fillField("Note (optional)", "Fuel for the gen");
  await app.dismissKeyboard();
  await app.captureScreen("transfer/filled");
  await app.captureOfflineScreen("transfer/offline");
  await app.pressControl("Review payment");
  await app.captureScreen("transfer/review");
  await app.enterPin(customer.pin);
  await app.getText("Money sent").waitFor();
  await app.captureScreen("transfer/completed");
});

test("coin transfer to a user without a name", async ({ app, simulator }) => {
  const { phone } = await simulator.createCustomer();
  await app.openWallet({
    kycTier: 1,
    balances: { ETH: "0.009919999999999999" },
  });
  await openSendForm(app);
  await app.pressControl("Send to a Canji user by phone");
  await app.fillField("Their phone number", phone);
  await app.pressControl("Continue");
  await app.fillField("Note (optional)", LONG_NOTE);
  await app.pressControl("Max");
  await app.getText(/^No verified name/).waitFor();
  await app.captureScreen("transfer/extreme");
  await app.pressControl("Review payment");
  await app.captureScreen("transfer/review-extreme");
});
