import {
  api,
  hasErrorCode,
  toApiError,
  type ApiError,
  type QuoteRequest,
  type QuoteResponse,
} from "@canji/api-client";
import { useIsFocused } from "@react-navigation/native";
import { useEffect, useEffectEvent, useState } from "react";
import { useDebounce } from "use-debounce";

import { INPUT_DEBOUNCE_MS } from "@/hooks/useDebouncedInput";
import { useIsForeground } from "@/hooks/useIsForeground";
import { useIsOnline } from "@/hooks/useIsOnline";
import { useAppDispatch } from "@/store/hooks";

const EXPIRY_CHECK_INTERVAL_MS = 250;
const RETRY_DELAY_MS = 5_000;

/** `deadline` is on the phone's clock and derived from a duration, so a wrong date is harmless. */
export type TimedQuote = QuoteResponse & { deadline: number };

type QuoteResult = {
  requestKey: string;
  quote?: TimedQuote;
  error?: ApiError;
  renewalTime: number;
};

export type LiveQuote = {
  /** Defined only while it is unexpired and matches the current request. */
  quote: TimedQuote | undefined;
  error: ApiError | undefined;
  isLoading: boolean;
  renewQuote: () => void;
};

/** Keeps a quote for `request`: debounced, renewed on expiry, and retried after an outage. */
export function useLiveQuote(request: QuoteRequest | null): LiveQuote {
  const dispatch = useAppDispatch();
  const isScreenFocused = useIsFocused();
  const isForeground = useIsForeground();
  const isOnline = useIsOnline();
  const [latestResult, setLatestResult] = useState<QuoteResult>();
  const requestKey = JSON.stringify(request);
  // Max or a paste is quoted at once. A single digit is only the start of an amount.
  const isSingleDigit =
    (request?.fromAmount ?? request?.toAmount)?.length === 1;
  const [debouncedKey] = useDebounce(requestKey, INPUT_DEBOUNCE_MS, {
    leading: !isSingleDigit,
  });
  const result =
    latestResult?.requestKey === requestKey ? latestResult : undefined;
  const isLoading =
    request !== null &&
    result === undefined &&
    isOnline &&
    isScreenFocused &&
    isForeground;

  const fetchResult = useEffectEvent(
    async (): Promise<QuoteResult | undefined> => {
      if (!request) {
        return undefined;
      }
      const requestTime = Date.now();
      const { data, error } = await dispatch(
        api.endpoints.createQuote.initiate(
          { quoteRequest: request },
          { track: false },
        ),
      );
      if (data) {
        // The quote's lifetime started at some time after `requestTime`, however slow the reply.
        const deadline = requestTime + data.expiresInSeconds * 1000;
        return {
          requestKey,
          quote: { ...data, deadline },
          renewalTime: deadline,
        };
      }
      const isTemporary = hasErrorCode(
        error,
        "prices_stale",
        "unreachable",
        "server_error",
      );
      return {
        requestKey,
        error: toApiError(error),
        renewalTime: isTemporary ? Date.now() + RETRY_DELAY_MS : Infinity,
      };
    },
  );

  useEffect(() => {
    if (!isLoading || debouncedKey !== requestKey) {
      return;
    }
    let isCurrent = true;
    void fetchResult().then(
      (nextResult) => isCurrent && setLatestResult(nextResult),
    );
    return () => {
      isCurrent = false;
    };
  }, [isLoading, debouncedKey, requestKey]);

  // Compares the time instead of setting one timeout, because timers pause in the background.
  useEffect(() => {
    if (latestResult) {
      const timer = setInterval(
        () =>
          Date.now() >= latestResult.renewalTime && setLatestResult(undefined),
        EXPIRY_CHECK_INTERVAL_MS,
      );
      return () => clearInterval(timer);
    }
  }, [latestResult]);

  return {
    quote: result?.quote,
    error: result?.error,
    isLoading,
    renewQuote: () => setLatestResult(undefined),
  };
}
