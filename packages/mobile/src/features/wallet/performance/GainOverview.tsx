import type { PerformanceResponse } from "@canji/api-client";
import { useMemo } from "react";

import { InlineEmptyState } from "@/components/EmptyState";
import { VStack } from "@/components/Stack";
import { Text } from "@/components/Text";
import { GainText } from "@/features/wallet/assets/GainText";
import { LineChart } from "@/features/wallet/charts/LineChart";
import { getPeriodName } from "@/features/wallet/charts/periods";
import { isPositive } from "@/utils/decimal";

type GainOverviewProps = {
  performance: PerformanceResponse;
  isCurrent: boolean;
  isLoading: boolean;
};

export function GainOverview({
  performance,
  isCurrent,
  isLoading,
}: GainOverviewProps) {
  const { baseCurrency, period, gain, endValue, outflow } = performance;
  const points = useMemo(
    () =>
      performance.points.map((point) => ({
        time: point.time,
        amount: point.gain,
      })),
    [performance.points],
  );

  if (gain === null || outflow === null) {
    return (
      <InlineEmptyState
        symbol="pending"
        title={`No figure for ${getPeriodName(period)}`}
        message="We don’t have prices for all of that time. Try another period."
      />
    );
  }
  return (
    <VStack gap="sm">
      <VStack>
        <Text variant="caption" color="textMuted">
          {`Your gain in ${getPeriodName(period)}, after fees`}
        </Text>
        <GainText amount={gain} code={baseCurrency} variant="display" />
      </VStack>
      <LineChart
        label="Gain chart"
        points={points}
        referenceAmount={isPositive(endValue) ? endValue : outflow}
        code={baseCurrency}
        endsNow={isCurrent}
        isLoading={isLoading}
        isSigned
      />
    </VStack>
  );
}
