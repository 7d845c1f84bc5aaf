import {
  hasErrorCode,
  isOutcomeUnknown,
  paymentApi,
  toApiError,
  type ApiError,
  type PaymentCredential,
} from "@canji/api-client";

import { paymentRequestStateChanged } from "@/store/connectionSlice";
import type { AppThunk } from "@/store/createStore";
import {
  paymentAccepted,
  paymentDiscarded,
  paymentSent,
  selectSentPayment,
  type SentPayment,
} from "@/store/paymentSlice";

export type PaymentOutcome =
  | { status: "accepted"; resourceId: string }
  | { status: "rejected"; error: ApiError }
  | { status: "unknown" }
  /** While the request was in flight, a lookup showed its outcome or the session ended. */
  | { status: "superseded" };

export function isCredentialError(error: unknown): boolean {
  return hasErrorCode(error, "pin_incorrect", "pin_locked", "passkey_invalid");
}

/** True if `error` on a retry does not prove that the first request, still in transit, will fail. */
export function isInconclusiveError(error: ApiError): boolean {
  return (
    isCredentialError(error) ||
    hasErrorCode(error, "prices_stale", "provider_unavailable", "rate_limited")
  );
}

/** Persists the payment before sending it, so that a lost reply or a restart cannot repeat it. */
export function sendPayment(
  payment: SentPayment,
  credential: PaymentCredential,
): AppThunk<Promise<PaymentOutcome>> {
  return async (dispatch, getState, { flushStorage }) => {
    const isStored = () =>
      selectSentPayment(getState())?.idempotencyKey === payment.idempotencyKey;
    const isRetry = isStored();
    dispatch(paymentRequestStateChanged(true));
    dispatch(paymentSent(payment));
    await flushStorage();

    const result = await dispatch(
      paymentApi.endpoints.submitPayment.initiate(
        { ...payment, credential },
        { track: false },
      ),
    );
    dispatch(paymentRequestStateChanged(false));
    if (!isStored() || hasErrorCode(result.error, "unauthenticated")) {
      return { status: "superseded" };
    }
    if (result.data) {
      dispatch(paymentAccepted(payment));
      return { status: "accepted", resourceId: result.data.id };
    }

    const error = toApiError(result.error);
    if (isOutcomeUnknown(error)) {
      return { status: "unknown" };
    }
    if (!(isRetry && isInconclusiveError(error))) {
      dispatch(paymentDiscarded(payment));
    }
    return { status: "rejected", error };
  };
}
