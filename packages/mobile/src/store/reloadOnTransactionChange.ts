import { api, pagedLists, PAYMENT_TAGS } from "@canji/api-client";
import { isAnyOf, type TypedStartListening } from "@reduxjs/toolkit";

import type { RootState } from "./rootReducer";

const { getLoan, getTransaction, listTransactions } = api.endpoints;

const isTransactionReply = isAnyOf(
  getLoan.matchFulfilled,
  getTransaction.matchFulfilled,
  listTransactions.matchFulfilled,
  pagedLists.remittances.matchFulfilled,
  pagedLists.transactions.matchFulfilled,
);

/** While the socket is closed, reloads the balances as soon as any reply shows that money moved. */
export function reloadOnTransactionChange(
  startListening: TypedStartListening<RootState>,
): void {
  startListening({
    predicate: isTransactionReply,
    effect(action, listenerApi) {
      const state = listenerApi.getState();
      const { queryCacheKey } = action.meta.arg;
      const previousData =
        listenerApi.getOriginalState().api.queries[queryCacheKey]?.data;
      // RTK Query keeps the identity of unchanged data. A receipt can be news on its first load.
      const hasChanged =
        previousData === undefined
          ? getTransaction.matchFulfilled(action)
          : previousData !== state.api.queries[queryCacheKey]?.data;
      if (hasChanged && !state.connection.isSocketOpen) {
        listenerApi.dispatch(api.util.invalidateTags([...PAYMENT_TAGS]));
      }
    },
  });
}
