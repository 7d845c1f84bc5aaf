import { hasErrorCode } from "@canji/api-client";

import { Banner } from "@/components/Banner";
import { describeError } from "@/utils/describeError";

import type { LiveQuote } from "./useLiveQuote";

/** Says why there is no quote, or renders nothing if the request has not failed. */
export function QuoteErrorBanner({
  liveQuote: { error, renewQuote },
}: {
  liveQuote: LiveQuote;
}) {
  if (!error) {
    return null;
  }
  const canRetry = hasErrorCode(
    error,
    "rate_limited",
    "server_error",
    "unreachable",
  );
  return (
    <Banner
      tone={hasErrorCode(error, "prices_stale") ? "warning" : "danger"}
      message={describeError(error)}
      action={
        canRetry ? { label: "Try again", onPress: renewQuote } : undefined
      }
    />
  );
}
