import { fireEvent, screen } from "@testing-library/react-native";
import { fillField, pressControl } from "@testing/actions";
import { openWallet } from "@testing/renderApp";
import { simulator } from "@testing/simulator";

async function openTransferForm(balances) {
  await openWallet({ balances });
  await pressControl("Send");
  await pressControl(/Canji user/);
}

it("discards the recipient as soon as the number is edited", async () => {
  const recipient = await simulator.createCustomer({
    kycTier: 1,
    legalName: "Chidi Nwosu",
  });
  await openTransferForm({ NGN: "5000" });
  const phoneField = await screen.findByLabelText("Their phone number");
  fireEvent.changeText(phoneField, recipient.phone);
  await pressControl("Max");
  await screen.findByText("Chidi N.");

  fireEvent.changeText(phoneField, "0812 123 4567");

  expect(screen.queryByText("Chidi N.")).toBeNull();
  expect(screen.getByRole("button", { name: "Review payment" })).toBeDisabled();
});

it("enters the remaining daily limit with Max when the balance is higher", async () => {
  await openTransferForm({ NGN: "80000" });
  await screen.findByText("Daily limit left");

  await pressControl("Max");

  expect(screen.getByLabelText("Amount in NGN")).toHaveDisplayValue("50,000");
});

it("shows the daily limit for a coin amount that is worth more", async () => {
  await openTransferForm({ ETH: "1" });
  await pressControl(/^From Naira/);
  await pressControl(/^Ethereum/, "radio");

  await fillField("Amount in ETH", "0.01");

  expect(await screen.findByText(/over your daily limit/)).toBeOnTheScreen();
});
