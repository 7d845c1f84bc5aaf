import type { AssetCode, QuoteResponse } from "@canji/api-client";
import { Divider } from "@ui-kitten/components";
import type { PropsWithChildren } from "react";

import { AmountText } from "@/components/AmountText";
import { AssetIcon } from "@/components/AssetIcon";
import { Card } from "@/components/Card";
import { DetailRow } from "@/components/DetailList";
import { VStack, HStack } from "@/components/Stack";
import { Text } from "@/components/Text";
import { useFeeFormatter } from "@/hooks/useFeeFormatter";
import { useIsCompactHeight } from "@/hooks/useIsCompactHeight";
import { useIsLargeText } from "@/hooks/useIsLargeText";
import { formatAmount, formatPercent, formatRate } from "@/utils/formatAmount";

// If either amount is longer, both go under their labels, where they shrink less.
const MAX_INLINE_LENGTH = 16;

type Leg = { label: string; amount: string; code: AssetCode };

/** `children` are extra `DetailRow`s. */
export function QuoteSummary({
  quote,
  children,
}: PropsWithChildren<{ quote: QuoteResponse }>) {
  const legs: Leg[] = [
    { label: "You pay", amount: quote.fromAmount, code: quote.fromAsset },
    { label: "You get", amount: quote.toAmount, code: quote.toAsset },
  ];
  const hasLongAmount = legs.some(
    ({ amount, code }) => formatAmount(amount, code).length > MAX_INLINE_LENGTH,
  );
  const isStacked = useIsLargeText() || hasLongAmount;
  // On a short phone, the extra rows would otherwise push the PIN pad under the home bar.
  const isDense = useIsCompactHeight() && children !== undefined;

  return (
    <Card gap={isDense ? "sm" : "md"}>
      <VStack gap={isStacked || isDense ? "xs" : "sm"}>
        {legs.map((leg) => (
          <QuoteLeg key={leg.label} {...leg} isStacked={isStacked} />
        ))}
      </VStack>
      <Divider />
      <VStack gap={isDense ? "xs" : "sm"}>
        {children}
        <QuoteTerms quote={quote} />
      </VStack>
    </Card>
  );
}

export function QuoteTerms({ quote }: { quote: QuoteResponse }) {
  const formatFee = useFeeFormatter();
  return (
    <>
      <DetailRow
        label="Rate"
        value={formatRate(quote.rate, quote.fromAsset, quote.toAsset)}
      />
      <DetailRow
        label={`Fee (${formatPercent(quote.feePct)})`}
        value={formatFee(quote)}
      />
    </>
  );
}

function QuoteLeg({
  label,
  amount,
  code,
  isStacked,
}: Leg & { isStacked: boolean }) {
  return (
    <HStack gap="md">
      <AssetIcon code={code} size={32} />
      {!isStacked && <Text color="textMuted">{label}</Text>}
      <VStack flex={1}>
        {isStacked && (
          <Text variant="caption" color="textMuted">
            {label}
          </Text>
        )}
        <AmountText
          amount={amount}
          code={code}
          variant="heading"
          align={isStacked ? "left" : "right"}
          isAlwaysVisible
        />
      </VStack>
    </HStack>
  );
}
