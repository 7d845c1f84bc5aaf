import {
  useGetPriceHistoryQuery,
  type BalanceResponse,
  type BaseCurrency,
  type ChartPeriod,
  type PricePoint,
} from "@canji/api-client";
import { useState } from "react";
import { StyleSheet } from "react-native";

import { Card } from "@/components/Card";
import { SegmentedControl } from "@/components/SegmentedControl";
import { Skeleton } from "@/components/Skeleton";
import { VStack } from "@/components/Stack";
import { Text } from "@/components/Text";
import { TextButton } from "@/components/TextButton";
import { useBaseConversion } from "@/hooks/useBaseConversion";
import { useIsCompactHeight } from "@/hooks/useIsCompactHeight";
import { useIsOnline } from "@/hooks/useIsOnline";
import { isFiat } from "@/utils/currencies";
import { Decimal, divideByRate } from "@/utils/decimal";

import { PriceChart } from "./PriceChart";
import { PriceHeader } from "./PriceHeader";

const PERIOD_SEGMENTS = [
  { value: "24h", label: "24 hours" },
  { value: "7d", label: "7 days" },
] as const;

export function PriceOverview({
  balance,
  baseCurrency,
}: {
  balance: BalanceResponse;
  baseCurrency: BaseCurrency;
}) {
  const { assetCode } = balance;
  const [period, setPeriod] = useState<ChartPeriod>("24h");
  const {
    currentData: history,
    error,
    refetch,
  } = useGetPriceHistoryQuery({ assetCode, period });
  const price = useBaseConversion(balance)?.price;
  // Two currencies are quoted as the stronger in the weaker, which never rounds to zero.
  const isInverted = isFiat(assetCode) && Decimal(price ?? 1).lt(1);
  const isStale = !useIsOnline() || balance.priceStale;
  const chartHeight = useIsCompactHeight() ? 170 : 200;

  function renderChart() {
    if (history && history.points.length > 1) {
      return (
        <PriceChart
          prices={isInverted ? history.points.map(invertPrice) : history.points}
          code={isInverted ? assetCode : history.baseCurrency}
          period={period}
          height={chartHeight}
        />
      );
    }
    if (!history && !error) {
      return <Skeleton height={chartHeight} color="surface" />;
    }
    return (
      <Card
        isOutlined
        gap="md"
        style={[styles.chartMessage, { minHeight: chartHeight }]}
      >
        <Text color="textMuted" align="center">
          {history
            ? "There isn’t enough history for a chart yet."
            : "We couldn’t load the chart."}
        </Text>
        {!history && <TextButton label="Try again" onPress={refetch} />}
      </Card>
    );
  }

  return (
    <VStack gap="sm">
      <PriceHeader
        assetCode={assetCode}
        baseCurrency={baseCurrency}
        price={price}
        isInverted={isInverted}
        isStale={isStale}
        changePct={history?.changePct}
        period={period}
      />
      {renderChart()}
      <SegmentedControl
        segments={PERIOD_SEGMENTS}
        value={period}
        onChange={setPeriod}
      />
    </VStack>
  );
}

function invertPrice(point: PricePoint): PricePoint {
  return { ...point, price: divideByRate(1, point.price).toFixed() };
}

const styles = StyleSheet.create({
  chartMessage: { alignItems: "center", justifyContent: "center" },
});
