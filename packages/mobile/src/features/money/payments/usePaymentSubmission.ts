import {
  getPinLockedUntil,
  type ApiError,
  type PaymentCredential,
} from "@canji/api-client";
import { randomUUID } from "expo-crypto";
import { useRef, useState } from "react";

import { useProfile } from "@/hooks/useProfile";
import { useAppDispatch } from "@/store/hooks";
import type { Payment, SentPayment } from "@/store/paymentSlice";

import { sendPayment } from "./sendPayment";
import { usePaymentNavigation } from "./usePaymentNavigation";

export function usePaymentSubmission(onError?: (error: ApiError) => void) {
  const dispatch = useAppDispatch();
  const userId = useProfile().id;
  const { openOutcome, openCheckingPayment } = usePaymentNavigation();
  const [isSubmitting, setIsSubmitting] = useState(false);
  const [failure, setFailure] = useState<{
    request: string;
    error: ApiError;
  }>();
  const isInFlightRef = useRef(false);
  const keyByRequestRef = useRef(new Map<string, string>());

  /** A `SentPayment` keeps its key. Any other request gets one, reused for each attempt at it. */
  async function submitPayment(
    payment: Payment | SentPayment,
    credential: PaymentCredential,
  ) {
    if (isInFlightRef.current) {
      return;
    }
    isInFlightRef.current = true;
    setIsSubmitting(true);
    setFailure(undefined);

    const request = serializeRequest(payment);
    const idempotencyKey = keyByRequestRef.current.get(request) ?? randomUUID();
    keyByRequestRef.current.set(request, idempotencyKey);
    const outcome = await dispatch(
      sendPayment({ userId, idempotencyKey, ...payment }, credential),
    );

    switch (outcome.status) {
      case "accepted":
        return openOutcome({
          resourceType: payment.resourceType,
          resourceId: outcome.resourceId,
        });
      case "unknown":
        return openCheckingPayment();
      case "superseded":
        return;
      case "rejected":
        isInFlightRef.current = false;
        setIsSubmitting(false);
        // A lockout is shown from the profile, which also reports its end.
        if (!getPinLockedUntil(outcome.error)) {
          setFailure({ request, error: outcome.error });
        }
        return onError?.(outcome.error);
    }
  }

  return {
    submitPayment,
    isSubmitting,
    getError: (payment: Payment) =>
      failure?.request === serializeRequest(payment)
        ? failure.error
        : undefined,
    clearError: () => setFailure(undefined),
  };
}

export function serializeRequest({ path, body }: Payment): string {
  return JSON.stringify([path, body]);
}
