import { BITCOIN_ADDRESS, saveAddresses } from "../support/coins";
import { test } from "../support/fixtures";
import { captureLoadStates } from "../support/loadStates";

test("address book", async ({ app, simulator }) => {
  const customer = await app.openWallet();
  await saveAddresses(simulator, customer);
  await app.pressControl("Send");
  await app.getText("Saved addresses").waitFor();
  await app.pressControl("See all");
  await app.captureScreen("address-book/filled");
  await app.captureOfflineScreen("address-book/offline");
  await app.pressControl("Add address");
  await app.captureScreen("address-book/add");
  await app.captureOfflineScreen("address-book/add-offline");
  await app.fillField("Address", BITCOIN_ADDRESS);
  await app.fillField("Name", "Savings");
  await app.getText(/^You’ve already saved this/).waitFor();
  await app.captureScreen("address-book/duplicate");
  await app.pressControl("Back");
  await app.pressControl("Discard");
  await app.pressControl(/^Olúwa/);
  await app.captureScreen("address-book/entry");
  await app.captureOfflineScreen("address-book/entry-offline");
  await app.pressControl("Delete address");
  await app.captureScreen("address-book/delete");
});

test("address book without data", async ({ app }) => {
  await app.openWallet();
  await captureLoadStates(
    app,
    "address-book/list",
    /address-book/,
    async () => {
      await app.pressControl("Settings");
      await app.pressControl(/^Address book/);
    },
  );
  await app.getText("No saved addresses").waitFor();
  await app.captureScreen("address-book/empty");
});
