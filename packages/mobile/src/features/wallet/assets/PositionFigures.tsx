import type { AssetCode, PositionResponse } from "@canji/api-client";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native";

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
        <Figure label="Average price paid">
          {averageCost && (
            <AmountText
              amount={truncatePrice(averageCost)}
              code={code}
              precision="compact"
            />
          )}
        </Figure>
        <Figure label="Gain on what you hold">
          {unrealizedGain && <GainText amount={unrealizedGain} code={code} />}
        </Figure>
        <Figure label="Gain from sales">
          {realizedGain && <GainText amount={realizedGain} code={code} />}
        </Figure>
        <Figure label="Fees paid">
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

function Figure({ label, children }: { label: string; children: ReactNode }) {
  return (
    <VStack accessible style={useIsLargeText() ? styles.row : styles.cell}>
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
  cell: { width: "50%" },
  row: { width: "100%" },
});
