import type { AssetGainResponse, PerformanceResponse } from "@canji/api-client";
import Big from "big.js";
import { StyleSheet, View } from "react-native";

import { AssetIcon } from "@/components/AssetIcon";
import { ListRow } from "@/components/ListRow";
import { HStack, VStack } from "@/components/Stack";
import { Text } from "@/components/Text";
import { GainText } from "@/features/wallet/assets/GainText";
import { useAppNavigation } from "@/hooks/useAppNavigation";
import { useAreBalancesHidden } from "@/hooks/useAreBalancesHidden";
import { currencyColors, radii, useColors } from "@/theme";
import { getAssetName } from "@/utils/currencies";
import { Decimal, isPositive } from "@/utils/decimal";

const BAR_HEIGHT = 10;

/** Each asset's share of the wallet and of its gain. */
export function AssetGains({
  performance,
}: {
  performance: PerformanceResponse;
}) {
  const navigation = useAppNavigation();
  const areBalancesHidden = useAreBalancesHidden();
  const { assets, baseCurrency, endValue } = performance;

  if (assets.length === 0) {
    return null;
  }
  return (
    <VStack gap="sm">
      {!areBalancesHidden && isPositive(endValue) && (
        <ShareBar assets={assets} />
      )}
      <VStack>
        {assets.map(({ assetCode, value, gain }) => (
          <ListRow
            key={assetCode}
            leading={<AssetIcon code={assetCode} />}
            title={getAssetName(assetCode)}
            subtitle={
              areBalancesHidden ? assetCode : describeShare(value, endValue)
            }
            trailing={
              // A zero amount beside the share would read as an empty balance.
              Decimal(gain).eq(0) && !areBalancesHidden ? (
                <Text variant="caption" color="textMuted">
                  No gain or loss
                </Text>
              ) : (
                <GainText amount={gain} code={baseCurrency} />
              )
            }
            onPress={() => navigation.navigate("Asset", { assetCode })}
          />
        ))}
      </VStack>
      <Text variant="caption" color="textMuted">
        Money in and out counts at its value when it moved, so it’s never a gain
        or a loss. That includes investments and loans, with their interest.
      </Text>
    </VStack>
  );
}

function ShareBar({ assets }: { assets: AssetGainResponse[] }) {
  const colors = useColors();
  return (
    <HStack aria-hidden style={styles.bar}>
      {assets
        .filter(({ value }) => isPositive(value))
        .map(({ assetCode, value }) => (
          <View
            key={assetCode}
            style={[
              styles.segment,
              {
                // In minor units, because factors that sum to less than 1 do not fill the row.
                flexGrow: Number(value) * 100,
                backgroundColor: currencyColors[assetCode] ?? colors.textMuted,
              },
            ]}
          />
        ))}
    </HStack>
  );
}

function describeShare(value: string, totalValue: string): string {
  if (!isPositive(value)) {
    return "None left";
  }
  const sharePct = Decimal(value)
    .times(100)
    .div(totalValue)
    .round(0, Big.roundHalfUp);
  return `${sharePct.eq(0) ? "<1" : sharePct.toFixed()}% of your wallet`;
}

const styles = StyleSheet.create({
  bar: { gap: 3 },
  segment: {
    height: BAR_HEIGHT,
    minWidth: BAR_HEIGHT,
    borderRadius: radii.pill,
  },
});
