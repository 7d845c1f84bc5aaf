import {
  hasErrorCode,
  useGetPaymentQuery,
  useGetQuoteQuery,
} from "@canji/api-client";
import { skipToken } from "@reduxjs/toolkit/query";

import { useIsOnline } from "@/hooks/useIsOnline";
import { getQuoteId, type SentPayment } from "@/store/paymentSlice";

const LOOKUP_INTERVAL_MS = 3_000;

/** Polls for `payment` and its quote. `paymentSlice` records what the replies prove. */
export function usePaymentLookup(payment: SentPayment | undefined) {
  const polling = {
    pollingInterval: useIsOnline() ? LOOKUP_INTERVAL_MS : 0,
    skipPollingIfUnfocused: true,
  };
  const quoteId = payment && getQuoteId(payment);

  // `selectFromResult` keeps each poll from rendering the caller.
  useGetQuoteQuery(quoteId ? { quoteId } : skipToken, {
    ...polling,
    selectFromResult: () => ({}),
  });
  const { isNotFound } = useGetPaymentQuery(
    payment ? { idempotencyKey: payment.idempotencyKey } : skipToken,
    {
      ...polling,
      selectFromResult: ({ error }) => ({
        isNotFound: hasErrorCode(error, "not_found"),
      }),
    },
  );
  return { isNotFound };
}
