import { AmountInput } from "@/components/AmountInput";
import { AmountShortcuts } from "@/components/AmountShortcuts";
import { VStack } from "@/components/Stack";
import { StatusTag, type StatusTagProps } from "@/components/StatusTag";
import { Text } from "@/components/Text";
import { useIsCompactHeight } from "@/hooks/useIsCompactHeight";
import { getAssetName } from "@/utils/currencies";

import { formatDistance, formatMarketPrice, isFalling } from "./triggerPrice";
import type { PriceEntry } from "./usePriceEntry";

export function PriceField({ entry }: { entry: PriceEntry }) {
  const { assetCode, currency, condition } = entry.trigger;
  const isCompact = useIsCompactHeight();

  return (
    <VStack gap={isCompact ? "sm" : "md"}>
      <VStack align="center" gap={isCompact ? undefined : "xs"}>
        <Text variant="caption" color="textMuted" align="center">
          {`When 1 ${getAssetName(assetCode)} ${isFalling(condition) ? "falls" : "rises"} to`}
        </Text>
        <AmountInput
          label="Price"
          text={entry.text}
          code={currency}
          decimals={entry.decimals}
          hasError={entry.isMet}
          onPaste={entry.fillText}
        />
        <StatusTag {...describeEntry(entry)} />
      </VStack>
      <AmountShortcuts
        shortcuts={entry.shortcuts}
        text={entry.text}
        onChangeText={entry.fillText}
      />
    </VStack>
  );
}

function describeEntry({
  trigger,
  currentPrice,
  isMet,
  isValid,
}: PriceEntry): StatusTagProps {
  if (currentPrice === null) {
    return { label: "No price yet", tone: "warning" };
  }
  if (!isValid) {
    const price = formatMarketPrice(currentPrice, trigger.currency);
    return isMet
      ? { label: `It’s already ${price}`, tone: "danger" }
      : { label: `Now ${price}`, tone: "neutral" };
  }
  const distance = formatDistance(trigger.triggerPrice, currentPrice);
  const side = isFalling(trigger.condition) ? "below" : "above";
  return { label: `${distance} ${side} the price now`, tone: "info" };
}
