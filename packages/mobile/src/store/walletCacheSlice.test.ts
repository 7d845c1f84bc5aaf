import { api } from "@canji/api-client";
import { createTestServices } from "@testing/createTestServices";
import { simulator } from "@testing/simulator";

import { createStore } from "./createStore";
import { signedIn } from "./sessionSlice";
import { RECENT_TRANSACTIONS_QUERY } from "./walletCacheSlice";

it("keeps the recent transactions' identity when a reload changes nothing", async () => {
  const customer = await simulator.createCustomer({ balances: { NGN: "500" } });
  const { store, restoration } = createStore(createTestServices());
  await restoration;
  store.dispatch(signedIn(customer.accessToken));
  async function reloadTransactions() {
    await store.dispatch(
      api.endpoints.listTransactions.initiate(RECENT_TRANSACTIONS_QUERY, {
        forceRefetch: true,
      }),
    );
    return store.getState().walletCache.recentTransactions;
  }
  const transactions = await reloadTransactions();

  expect(transactions).toHaveLength(1);
  expect(await reloadTransactions()).toBe(transactions);
});
