import { screen } from "@testing-library/react-native";
import { fillField, pressControl } from "@testing/actions";
import { openWallet } from "@testing/renderApp";
import { simulator } from "@testing/simulator";

async function scanText(text: string) {
  const { services } = await openWallet({
    balances: { NGN: "5000", BTC: "1" },
  });
  services.qrScanner.scanImage = async () => [text];
  await pressControl("Send");
  await pressControl("Scan a QR code");
  await pressControl("Choose a QR image");
}

it("offers ten digits as both a customer and a bank account", async () => {
  const { phone } = await simulator.createCustomer({
    kycTier: 1,
    legalName: "Amina Bello",
  });
  await openWallet({ balances: { NGN: "5000" } });
  await pressControl("Send");

  await fillField("Name, number or address", phone.slice(-10));

  expect(
    await screen.findByRole("button", { name: /^Amina B/ }),
  ).toBeOnTheScreen();
  expect(
    screen.getByRole("button", { name: /Choose the bank/ }),
  ).toBeOnTheScreen();
});

it("opens the form of a scanned payment URI with its amount", async () => {
  await scanText(
    "bitcoin:bc1qy4w83hayta0chpt9q2tyqx7ccajpncm6avjdyz?amount=0.002",
  );

  await pressControl(/^Send Bitcoin/);

  expect(await screen.findByDisplayValue("0.002")).toBeOnTheScreen();
});

it("opens the payment request of a scanned link", async () => {
  const { url } = await simulator.sendRequest(
    "POST",
    "/v1/payment-requests",
    { assetCode: "NGN", amount: "1200", note: "Generator fuel" },
    await simulator.createCustomer(),
  );

  await scanText(url);

  expect(await screen.findByText("Generator fuel")).toBeOnTheScreen();
});
