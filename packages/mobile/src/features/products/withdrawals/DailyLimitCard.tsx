import type { DailyLimitResponse } from "@canji/api-client";
import { StyleSheet } from "react-native";

import { Card } from "@/components/Card";
import { DetailRow } from "@/components/DetailList";
import { ProgressBar } from "@/components/ProgressBar";
import { VStack } from "@/components/Stack";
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

  const content = (
    <>
      <DetailRow
        label="Daily limit"
        value={`${formatNaira(remainder.toFixed())} ${qualifier}`}
      />
      <ProgressBar label="Daily limit used" fraction={usedFraction} />
    </>
  );

  return isCompact ? (
    <VStack gap="xs" style={styles.compact}>
      {content}
    </VStack>
  ) : (
    <Card isOutlined gap="sm">
      {content}
    </Card>
  );
}

const styles = StyleSheet.create({
  compact: { paddingHorizontal: spacing.xs },
});
