import {
  useCreatePaymentRequestMutation,
  type PaymentRequestTerms,
} from "@canji/api-client";
import { randomUUID } from "expo-crypto";
import { useEffect, useRef } from "react";

import { useAppNavigation } from "@/hooks/useAppNavigation";

/** Creates a request with `terms`, then replaces the form with that request's screen. */
export function useCreateRequest(terms: PaymentRequestTerms) {
  const navigation = useAppNavigation();
  const [sendRequest, { data, error, isLoading, originalArgs }] =
    useCreatePaymentRequestMutation();
  const keyByTermsRef = useRef(new Map<string, string>());
  const serializedTerms = JSON.stringify(terms);
  const requestId = data?.id;

  useEffect(() => {
    if (requestId) {
      navigation.replace("PaymentRequest", { requestId });
    }
  }, [navigation, requestId]);

  /** A retry of the same terms reuses their key, so a lost reply does not ask the payer twice. */
  function createRequest() {
    const key = keyByTermsRef.current.get(serializedTerms) ?? randomUUID();
    keyByTermsRef.current.set(serializedTerms, key);
    void sendRequest({ paymentRequestTerms: terms, "Idempotency-Key": key });
  }

  const hasSameTerms =
    JSON.stringify(originalArgs?.paymentRequestTerms) === serializedTerms;
  return {
    createRequest,
    isLoading,
    isCreated: requestId !== undefined,
    error: hasSameTerms ? error : undefined,
  };
}
