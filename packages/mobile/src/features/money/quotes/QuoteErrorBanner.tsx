import { hasErrorCode } from "@canji/api-client";

import { Banner } from "@/components/Banner";
import { Decimal } from "@/utils/decimal";
import { describeError } from "@/utils/describeError";

import type { LiveQuote } from "./useLiveQuote";

/** The two sides of the largest trade that Canji's inventory allows now. */
type AvailableTrade = { fromAmount: string; toAmount: string };

type QuoteErrorBannerProps = {
  liveQuote: LiveQuote;
  onUseAvailable?: (trade: AvailableTrade) => void;
  /** A trade that receives less is not offered. */
  minimumToAmount?: string;
};

/** Says why there is no quote, or renders nothing if the request has not failed. */
export function QuoteErrorBanner({
  liveQuote: { error, renewQuote },
  onUseAvailable,
  minimumToAmount = "0",
}: QuoteErrorBannerProps) {
  if (!error) {
    return null;
  }
  const fromAmount = error.details.maxFromAmount;
  const toAmount = error.details.limit ?? "0";

  function getAction() {
    if (
      onUseAvailable &&
      fromAmount &&
      Decimal(toAmount).gte(minimumToAmount)
    ) {
      return {
        label: "Use this amount",
        onPress: () => onUseAvailable({ fromAmount, toAmount }),
      };
    }
    const canRetry = hasErrorCode(
      error,
      "liquidity_unavailable",
      "rate_limited",
      "server_error",
      "unreachable",
    );
    return canRetry ? { label: "Try again", onPress: renewQuote } : undefined;
  }

  const isWarning = hasErrorCode(
    error,
    "liquidity_unavailable",
    "prices_stale",
  );
  return (
    <Banner
      tone={isWarning ? "warning" : "danger"}
      message={describeError(error)}
      action={getAction()}
    />
  );
}
