import { api, useGetTransactionQuery } from "@canji/api-client";

import { useFallbackPolling } from "@/hooks/useFallbackPolling";

const PENDING_POLL_INTERVAL_MS = 3_000;

/** Loads a transaction and keeps it current while it is pending. */
export function useTransaction(transactionId: string) {
  const isPending =
    api.endpoints.getTransaction.useQueryState({ transactionId }).data
      ?.status === "pending";
  return useGetTransactionQuery(
    { transactionId },
    useFallbackPolling(isPending ? PENDING_POLL_INTERVAL_MS : 0),
  );
}
