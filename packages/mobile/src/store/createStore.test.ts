import AsyncStorage from "@react-native-async-storage/async-storage";
import { createTestServices } from "@testing/createTestServices";

import { createStore } from "./createStore";

const VERSION_1_STATE = {
  preferences: {
    appearance: "dark",
    areBalancesHidden: true,
    areBiometricsEnabled: false,
  },
  payment: {
    unresolvedPayment: {
      idempotencyKey: "7f1f4f0e-6d0b-4d53-9d8a-0c7d7f3c2a11",
      path: "/v1/withdrawals",
      body: {
        bankAccountId: "01944500-0000-7000-8000-000000000001",
        amount: "45000",
      },
      resourceType: "transaction",
      description: "₦45,000.00 to Adaeze Okafor",
    },
  },
  walletCache: {
    portfolioUpdatedAt: 1_799_398_800_000,
    recentTransactions: [],
  },
  _persist: { version: 1, rehydrated: true },
};

async function restoreState(loadToken) {
  const slices = Object.entries(VERSION_1_STATE).map(([name, slice]) => [
    name,
    JSON.stringify(slice),
  ]);
  await AsyncStorage.setItem(
    "persist:canji",
    JSON.stringify(Object.fromEntries(slices)),
  );
  const services = createTestServices();
  const { store, restoration } = createStore({
    ...services,
    tokenStorage: { ...services.tokenStorage, loadToken },
  });
  await restoration;
  return store.getState();
}

it("restores a version 1 cache whole", async () => {
  expect(await restoreState(async () => "token")).toMatchObject(
    VERSION_1_STATE,
  );
});

it("discards the cache when the access token is unreadable", async () => {
  const state = await restoreState(() =>
    Promise.reject(new Error("keychain failure")),
  );

  expect(state.walletCache).toEqual({});
});
