import type { InvestmentResponse } from "@canji/api-client";
import { StyleSheet } from "react-native";

import { AmountText } from "@/components/AmountText";
import { Card } from "@/components/Card";
import { HStack } from "@/components/Stack";
import { StatusTag } from "@/components/StatusTag";
import { Text } from "@/components/Text";
import { Touchable } from "@/components/Touchable";
import { useAppNavigation } from "@/hooks/useAppNavigation";
import { spacing } from "@/theme";
import { formatPercent } from "@/utils/formatAmount";
import { formatDate } from "@/utils/formatDate";
import { joinParts } from "@/utils/formatText";

import { TermProgress } from "./TermProgress";

export function InvestmentCard({
  investment,
}: {
  investment: InvestmentResponse;
}) {
  const navigation = useAppNavigation();
  const { id, planName, annualRatePct, startAt, closedAt } = investment;

  return (
    <Touchable
      onPress={() => navigation.navigate("Investment", { investmentId: id })}
      style={styles.item}
    >
      <Card isOutlined gap="md">
        <HStack justify="space-between" gap="xs" wraps>
          <Text variant="bodyStrong">
            {joinParts(planName, `${formatPercent(annualRatePct)} a year`)}
          </Text>
          <AmountText
            amount={investment.accruedValue}
            code={investment.currency}
          />
        </HStack>
        {closedAt === null ? (
          <TermProgress investment={investment} />
        ) : (
          <HStack justify="space-between" gap="xs" wraps>
            <Text variant="caption" color="textMuted">
              {`${formatDate(startAt)} to ${formatDate(closedAt)}`}
            </Text>
            {investment.status === "matured" ? (
              <StatusTag label="Paid out" tone="success" />
            ) : (
              <StatusTag label="Withdrawn early" tone="neutral" />
            )}
          </HStack>
        )}
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({ item: { paddingVertical: spacing.xs } });
