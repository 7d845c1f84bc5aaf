import type { InvestmentPlanResponse } from "@canji/api-client";
import { StyleSheet } from "react-native";

import { Button } from "@/components/Button";
import { Card } from "@/components/Card";
import { VStack } from "@/components/Stack";
import { Text } from "@/components/Text";
import { useAppNavigation } from "@/hooks/useAppNavigation";
import { spacing } from "@/theme";
import { Decimal } from "@/utils/decimal";
import { formatCompactAmount, formatPercent } from "@/utils/formatAmount";

/** Leads the tab while the user has no active investment. */
export function StartInvestingCard({
  plans,
}: {
  plans: InvestmentPlanResponse[];
}) {
  const navigation = useAppNavigation();
  const [shortestPlan] = plans;
  if (!shortestPlan) {
    return null;
  }
  const highestRate = plans
    .map((plan) => plan.annualRatePct)
    .reduce((highest, rate) => (Decimal(rate).gt(highest) ? rate : highest));
  const minimum = formatCompactAmount(shortestPlan.minUsd, "USD");

  return (
    <Card background="header" hasMotif gap="lg" style={styles.card}>
      <VStack gap="sm">
        <Text variant="title" color="white">
          {`Earn up to ${formatPercent(highestRate)}\u00A0a\u00A0year`}
        </Text>
        <Text color="onHeaderMuted">
          Put dollars or Naira away, and know your payout before you start.
        </Text>
      </VStack>
      <Button
        label={`Start from ${minimum}`}
        variant="accent"
        size="small"
        onPress={() =>
          navigation.navigate("NewInvestment", { planId: shortestPlan.id })
        }
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: spacing.edge, alignItems: "flex-start" },
});
