import type { LoanResponse, LoanStatus } from "@canji/api-client";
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

import { isRepayable } from "./loanRepayment";
import { RepaymentProgress } from "./RepaymentProgress";

const STATUS_TAGS: Record<LoanStatus, StatusTagProps> = {
  applied: { label: "Being reviewed", tone: "warning" },
  approved: { label: "Approved", tone: "info" },
  rejected: { label: "Not approved", tone: "neutral" },
  cancelled: { label: "Cancelled", tone: "neutral" },
  disbursed: { label: "Active", tone: "info" },
  overdue: { label: "Overdue", tone: "danger" },
  repaid: { label: "Repaid", tone: "success" },
};

export function LoanCard({ loan }: { loan: LoanResponse }) {
  const navigation = useAppNavigation();
  const { id, tenorDays, ratePct } = loan;

  return (
    <Touchable
      onPress={() => navigation.navigate("Loan", { loanId: id })}
      style={styles.item}
    >
      <Card isOutlined gap="md">
        <HStack justify="space-between" gap="xs" wraps>
          <Text variant="bodyStrong">
            {joinParts(
              `${tenorDays}-day loan`,
              `${formatPercent(ratePct)} flat`,
            )}
          </Text>
          <AmountText amount={loan.principalNgn} code="NGN" />
        </HStack>
        {isRepayable(loan) && <RepaymentProgress loan={loan} />}
        <HStack justify="space-between" gap="xs" wraps>
          <Text variant="caption" color="textMuted">
            {describePeriod(loan)}
          </Text>
          <StatusTag {...describeLoanStatus(loan)} />
        </HStack>
      </Card>
    </Touchable>
  );
}

function describeLoanStatus({
  status,
  isRepaidLate,
}: LoanResponse): StatusTagProps {
  return isRepaidLate
    ? { label: "Repaid late", tone: "warning" }
    : (STATUS_TAGS[status] ?? describeUnknownStatus(status));
}

function describePeriod({
  createdAt,
  disbursedAt,
  dueAt,
  closedAt,
}: LoanResponse): string {
  return disbursedAt && dueAt
    ? `${formatDate(disbursedAt)} to ${formatDate(closedAt ?? dueAt)}`
    : `Applied on ${formatDate(createdAt)}`;
}

const styles = StyleSheet.create({ item: { paddingVertical: spacing.xs } });
