import type { PropsWithChildren, ReactNode } from "react";
import { StyleSheet } from "react-native";

import { DetailRow } from "@/components/DetailList";
import { Skeleton } from "@/components/Skeleton";
import { VStack, HStack } from "@/components/Stack";
import { Text } from "@/components/Text";
import { useFontScale } from "@/hooks/useFontScale";
import { useIsCompactHeight } from "@/hooks/useIsCompactHeight";
import { spacing } from "@/theme";

import { QuoteCountdown } from "./QuoteCountdown";
import { QuoteTerms } from "./QuoteSummary";
import type { LiveQuote } from "./useLiveQuote";

// With larger text, a rate beside the countdown would wrap on a 360-point screen.
const MAX_INLINE_FONT_SCALE = 1.15;

/** The rate, fee and countdown under an amount. */
export function LiveQuoteTerms({
  liveQuote: { quote, isLoading },
}: {
  liveQuote: LiveQuote;
}) {
  if (quote) {
    return (
      <TermsLayout countdown={<QuoteCountdown key={quote.id} quote={quote} />}>
        <QuoteTerms quote={quote} />
      </TermsLayout>
    );
  }
  if (isLoading) {
    return (
      <VStack accessible role="progressbar" aria-label="Getting a quote">
        <TermsLayout countdown={<Skeleton width={50} height={14} />}>
          <DetailRow
            label="Rate"
            value={<Skeleton width={160} height={14} />}
          />
          <DetailRow label="Fee" value={<Skeleton width={84} height={14} />} />
        </TermsLayout>
      </VStack>
    );
  }
  return (
    <Text variant="caption" color="textMuted" align="center">
      Enter an amount to see the rate and fee.
    </Text>
  );
}

/** At a compact height, `countdown` is beside the rows in `children` instead of under them. */
function TermsLayout({
  countdown,
  children,
}: PropsWithChildren<{ countdown: ReactNode }>) {
  const isCompact = useIsCompactHeight();
  const fontScale = useFontScale();

  return isCompact && fontScale <= MAX_INLINE_FONT_SCALE ? (
    <HStack gap="md" style={styles.terms}>
      <VStack flex={1}>{children}</VStack>
      {countdown}
    </HStack>
  ) : (
    <VStack gap={isCompact ? undefined : "sm"} style={styles.terms}>
      {children}
      <DetailRow label="Price held for" value={countdown} />
    </VStack>
  );
}

const styles = StyleSheet.create({
  terms: { paddingHorizontal: spacing.xs },
});
