import type { InvestmentResponse, InvestmentStatus } from "@canji/api-client";
import { StyleSheet } from "react-native";

import { AmountText } from "@/components/AmountText";
import { Card } from "@/components/Card";
import { HStack } from "@/components/Stack";
import {
  describeUnknownStatus,
  StatusTag,
  type StatusTagProps,
} from "@/components/StatusTag";
import { Text } from "@/components/Text";
import { Touchable } from "@/components/Touchable";
import { useAppNavigation } from "@/hooks/useAppNavigation";
import { spacing } from "@/theme";
import { formatPercent } from "@/utils/formatAmount";
import { formatDate } from "@/utils/formatDate";
import { joinParts } from "@/utils/formatText";

import { TermProgress } from "./TermProgress";

const CLOSED_STATUS_TAGS: Partial<Record<InvestmentStatus, StatusTagProps>> = {
  matured: { label: "Paid out", tone: "success" },
  withdrawn: { label: "Withdrawn early", tone: "neutral" },
};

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
            <StatusTag
              {...(CLOSED_STATUS_TAGS[investment.status] ??
                describeUnknownStatus(investment.status))}
            />
          </HStack>
        )}
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({ item: { paddingVertical: spacing.xs } });
