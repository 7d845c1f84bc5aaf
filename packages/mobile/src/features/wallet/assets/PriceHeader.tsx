import type { AssetCode, BaseCurrency, ChartPeriod } from "@canji/api-client";
import { StyleSheet } from "react-native";

import { AmountText } from "@/components/AmountText";
import { FittedText } from "@/components/FittedText";
import { HStack, VStack } from "@/components/Stack";
import { StatusTag } from "@/components/StatusTag";
import { Text } from "@/components/Text";
import { getAssetName } from "@/utils/currencies";
import { Decimal, divideByRate } from "@/utils/decimal";
import { formatCompactAmount, formatPercent } from "@/utils/formatAmount";

type PriceHeaderProps = {
  assetCode: AssetCode;
  baseCurrency: BaseCurrency;
  price: string | undefined;
  /** Prices the base currency in the asset: "$1 = ₦1,550". */
  isInverted: boolean;
  isStale: boolean;
  changePct: string | null | undefined;
  period: ChartPeriod;
};

export function PriceHeader(props: PriceHeaderProps) {
  const { assetCode, baseCurrency, price, isInverted, isStale } = props;

  return (
    <VStack>
      <Text variant="caption" color="textMuted">
        {isInverted ? "Exchange rate" : `${assetCode} price`}
      </Text>
      {price !== undefined &&
        (isInverted ? (
          <FittedText
            text={`${formatCompactAmount("1", baseCurrency)} = ${formatCompactAmount(divideByRate(1, price).toFixed(), assetCode)}`}
            variant="display"
            color={isStale ? "textMuted" : "text"}
          />
        ) : (
          <AmountText
            amount={price}
            code={baseCurrency}
            variant="display"
            precision="compact"
            color={isStale ? "textMuted" : "text"}
            isAlwaysVisible
          />
        ))}
      <HStack style={styles.tagRow}>
        <PriceTag {...props} />
      </HStack>
    </VStack>
  );
}

function PriceTag({
  assetCode,
  isInverted,
  isStale,
  changePct,
  period,
}: PriceHeaderProps) {
  if (isStale) {
    return <StatusTag label="Prices delayed" tone="warning" icon="clock" />;
  }
  if (!changePct) {
    return null;
  }
  // An inverted rate rises when the asset falls, so the tag names what changed.
  const subject = isInverted ? `${getAssetName(assetCode)} ` : "";
  const label = `${subject}${formatPercent(changePct, { isSigned: isInverted })} in ${period === "24h" ? "24h" : "7 days"}`;
  return Decimal(changePct).lt(0) ? (
    <StatusTag label={label} tone="danger" icon="trendingDown" />
  ) : (
    <StatusTag label={label} tone="success" icon="trendingUp" />
  );
}

const styles = StyleSheet.create({ tagRow: { minHeight: 22 } });
