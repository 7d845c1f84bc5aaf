import AsyncStorage from "@react-native-async-storage/async-storage";
import { screen } from "@testing-library/react-native";
import { renderOfflineApp } from "@testing/renderApp";
import { simulator } from "@testing/simulator";

// The replies that release 1.1.0 cached have none of these fields.
const NEWER_FIELDS = [
  "acceptedTermsVersion",
  "contactsLockedUntil",
  "counterpartyId",
  "isDelayed",
  "isFrozen",
  "narration",
  "nickname",
  "pinResetRequired",
  "saleTerms",
  "senderAccountNumber",
];

async function storeVersion1Cache(customer) {
  const loadReply = (path) =>
    simulator.sendRequest("GET", path, undefined, customer);
  const walletCache = {
    profile: await loadReply("/v1/me"),
    portfolio: await loadReply("/v1/portfolio"),
    portfolioUpdatedAt: Date.now(),
    recentTransactions: (await loadReply("/v1/transactions")).items,
  };
  await AsyncStorage.setItem(
    "persist:canji",
    JSON.stringify({
      payment: JSON.stringify({ unresolvedPayment: null }),
      walletCache: JSON.stringify(walletCache, (key, value) =>
        NEWER_FIELDS.includes(key) ? undefined : value,
      ),
      _persist: JSON.stringify({ version: 1, rehydrated: true }),
    }),
  );
}

it("draws Home offline from a cache that release 1.1.0 stored", async () => {
  const customer = await simulator.createCustomer({
    balances: { NGN: "9000", BTC: "0.01" },
  });
  const recipient = await simulator.createCustomer();
  await simulator.sendPayment(customer, "/v1/transfers", {
    recipientPhone: recipient.phone,
    assetCode: "NGN",
    amount: "700",
  });
  await simulator.sendPayment(customer, "/v1/withdrawals", {
    bankAccount: {
      bankCode: "058",
      accountNumber: "0123456789",
      accountName: "Adaeze Okafor",
    },
    amount: "2000",
  });
  await simulator.sendPayment(customer, "/v1/bill-payments", {
    category: "airtime",
    providerCode: "mtn",
    customerRef: "+2348031234567",
    amountNgn: "100",
  });
  await storeVersion1Cache(customer);

  await renderOfflineApp(customer);

  await screen.findByText("Your assets");
  for (const text of [
    "MTN airtime",
    "To Adaeze Okafor",
    "−₦700.00",
    "From Adaeze Okafor",
    "Received Bitcoin",
  ]) {
    expect(screen.getByText(text)).toBeOnTheScreen();
  }
  expect(screen.queryByText(/undefined/)).toBeNull();
});
