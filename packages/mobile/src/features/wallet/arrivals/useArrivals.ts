import { api, type TransactionSummary } from "@canji/api-client";
import { useState } from "react";

import { RECENT_TRANSACTIONS_QUERY } from "@/store/walletCacheSlice";

import { listArrivals } from "./listArrivals";

/**
 * Queues the money that arrives after the first load of Home's recent transactions.
 * That list has no dust, so dust is never queued.
 */
export function useArrivals() {
  const { transactions } = api.endpoints.listTransactions.useQueryState(
    RECENT_TRANSACTIONS_QUERY,
    {
      selectFromResult: ({ data }) => ({ transactions: data?.items }),
    },
  );
  const [previousTransactions, setPreviousTransactions] =
    useState(transactions);
  const [queue, setQueue] = useState<TransactionSummary[]>([]);

  if (transactions && transactions !== previousTransactions) {
    setPreviousTransactions(transactions);
    if (previousTransactions) {
      setQueue([...queue, ...listArrivals(previousTransactions, transactions)]);
    }
  }

  return {
    arrival: queue[0],
    dismissArrival: () => setQueue((arrivals) => arrivals.slice(1)),
  };
}
