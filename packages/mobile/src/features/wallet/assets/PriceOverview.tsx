import {
  useGetPriceHistoryQuery,
  type BalanceResponse,
  type BaseCurrency,
  type ChartPeriod,
} from "@canji/api-client";
import { useMemo, useState } from "react";
import { StyleSheet } from "react-native";

import { Card } from "@/components/Card";
import { SegmentedControl } from "@/components/SegmentedControl";
import { Skeleton } from "@/components/Skeleton";
import { VStack } from "@/components/Stack";
import { Text } from "@/components/Text";
import { TextButton } from "@/components/TextButton";
import { LineChart, useChartHeight } from "@/features/wallet/charts/LineChart";
import { PERIOD_SEGMENTS } from "@/features/wallet/charts/periods";
import { useBaseConversion } from "@/hooks/useBaseConversion";
import { useIsOnline } from "@/hooks/useIsOnline";
import { usePricePolling } from "@/hooks/usePortfolio";
import { isFiat } from "@/utils/currencies";
import { Decimal, divideByRate } from "@/utils/decimal";

import { PriceHeader } from "./PriceHeader";

export function PriceOverview({
  balance,
  baseCurrency,
}: {
  balance: BalanceResponse;
  baseCurrency: BaseCurrency;
}) {
  const { assetCode } = balance;
  const [period, setPeriod] = useState<ChartPeriod>("24h");
  const query = useGetPriceHistoryQuery(
    { assetCode, period },
    usePricePolling(),
  );
  const { currentData, error, refetch } = query;
  // The previous period stays while the next one loads, so that its line can move to the new one.
  const history = query.isFetching ? query.data : currentData;
  const price = useBaseConversion(balance)?.price;
  // Two currencies are quoted as the stronger in the weaker, which never rounds to zero.
  const isInverted = isFiat(assetCode) && Decimal(price ?? 1).lt(1);
  const isStale = !useIsOnline() || balance.priceStale;
  const chartHeight = useChartHeight();
  const points = useMemo(
    () =>
      history?.points.map((point) => ({
        time: point.time,
        amount: isInverted
          ? divideByRate(1, point.price).toFixed()
          : point.price,
      })) ?? [],
    [history, isInverted],
  );

  function renderChart() {
    if (history && points[1]) {
      return (
        <LineChart
          label="Price chart"
          points={points}
          referenceAmount={points[1].amount}
          code={isInverted ? assetCode : history.baseCurrency}
          endsNow={!isStale}
          isLoading={!currentData}
          isAlwaysVisible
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
        history={currentData}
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

const styles = StyleSheet.create({
  chartMessage: { alignItems: "center", justifyContent: "center" },
});
