import { api } from "@canji/api-client";
import AsyncStorage from "@react-native-async-storage/async-storage";
import { createTestServices } from "@testing/createTestServices";
import { simulator } from "@testing/simulator";

import { createStore } from "./createStore";
import { selectSentPayment } from "./paymentSlice";
import { signedIn } from "./sessionSlice";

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
    profile: { id: "first-user" },
    portfolioUpdatedAt: 1_799_398_800_000,
    recentTransactions: [],
  },
  _persist: { version: 1, rehydrated: true },
};

async function restoreStore(loadToken) {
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
  return store;
}

it("restores a version 1 cache whole", async () => {
  const { preferences, payment, walletCache } = VERSION_1_STATE;

  const state = (await restoreStore(async () => "token")).getState();

  expect(state).toMatchObject({ preferences, walletCache });
  expect(selectSentPayment(state)).toMatchObject(payment.unresolvedPayment);
});

it("keeps the phone's preferences after a 401", async () => {
  const store = await restoreStore(async () => "revoked-token");

  await store.dispatch(api.endpoints.getProfile.initiate());

  expect(store.getState()).toMatchObject({
    session: { accessToken: null },
    preferences: { appearance: "dark", areBalancesHidden: true },
  });
});

it("hides an unresolved payment from the next user", async () => {
  const store = await restoreStore(async () => null);
  const { accessToken } = await simulator.createCustomer();

  store.dispatch(signedIn(accessToken));
  await store.dispatch(api.endpoints.getProfile.initiate());

  expect(selectSentPayment(store.getState())).toBeUndefined();
  expect(store.getState().payment.sentPayments).toMatchObject([
    { userId: "first-user" },
  ]);
});
