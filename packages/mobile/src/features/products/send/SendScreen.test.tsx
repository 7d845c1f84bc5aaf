import { screen } from "@testing-library/react-native";
import { enterPin, fillField, pressControl } from "@testing/actions";
import { openWallet } from "@testing/renderApp";
import { simulator } from "@testing/simulator";

const ADDRESS = "0x6e34C4cc3346b156CC1277D88e938BFd589C138F";

async function openSendForm(balance = "1") {
  const wallet = await openWallet({ balances: { ETH: balance } });
  await pressControl("Send");
  await pressControl(/Any wallet/);
  await screen.findByText("Send Ethereum");
  return wallet;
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
