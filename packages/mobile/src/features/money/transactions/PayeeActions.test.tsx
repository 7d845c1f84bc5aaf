import { screen } from "@testing-library/react-native";
import { enterPin, pressControl } from "@testing/actions";
import { openWallet } from "@testing/renderApp";
import { simulator } from "@testing/simulator";

/** Pays through the API, repeats the payment from its receipt, and returns both transactions. */
async function payTwice(path: string, body: object, rowName: RegExp) {
  const { customer } = await openWallet({
    balances: { NGN: "50000", USDT: "100" },
  });
  const { type } = await simulator.sendPayment(customer, path, body);
  await simulator.advanceClock(0);
  await pressControl(rowName);
  await pressControl("Pay again");
  await pressControl(/^(Review|Confirm)/);
  await enterPin(customer.pin);
  await screen.findByText("Back to Home");
  return simulator.listTransactions(customer, type);
}

it("pays a bill again with its provider and plan", async () => {
  const bill = {
    category: "tv",
    providerCode: "gotv",
    customerRef: "7031642208",
    planCode: "gotv-max",
  };

  const [second, first] = await payTwice("/v1/bill-payments", bill, /^GOtv/);

  expect(second).toMatchObject({
    amount: first.amount,
    details: first.details,
  });
});

it("pays a customer again with the note", async () => {
  const { phone } = await simulator.createCustomer();
  const transfer = {
    recipientPhone: phone,
    assetCode: "NGN",
    amount: "1500",
    note: "Suya",
  };

  const [second, first] = await payTwice("/v1/transfers", transfer, /Suya/);

  expect(second).toMatchObject({
    amount: "1500.00",
    counterpartyId: first.counterpartyId,
    details: { note: "Suya" },
  });
});

it("pays an address again on its network", async () => {
  const details = {
    network: "bsc",
    address: "0x6e34C4cc3346b156CC1277D88e938BFd589C138F",
  };

  const sends = await payTwice(
    "/v1/sends",
    { ...details, assetCode: "USDT", amount: "30" },
    /^Sent Tether/,
  );

  expect(sends).toMatchObject([{ details }, { details }]);
});
