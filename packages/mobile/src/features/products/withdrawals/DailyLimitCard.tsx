import type { DailyLimitResponse } from "@canji/api-client";
import { StyleSheet } from "react-native";

import { Card } from "@/components/Card";
import { DetailRow } from "@/components/DetailList";
import { ProgressBar } from "@/components/ProgressBar";
import { useIsCompactHeight } from "@/hooks/useIsCompactHeight";
import { spacing } from "@/theme";
import { Decimal, isPositive } from "@/utils/decimal";
import { formatNaira } from "@/utils/formatAmount";

/** What is left of today's limit once `amountNgn` is withdrawn. */
export function DailyLimitCard({
  limit: { limitNgn, remainingNgn },
  amountNgn,
}: {
  limit: DailyLimitResponse;
  amountNgn: string;
}) {
  const isCompact = useIsCompactHeight();
  const remainder = Decimal(remainingNgn).minus(amountNgn);
  const qualifier = isPositive(amountNgn)
    ? "left after this"
    : `of ${formatNaira(limitNgn)} left`;
  const usedFraction = isPositive(limitNgn)
    ? 1 - remainder.div(limitNgn).toNumber()
    : 1;

  return (
    <Card
      isOutlined
      gap={isCompact ? "xs" : "sm"}
      style={isCompact && styles.compactCard}
    >
      <DetailRow
        label="Daily limit"
        value={`${formatNaira(remainder.toFixed())} ${qualifier}`}
      />
      <ProgressBar label="Daily limit used" fraction={usedFraction} />
    </Card>
  );
}

const styles = StyleSheet.create({
  compactCard: { paddingTop: spacing.sm, paddingBottom: spacing.md },
});
