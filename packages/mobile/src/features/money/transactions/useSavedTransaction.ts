import type { TransactionResponse } from "@canji/api-client";

import { useAppSelector } from "@/store/hooks";

/** Returns a transaction as the offline cache last saw it, with the time of that reply. */
export function useSavedTransaction(
  transactionId: string,
): (TransactionResponse & { loadedAt: number }) | undefined {
  const transaction = useAppSelector((state) =>
    state.offlineCache.transactions.find(({ id }) => id === transactionId),
  );
  // Without `latePayment`, the receipt would call a payment that went through returned.
  if (
    !transaction ||
    (transaction.latestStep === "paid_after_reversal" &&
      !transaction.latePayment)
  ) {
    return undefined;
  }
  return {
    timeline: [
      { step: transaction.latestStep, createdAt: transaction.updatedAt },
    ],
    latePayment: null,
    explorerUrl: null,
    ...transaction,
  };
}
