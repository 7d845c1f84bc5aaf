import type { AssetCode, PositionResponse } from "@canji/api-client";
import type { ReactNode } from "react";
import { StyleSheet, type DimensionValue } from "react-native";

import { AmountText } from "@/components/AmountText";
import { HStack, VStack } from "@/components/Stack";
import { Text } from "@/components/Text";
import { useIsLargeText } from "@/hooks/useIsLargeText";
import { spacing } from "@/theme";
import { isCoin } from "@/utils/currencies";
import { truncatePrice } from "@/utils/formatAmount";

import { GainText } from "./GainText";

type PositionFiguresProps = {
  assetCode: AssetCode;
  position: PositionResponse;
};

export function PositionFigures({ assetCode, position }: PositionFiguresProps) {
  const { averageCost, unrealizedGain, realizedGain, feesPaid } = position;
  const code = position.baseCurrency;
  const lacksPrices = [unrealizedGain, realizedGain, feesPaid].includes(null);

  return (
    <>
      <HStack align="flex-start" wraps style={styles.grid}>
        <Figure label="Average price paid" width="47.5%">
          {averageCost && (
            <AmountText
              amount={truncatePrice(averageCost)}
              code={code}
              precision="compact"
            />
          )}
        </Figure>
        <Figure label="Gain on what you hold" width="52%">
          {unrealizedGain && <GainText amount={unrealizedGain} code={code} />}
        </Figure>
        <Figure label="Gain from sales" width="47.5%">
          {realizedGain && <GainText amount={realizedGain} code={code} />}
        </Figure>
        <Figure label="Fees paid" width="52%">
          {feesPaid && <AmountText amount={feesPaid} code={code} />}
        </Figure>
      </HStack>
      <Text variant="caption" color="textMuted">
        {`Fees are included. ${isCoin(assetCode) ? "Coins" : "Dollars"} you received count at their market value on arrival.`}
        {lacksPrices &&
          " We have no price for some of your past activity, so some figures are missing."}
      </Text>
    </>
  );
}

type FigureProps = {
  label: string;
  width: DimensionValue;
  children: ReactNode;
};

function Figure({ label, width, children }: FigureProps) {
  const isLargeText = useIsLargeText();
  return (
    <VStack accessible style={{ width: isLargeText ? "100%" : width }}>
      <Text variant="caption" color="textMuted">
        {label}
      </Text>
      {children ?? (
        <Text aria-label="No figure" variant="bodyStrong" color="textMuted">
          —
        </Text>
      )}
    </VStack>
  );
}

const styles = StyleSheet.create({
  grid: { rowGap: spacing.md },
});
