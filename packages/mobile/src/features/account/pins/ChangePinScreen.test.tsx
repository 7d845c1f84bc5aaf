import { screen } from "@testing-library/react-native";
import { enterNewPin, enterReceivedCode } from "@testing/accountActions";
import { enterPin, pressControl } from "@testing/actions";
import { createTestServices } from "@testing/createTestServices";
import { openWallet } from "@testing/renderApp";
import { simulator } from "@testing/simulator";

async function openChangePin(services = {}) {
  const { customer } = await openWallet({}, services);
  await pressControl("Settings");
  await pressControl("Change PIN");
  return customer;
}

function verifyPin(customer, pin) {
  return simulator.sendRequest(
    "POST",
    "/v1/pin/verification",
    { pin },
    customer,
  );
}

async function resetPin(customer, newPin) {
  await pressControl("Forgot?");
  await pressControl("E-mail me a code");
  await enterReceivedCode("Check your e-mail", customer.email);
  await enterNewPin(newPin);
  await enterReceivedCode("Check your phone", customer.phone);
}

it("changes the PIN", async () => {
  const customer = await openChangePin();

  await enterPin(customer.pin);
  await enterNewPin("7391");

  await screen.findByText("PIN changed");
  await expect(verifyPin(customer, "7391")).resolves.toBe("");
});

it("starts again when the two entries differ", async () => {
  const customer = await openChangePin();

  await enterPin(customer.pin);
  await enterNewPin("7391", "7392");

  expect(
    await screen.findByText("Those PINs didn’t match. Start again."),
  ).toBeOnTheScreen();
});

it("disables the keypad while offline", async () => {
  const watchConnection = jest.fn(() => () => {});
  await openChangePin({ network: { watchConnection } });
  const [setIsOnline] = watchConnection.mock.lastCall;

  setIsOnline(false);

  await screen.findByText(/Reconnect to continue/);
  expect(screen.getByRole("button", { name: "1" })).toBeDisabled();
});

it("resets a forgotten PIN with an e-mail code and an SMS code", async () => {
  const customer = await openChangePin();

  await resetPin(customer, "7391");

  await screen.findByText("Your new PIN is set");
  await expect(verifyPin(customer, "7391")).resolves.toBe("");
});

it("confirms a reset whose reply was lost", async () => {
  const { httpClient } = createTestServices();
  httpClient.interceptors.response.use((response) =>
    response.config.url === "/v1/pin-reset"
      ? Promise.reject(new Error("connection reset"))
      : response,
  );

  await resetPin(await openChangePin({ httpClient }), "7391");

  expect(await screen.findByText("Your new PIN is set")).toBeOnTheScreen();
});

it("offers only an e-mail code to reset the PIN of an account without a passkey", async () => {
  await openChangePin();

  await pressControl("Forgot?");

  await screen.findByText("With an e-mail code");
  expect(screen.queryByText("Use passkey")).toBeNull();
});
