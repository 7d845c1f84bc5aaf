import {
  hasErrorCode,
  isOutcomeUnknown,
  paymentApi,
  toApiError,
  type ApiError,
  type PaymentCredential,
} from "@canji/api-client";

import type { AppThunk } from "@/store/createStore";
import {
  paymentAccepted,
  paymentDiscarded,
  paymentSent,
  selectHasUnresolvedPayment,
  type SentPayment,
} from "@/store/paymentSlice";

export type PaymentOutcome =
  | { status: "accepted"; resourceId: string }
  | { status: "rejected"; error: ApiError }
  | { status: "unknown" }
  /** The payment left the store while the request was in flight, so its outcome is already shown. */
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
    const isRetry = selectHasUnresolvedPayment(getState());
    dispatch(paymentSent(payment));
    await flushStorage();

    const result = await dispatch(
      paymentApi.endpoints.submitPayment.initiate(
        { ...payment, credential },
        { track: false },
      ),
    );
    if (
      getState().payment.unresolvedPayment?.idempotencyKey !==
      payment.idempotencyKey
    ) {
      return { status: "superseded" };
    }
    if (result.data) {
      dispatch(paymentAccepted());
      return { status: "accepted", resourceId: result.data.id };
    }

    const error = toApiError(result.error);
    if (isOutcomeUnknown(error)) {
      return { status: "unknown" };
    }
    if (!(isRetry && isInconclusiveError(error))) {
      dispatch(paymentDiscarded());
    }
    return { status: "rejected", error };
  };
}
