import { hasErrorCode } from "@canji/api-client";
import { StyleSheet } from "react-native";

import { Banner } from "@/components/Banner";
import { DetailRow } from "@/components/DetailList";
import { Skeleton } from "@/components/Skeleton";
import { Column } from "@/components/Stack";
import { Text } from "@/components/Text";
import { useIsCompactHeight } from "@/hooks/useIsCompactHeight";
import { spacing } from "@/theme";
import { describeError } from "@/utils/describeError";

import { QuoteCountdown } from "./QuoteCountdown";
import { QuoteTerms } from "./QuoteSummary";
import type { LiveQuote } from "./useLiveQuote";

/** The rate, fee and countdown under an amount, or why there is no quote. */
export function LiveQuoteTerms({
  liveQuote: { quote, error, isLoading },
}: {
  liveQuote: LiveQuote;
}) {
  const gap = useIsCompactHeight() ? undefined : "sm";

  if (error) {
    return (
      <Banner
        tone={hasErrorCode(error, "prices_stale") ? "warning" : "danger"}
        message={describeError(error)}
      />
    );
  }
  if (quote) {
    return (
      <Column gap={gap} style={styles.terms}>
        <QuoteTerms quote={quote} />
        <DetailRow
          label="Price held for"
          value={<QuoteCountdown key={quote.id} quote={quote} />}
        />
      </Column>
    );
  }
  if (isLoading) {
    return (
      <Column
        accessible
        role="progressbar"
        aria-label="Getting a quote"
        gap={gap}
        style={styles.terms}
      >
        <DetailRow label="Rate" value={<Skeleton width={170} height={14} />} />
        <DetailRow label="Fee" value={<Skeleton width={84} height={14} />} />
        <DetailRow
          label="Price held for"
          value={<Skeleton width={48} height={14} />}
        />
      </Column>
    );
  }
  return (
    <Text variant="caption" color="textMuted" align="center">
      Enter an amount to see the rate and fee.
    </Text>
  );
}

const styles = StyleSheet.create({
  terms: { paddingHorizontal: spacing.xs },
});
