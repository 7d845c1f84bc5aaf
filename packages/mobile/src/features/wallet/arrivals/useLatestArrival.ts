import { api, type TransactionSummary } from "@canji/api-client";
import { useState } from "react";

import { RECENT_TRANSACTIONS_QUERY } from "@/store/walletCacheSlice";

import { listArrivals } from "./listArrivals";

/**
 * Holds the latest credit that completed after the first load of Home's recent transactions.
 * That list has no dust. A newer credit replaces the held one, so notices never form a queue.
 */
export function useLatestArrival() {
  const { transactions } = api.endpoints.listTransactions.useQueryState(
    RECENT_TRANSACTIONS_QUERY,
    {
      selectFromResult: ({ data }) => ({ transactions: data?.items }),
    },
  );
  const [previousTransactions, setPreviousTransactions] =
    useState(transactions);
  const [arrival, setArrival] = useState<TransactionSummary>();

  if (transactions && transactions !== previousTransactions) {
    setPreviousTransactions(transactions);
    if (previousTransactions) {
      const arrivals = listArrivals(previousTransactions, transactions);
      const isReversed = transactions.some(
        ({ id, status }) => id === arrival?.id && status !== "completed",
      );
      setArrival(arrivals.at(-1) ?? (isReversed ? undefined : arrival));
    }
  }

  return { arrival, dismissArrival: () => setArrival(undefined) };
}
