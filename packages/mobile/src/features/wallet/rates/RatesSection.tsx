import type { RateResponse } from "@canji/api-client";
import { memo } from "react";
import { ScrollView, StyleSheet } from "react-native";

import { AssetIcon } from "@/components/AssetIcon";
import { Card } from "@/components/Card";
import { Section } from "@/components/Section";
import { HStack } from "@/components/Stack";
import { Text } from "@/components/Text";
import { Touchable } from "@/components/Touchable";
import { getChangeColor } from "@/features/wallet/assets/changeColor";
import { Sparkline } from "@/features/wallet/charts/Sparkline";
import { useAppNavigation } from "@/hooks/useAppNavigation";
import { spacing } from "@/theme";
import { formatCompactAmount, formatPercent } from "@/utils/formatAmount";

import { getListedPrice, getRateName, RateText } from "./RateText";

type RatesSectionProps = { rates: RateResponse[]; isCurrent: boolean };

export const RatesSection = memo(function RatesSection({
  rates,
  isCurrent,
}: RatesSectionProps) {
  const navigation = useAppNavigation();
  if (rates.length === 0) {
    return null;
  }
  return (
    <Section
      title="Rates"
      action={{
        label: "See all",
        accessibilityLabel: "See all rates",
        onPress: () => navigation.navigate("Rates"),
      }}
    >
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        style={styles.carousel}
        contentContainerStyle={styles.cards}
      >
        {rates.map((rate) => (
          <RateCard
            key={rate.assetCode}
            rate={rate}
            isStale={rate.priceStale || !isCurrent}
          />
        ))}
      </ScrollView>
    </Section>
  );
});

function RateCard({ rate, isStale }: { rate: RateResponse; isStale: boolean }) {
  const navigation = useAppNavigation();
  const { assetCode, dailyChangePct } = rate;
  const color = getChangeColor(isStale ? "0" : (dailyChangePct ?? "0"));
  const change = dailyChangePct
    ? formatPercent(dailyChangePct, { isSigned: true })
    : "";
  const caption = isStale ? "Delayed" : change;
  const price = formatCompactAmount(
    getListedPrice(rate, rate.price),
    rate.currency,
  );

  return (
    <Touchable
      aria-label={`Rate for ${getRateName(rate)}: ${price} ${caption}`}
      onPress={() => navigation.navigate("Asset", { assetCode })}
    >
      <Card aria-hidden gap="xs" style={styles.card}>
        <HStack gap="sm">
          <AssetIcon code={assetCode} size={22} />
          <Text variant="caption" color="textMuted">
            {getRateName(rate)}
          </Text>
        </HStack>
        <RateText rate={rate} unitPrice={rate.price} isStale={isStale} />
        <HStack justify="space-between" gap="sm">
          <Text variant="tag" color={color}>
            {caption}
          </Text>
          <Sparkline prices={rate.sparkline} color={color} />
        </HStack>
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  carousel: { marginHorizontal: -spacing.edge, marginTop: spacing.xs },
  cards: { gap: spacing.sm, paddingHorizontal: spacing.edge },
  card: { minWidth: 144, paddingHorizontal: 14, paddingVertical: spacing.md },
});
