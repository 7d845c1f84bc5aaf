import { fireEvent, screen } from "@testing-library/react-native";
import { fillField, pressControl, typeAmount } from "@testing/actions";
import { openWallet, renderApp } from "@testing/renderApp";
import { simulator } from "@testing/simulator";

async function openTransferForm(balances) {
  await openWallet({ balances });
  await pressControl("Send");
  await pressControl(/Canji user/);
}

async function chooseRecipient() {
  const { phone } = await simulator.createCustomer();
  await fillField("Their phone number", phone);
  await pressControl("Continue");
  await screen.findByText("Daily limit left");
}

it("discards the recipient as soon as the number is edited", async () => {
  const recipient = await simulator.createCustomer({
    kycTier: 1,
    legalName: "Chidi Nwosu",
  });
  await openTransferForm({ NGN: "5000" });
  const phoneField = await screen.findByLabelText("Their phone number");
  fireEvent.changeText(phoneField, recipient.phone);
  await screen.findByText("Chidi N.");

  fireEvent.changeText(phoneField, "0812 123 4567");

  expect(screen.queryByText("Chidi N.")).toBeNull();
  expect(screen.getByRole("button", { name: "Continue" })).toBeDisabled();
});

it("enters the remaining daily limit with Max when the balance is higher", async () => {
  await openTransferForm({ NGN: "80000" });
  await chooseRecipient();

  await pressControl("Max");

  expect(screen.getByLabelText("Amount: 50,000 NGN")).toBeOnTheScreen();
});

it("shows the daily limit for a coin amount that is worth more", async () => {
  await openTransferForm({ ETH: "1" });
  await chooseRecipient();

  await typeAmount("0.01");

  expect(await screen.findByText(/over your daily limit/)).toBeOnTheScreen();
});

it("bounds Max of a coin by the daily limit in a foreign base currency", async () => {
  const customer = await simulator.createCustomer({ balances: { ETH: "1" } });
  await simulator.sendRequest(
    "PATCH",
    "/v1/me",
    { baseCurrency: "GBP" },
    customer,
  );
  await renderApp(customer);
  await pressControl("Send");
  await pressControl(/Canji user/);
  await chooseRecipient();

  await pressControl("Max");

  expect(screen.getByLabelText("Amount: 0.00943218 ETH")).toBeOnTheScreen();
});
