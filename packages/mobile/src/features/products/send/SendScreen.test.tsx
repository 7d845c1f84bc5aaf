import { screen } from "@testing-library/react-native";
import { enterPin, fillField, pressControl } from "@testing/actions";
import { chooseNetwork } from "@testing/coins";
import { openWallet } from "@testing/renderApp";
import { simulator } from "@testing/simulator";

const ADDRESS = "0x6e34C4cc3346b156CC1277D88e938BFd589C138F";
const MISTYPED_ADDRESS = "0x6e34c4cc3346b156cc1277d88e938bfd589c183f";
const OTHER_ADDRESS = "0x5aAeb6053F3E94C9b9A09f33669435E7Ef1BeAed";

async function openSendForm(balance = "1") {
  const wallet = await openWallet({ balances: { ETH: balance } });
  await pressControl("Send");
  await pressControl(/^To a coin wallet/);
  await screen.findByText("Send Ethereum");
  return wallet;
}

function findConfirmButton(disabled: boolean) {
  return screen.findByRole("button", { name: "Confirm", disabled });
}

function saveAddress(customer, assetCode: string, network: string) {
  const entry = { label: "Emeka", assetCode, network, address: ADDRESS };
  return simulator.sendRequest("POST", "/v1/address-book", entry, customer);
}

it("disables Confirm as soon as an accepted address is edited", async () => {
  await openSendForm();
  await fillField("To", ADDRESS);
  await fillField("Amount in ETH", "0,5");
  await screen.findByRole("button", { name: "Confirm", disabled: false });

  await fillField("To", ADDRESS.slice(0, -1));

  expect(screen.getByRole("button", { name: "Confirm" })).toBeDisabled();
});

it("sends the exact balance with Max", async () => {
  const { customer } = await openSendForm("0.019919999999999999");
  await fillField("To", ` ${ADDRESS.toLowerCase()} `);

  await pressControl("Max");
  await pressControl("Confirm");
  await enterPin(customer.pin);

  await screen.findByText("Back to Home");
  expect(await simulator.getAvailable(customer, "ETH")).toBe(
    "0.000000000000000000",
  );
});

it("converts an amount typed in the base currency", async () => {
  await openSendForm();

  await pressControl(/Type in NGN$/);
  await fillField("Amount in NGN", "₦53,010");

  expect(
    await screen.findByLabelText("About 0.01 ETH. Type in ETH"),
  ).toBeOnTheScreen();
});

it("refuses an image with two different QR codes", async () => {
  const { services } = await openSendForm();
  services.qrScanner.scanImage = async () => [ADDRESS, `0x${"1".repeat(40)}`];

  await pressControl("Scan");
  await pressControl("Choose a QR image");

  expect(await screen.findByText(/more than one QR code/)).toBeOnTheScreen();
  expect(screen.getByLabelText("To")).toHaveDisplayValue("");
});

it("drops the address error as soon as the text changes", async () => {
  await openSendForm();
  await fillField("To", ADDRESS.slice(0, -1));
  const errorMessage = await screen.findByText(/isn’t a complete address/);

  await fillField("To", ADDRESS);

  expect(errorMessage).not.toBeOnTheScreen();
});

it("says that it cannot detect typos in an unknown lower-case address", async () => {
  await openSendForm();

  await fillField("To", MISTYPED_ADDRESS);

  await screen.findByText(/can’t detect typos/);
  expect(screen.queryByText(/^Valid/)).toBeNull();
});

it("requires an acknowledgement of each look-alike", async () => {
  const { customer } = await openSendForm();
  await saveAddress(customer, "ETH", "ethereum");
  await fillField("Amount in ETH", "0.5");
  await fillField("To", MISTYPED_ADDRESS);
  await screen.findByText("You entered");
  await findConfirmButton(true);
  await pressControl("I mean the new address", "switch");
  await findConfirmButton(false);

  await fillField("To", MISTYPED_ADDRESS.replace("183f", "318f"));

  await screen.findByText("You entered");
  expect(await findConfirmButton(true)).toBeOnTheScreen();
});

it("replaces and clears a URI’s amount with its recipient", async () => {
  await openSendForm();
  await fillField("To", `ethereum:${ADDRESS}?value=25e16`);
  await screen.findByDisplayValue("0.25");
  await fillField("To", `ethereum:${OTHER_ADDRESS}?amount=0.05`);
  await screen.findByDisplayValue("0.05");

  await fillField("To", ADDRESS);

  expect(screen.getByLabelText("Amount in ETH")).toHaveDisplayValue("");
});

it("fills To with an address that is saved from the form", async () => {
  await openSendForm();
  await pressControl("Address book");
  await pressControl("Add address");
  await fillField("Address", ADDRESS);
  await fillField("Name", "Emeka");

  await pressControl("Save address");

  await screen.findByText("Send Ethereum");
  await screen.findByText("Saved as “Emeka”");
  expect(screen.getByLabelText("To")).toHaveDisplayValue(ADDRESS);
});

it("applies the daily limit to another customer’s address", async () => {
  const recipient = await simulator.createCustomer();
  const { address } = await simulator.sendRequest(
    "GET",
    "/v1/deposit-addresses/ETH",
    undefined,
    recipient,
  );
  await openSendForm();

  await fillField("To", address);
  await fillField("Amount in ETH", "0.5");

  await screen.findByText(/over your daily limit/);
  expect(await findConfirmButton(true)).toBeOnTheScreen();
});

it("keeps a saved address’s network, and asks again for another address", async () => {
  const { customer } = await openWallet({ balances: { USDT: "100" } });
  await saveAddress(customer, "USDT", "bsc");
  await pressControl("Send");
  await pressControl(/^Emeka/);
  await fillField("Amount in USDT", "10");
  await screen.findByLabelText(/^Network: BNB Smart Chain/);
  await findConfirmButton(false);

  await fillField("To", OTHER_ADDRESS);

  await screen.findByText(/fits more than one network/);
  await findConfirmButton(true);
  await chooseNetwork("Ethereum");
  expect(
    await screen.findByText("The least you can send is 20 USDT."),
  ).toBeOnTheScreen();
});

it("names the networks that can pay when Tron’s wallet cannot", async () => {
  const adjustTronWallet = (amount: string) =>
    simulator.sendRequest("POST", "/dev/holdings/USDT/adjust", {
      amount,
      network: "tron",
    });
  await openWallet({ balances: { USDT: "100" } });
  await pressControl("Send");
  await pressControl(/^To a coin wallet/);
  await adjustTronWallet("-5000000");

  try {
    await fillField("To", "TXVxkR2SeM9JYmTKuVwJNLNVTdT8MepVig");
    await fillField("Amount in USDT", "25");

    await screen.findByText(/recipient takes BNB Smart Chain or Ethereum\.$/);
    expect(await findConfirmButton(true)).toBeOnTheScreen();
  } finally {
    await adjustTronWallet("5000000");
  }
});
