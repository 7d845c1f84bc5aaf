import { fireEvent, screen } from "@testing-library/react-native";
import {
  enterPin,
  fillField,
  pressControl,
  typeAmount,
} from "@testing/actions";
import { createTestServices } from "@testing/createTestServices";
import { openWalletWithAccount } from "@testing/naira";
import { openWallet, renderApp } from "@testing/renderApp";
import { simulator } from "@testing/simulator";

const BITCOIN_DIP = {
  assetCode: "BTC",
  condition: "at_or_below",
  triggerPrice: "141949000",
  currency: "NGN",
};

function getOverview(customer) {
  return simulator.sendRequest("GET", "/v1/instructions", undefined, customer);
}

async function createCustomerWithInstructions() {
  const customer = await simulator.createCustomer({
    balances: { NGN: "90000" },
  });
  await simulator.sendPayment(customer, "/v1/orders", {
    ...BITCOIN_DIP,
    type: "buy",
    fromAmount: "76543",
  });
  await simulator.sendPayment(customer, "/v1/schedules", {
    payment: { kind: "buy", assetCode: "ETH", amountNgn: "21098" },
    frequency: "weekly",
    startDate: (await getOverview(customer)).rules.earliestRunDate,
  });
  return customer;
}

it("pauses a repeat without the PIN, and edits it with the PIN", async () => {
  const customer = await createCustomerWithInstructions();
  await renderApp(customer);

  await pressControl(/^Buy Ethereum/);
  await pressControl("Pause");
  await screen.findByText("Resume");
  await pressControl("Edit");
  await fillField("Amount in NGN", "₦5,000");
  await pressControl("Review repeat");
  await enterPin(customer.pin);
  await screen.findByText("Your repeat is saved");

  expect((await getOverview(customer)).schedules).toMatchObject([
    {
      status: "paused",
      frequency: "weekly",
      payment: { amountNgn: "5000.00" },
    },
  ]);
});

it("stops one instruction and approves the rest after a PIN change", async () => {
  const customer = await createCustomerWithInstructions();
  await simulator.sendRequest(
    "PUT",
    "/v1/pin",
    { pin: customer.pin, newPin: "7391" },
    customer,
  );
  await renderApp(customer);

  await pressControl("Review");
  await pressControl("Cancel order: Buy Bitcoin");
  await pressControl("Cancel order");
  await pressControl("Approve it");
  await enterPin("7391");
  await screen.findByText("You’re all set");

  expect(await getOverview(customer)).toMatchObject({
    orders: [],
    schedules: [{ blockReason: null }],
  });
});

it("hides amounts, trigger prices and the shortfall with the balances", async () => {
  await renderApp(await createCustomerWithInstructions());

  await pressControl("Hide balances");
  await pressControl("See all that is coming up");
  await screen.findByText(/to cover everything that is due/);

  expect(
    screen.queryByText(/76,543|21,098|141,949|7,641/, {
      includeHiddenElements: true,
    }),
  ).toBeNull();
});

it("shows an unknown kind and status without controls", async () => {
  const { httpClient } = createTestServices();
  httpClient.interceptors.response.use((response) => {
    const text = JSON.stringify(response.data)
      .replaceAll('"kind":"order"', '"kind":"trailing_stop"')
      .replaceAll('"status":"open"', '"status":"partly_filled"');
    return { ...response, data: JSON.parse(text) };
  });
  await renderApp(await createCustomerWithInstructions(), { httpClient });

  await pressControl(/^Instruction/);

  expect(await screen.findByText("Set up")).toBeOnTheScreen();
  expect(
    screen.getByRole("heading", { name: "Trailing stop" }),
  ).toBeOnTheScreen();
  expect(screen.getByText("Partly filled")).toBeOnTheScreen();
  expect(screen.queryByText("Edit")).toBeNull();
});

it("opens a ready trade from a price alert's notification", async () => {
  const customer = await simulator.createCustomer();
  await simulator.sendPayment(customer, "/v1/price-alerts", {
    ...BITCOIN_DIP,
    assetCode: "LTC",
    triggerPrice: "160000",
  });
  for (const value of ["100", "104"]) {
    await simulator.sendRequest("PUT", "/dev/prices/LTC", { value });
    await simulator.advanceClock(60);
  }
  await renderApp(customer);

  await pressControl(/^Notifications/);
  await pressControl(/Litecoin fell to ₦160,000/);

  expect(
    await screen.findByLabelText("You get in Litecoin. Change asset"),
  ).toBeOnTheScreen();
});

it("refuses a repeat over the whole daily limit before the PIN", async () => {
  await openWalletWithAccount({ balances: { NGN: "5000" } });

  await pressControl("Withdraw");
  await typeAmount("50001");
  await pressControl("When: Now");
  await pressControl("Repeat monthly");

  expect(
    await screen.findByText("That’s over your daily limit of ₦50,000."),
  ).toBeOnTheScreen();
  expect(screen.queryByText("Enter your PIN")).toBeNull();
});

it("opens a saved repeat without asking to discard its form", async () => {
  const { customer } = await openWallet({ balances: { NGN: "5000" } });
  fireEvent.press(await screen.findByText("Pay bills"));
  await pressControl(/^Airtime/);
  await fillField("Phone number", "08031234567");
  await pressControl("₦500", "radio");

  await pressControl("When: Now");
  await pressControl("Repeat monthly");
  await enterPin(customer.pin);

  expect(await screen.findByText("Your repeat is saved")).toBeOnTheScreen();
});

it("saves a recent payee's account in one tap to repeat a withdrawal", async () => {
  const customer = await simulator.createCustomer({
    balances: { NGN: "5000" },
  });
  await simulator.sendPayment(customer, "/v1/withdrawals", {
    bankAccount: {
      bankCode: "058",
      accountNumber: "0198764321",
      accountName: "Ngozi Okafor",
    },
    amount: "1000",
  });
  await renderApp(customer);
  await pressControl("Send");
  await pressControl(/^Ngozi Okafor/);
  await typeAmount("2000");
  await fillField("Narration", "Upkeep");
  await pressControl("When: Now");
  await pressControl("Repeat monthly");

  await pressControl("Save this account");
  await pressControl("Review repeat");
  await enterPin(customer.pin);

  expect(await screen.findByText("Your repeat is saved")).toBeOnTheScreen();
});

it("cashes out to an account that is added from the form", async () => {
  await openWalletWithAccount({ balances: { NGN: "5000" } });
  await pressControl("Receive");
  await pressControl("Coins", "tab");
  await pressControl(/^Cash out automatically/, "switch");
  await pressControl(/^Pay to/);

  await pressControl("Add another account");
  await fillField("Account number", "0198764321");
  await pressControl(/^Bank:/);
  await pressControl(/^Zenith/);
  await pressControl("Save account");

  expect(
    await screen.findByLabelText("Pay to: Zenith Bank ··4321"),
  ).toBeOnTheScreen();
});

it("says that a deposit below the lowest rate is not cashed out", async () => {
  await openWalletWithAccount({ balances: { NGN: "5000" } });
  await pressControl("Receive");
  await pressControl("Coins", "tab");
  await pressControl(/^Cash out automatically/, "switch");

  await fillField("Lowest Naira rate for 1 BTC (optional)", "145000000");

  expect(await screen.findByText(/^If it’s below your rate/)).toBeOnTheScreen();
});
