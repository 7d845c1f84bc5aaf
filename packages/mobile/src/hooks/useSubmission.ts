import { toApiError, type ApiError } from "@canji/api-client";
import { useRef, useState } from "react";

/** Tracks an action of one or more requests, and ignores a call while one is in flight. */
export function useSubmission<Arguments extends unknown[]>(
  runAction: (...args: Arguments) => unknown,
) {
  const [isSubmitting, setIsSubmitting] = useState(false);
  const [error, setError] = useState<ApiError>();
  const isInFlightRef = useRef(false);

  async function submitAction(...args: Arguments) {
    if (isInFlightRef.current) {
      return;
    }
    isInFlightRef.current = true;
    setIsSubmitting(true);
    setError(undefined);
    try {
      await runAction(...args);
    } catch (rejection) {
      setError(toApiError(rejection));
    }
    isInFlightRef.current = false;
    setIsSubmitting(false);
  }

  return {
    submitAction,
    isSubmitting,
    error,
    clearError: () => setError(undefined),
  };
}
