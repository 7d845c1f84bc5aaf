import type {
  AssetCode,
  BaseCurrency,
  ChartPeriod,
  PriceHistoryResponse,
} from "@canji/api-client";
import { StyleSheet } from "react-native";

import { AmountText } from "@/components/AmountText";
import { FittedText } from "@/components/FittedText";
import { HStack, VStack } from "@/components/Stack";
import { StatusTag } from "@/components/StatusTag";
import { Text } from "@/components/Text";
import { describeTimeSpan } from "@/features/wallet/charts/periods";
import { getAssetName } from "@/utils/currencies";
import { Decimal, divideByRate } from "@/utils/decimal";
import {
  formatAmount,
  formatCompactAmount,
  formatPercent,
  truncatePrice,
} from "@/utils/formatAmount";

import { getChangeColor } from "./changeColor";

type PriceHeaderProps = {
  assetCode: AssetCode;
  baseCurrency: BaseCurrency;
  price: string | undefined;
  /** Prices the base currency in the asset: "$1 = ₦1,550". */
  isInverted: boolean;
  isStale: boolean;
  history: PriceHistoryResponse | undefined;
  period: ChartPeriod;
};

export function PriceHeader(props: PriceHeaderProps) {
  const { assetCode, baseCurrency, price, isInverted, isStale } = props;

  return (
    <VStack>
      {price !== undefined &&
        (isInverted ? (
          <FittedText
            text={`${formatCompactAmount("1", baseCurrency)} = ${formatCompactAmount(divideByRate(1, price).toFixed(), assetCode)}`}
            variant="display"
            color={isStale ? "textMuted" : "text"}
          />
        ) : (
          <AmountText
            amount={truncatePrice(price)}
            code={baseCurrency}
            variant="display"
            precision="compact"
            color={isStale ? "textMuted" : "text"}
            isAlwaysVisible
          />
        ))}
      <HStack style={styles.changeRow}>
        {isStale ? (
          <StatusTag label="Prices delayed" tone="warning" icon="clock" />
        ) : (
          <PriceChange {...props} />
        )}
      </HStack>
    </VStack>
  );
}

function PriceChange({
  assetCode,
  isInverted,
  history,
  period,
}: PriceHeaderProps) {
  const [first, last] = [history?.points[0], history?.points.at(-1)];
  if (!history?.changePct || !first || !last) {
    return null;
  }
  const { baseCurrency, changePct } = history;
  const change = truncatePrice(
    Decimal(last.price).minus(first.price).toFixed(),
  );
  // An inverted rate rises when the asset falls, so the text names what changed.
  const changeText = isInverted
    ? `${getAssetName(assetCode)} ${formatPercent(changePct, { isSigned: true })}`
    : `${formatAmount(change, baseCurrency, { precision: "compact", isSigned: true })} (${formatPercent(Decimal(changePct).abs().toFixed())})`;

  return (
    <Text variant="caption" color="textMuted" style={styles.change}>
      <Text variant="labelStrong" color={getChangeColor(changePct)}>
        {changeText}
      </Text>
      {` ${describeTimeSpan(period, first.time, last.time)}`}
    </Text>
  );
}

const styles = StyleSheet.create({
  changeRow: { minHeight: 22 },
  change: { flexShrink: 1 },
});
