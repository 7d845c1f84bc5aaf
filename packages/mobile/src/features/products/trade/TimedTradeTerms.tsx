import { StyleSheet } from "react-native";

import { DetailRow } from "@/components/DetailList";
import { VStack } from "@/components/Stack";
import { formatPrice } from "@/features/products/automation/triggerPrice";
import { useFeeFormatter } from "@/hooks/useFeeFormatter";
import { useIsCompactHeight } from "@/hooks/useIsCompactHeight";
import { spacing } from "@/theme";
import { formatPercent, formatRate } from "@/utils/formatAmount";
import type { TradeFee } from "@/utils/formatFee";

import type { Trade } from "./useTrade";

/** The price and fee under an order or a repeat. No price is held, so there is no countdown. */
export function TimedTradeTerms({ trade }: { trade: Trade }) {
  const formatFee = useFeeFormatter();
  const isCompact = useIsCompactHeight();
  const terms = findTerms(trade);

  return terms ? (
    <VStack gap={isCompact ? undefined : "sm"} style={styles.terms}>
      <DetailRow label="Price now" value={terms.price} />
      <DetailRow
        label={`Fee (${formatPercent(terms.fee.feePct)})`}
        value={formatFee(terms.fee)}
      />
    </VStack>
  ) : null;
}

function findTerms({
  timing,
  form,
  amounts,
  orderQuery: { preview },
  liveQuote: { quote },
}: Trade): { price: string; fee: TradeFee } | undefined {
  if (timing?.kind === "order" && preview) {
    const { assetCode, currency } = timing.trigger;
    return {
      price: `1 ${assetCode} = ${formatPrice(preview.currentPrice, currency)}`,
      fee: {
        ...preview,
        fromAsset: form.assets.from,
        toAsset: form.assets.to,
        fromAmount: amounts.from,
      },
    };
  }
  return (
    quote && {
      price: formatRate(quote.rate, quote.fromAsset, quote.toAsset),
      fee: quote,
    }
  );
}

const styles = StyleSheet.create({ terms: { paddingHorizontal: spacing.xs } });
