import {
  useGetPriceHistoryQuery,
  type BalanceResponse,
  type BaseCurrency,
  type ChartPeriod,
} from "@canji/api-client";
import { useState } from "react";
import { StyleSheet } from "react-native";

import { AmountText } from "@/components/AmountText";
import { Card } from "@/components/Card";
import { SegmentedControl } from "@/components/SegmentedControl";
import { Skeleton } from "@/components/Skeleton";
import { VStack, HStack } from "@/components/Stack";
import { StatusTag } from "@/components/StatusTag";
import { Text } from "@/components/Text";
import { TextButton } from "@/components/TextButton";
import { useBaseConversion } from "@/hooks/useBaseConversion";
import { useIsCompactHeight } from "@/hooks/useIsCompactHeight";
import { useIsOnline } from "@/hooks/useIsOnline";
import { Decimal } from "@/utils/decimal";
import { formatPercent } from "@/utils/formatAmount";

import { PriceChart } from "./PriceChart";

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
  const [period, setPeriod] = useState<ChartPeriod>("24h");
  const {
    currentData: history,
    error,
    refetch,
  } = useGetPriceHistoryQuery({ assetCode: balance.assetCode, period });
  const conversion = useBaseConversion(balance);
  const isStale = !useIsOnline() || balance.priceStale;
  const chartHeight = useIsCompactHeight() ? 170 : 200;

  function renderChart() {
    if (history && history.points.length > 1) {
      return (
        <PriceChart history={history} period={period} height={chartHeight} />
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
      <VStack>
        <Text
          variant="caption"
          color="textMuted"
        >{`${balance.assetCode} price`}</Text>
        {conversion && (
          <AmountText
            amount={conversion.price}
            code={baseCurrency}
            variant="display"
            precision="compact"
            color={isStale ? "textMuted" : "text"}
            isAlwaysVisible
          />
        )}
        <HStack style={styles.tagRow}>
          {isStale ? (
            <StatusTag label="Prices delayed" tone="warning" icon="clock" />
          ) : (
            history?.changePct && (
              <ChangeTag changePct={history.changePct} period={period} />
            )
          )}
        </HStack>
      </VStack>
      {renderChart()}
      <SegmentedControl
        segments={PERIOD_SEGMENTS}
        value={period}
        onChange={setPeriod}
      />
    </VStack>
  );
}

function ChangeTag({
  changePct,
  period,
}: {
  changePct: string;
  period: ChartPeriod;
}) {
  const label = `${formatPercent(changePct)} in ${period === "24h" ? "24h" : "7 days"}`;
  return Decimal(changePct).lt(0) ? (
    <StatusTag label={label} tone="danger" icon="trendingDown" />
  ) : (
    <StatusTag label={label} tone="success" icon="trendingUp" />
  );
}

const styles = StyleSheet.create({
  tagRow: { minHeight: 22 },
  chartMessage: { alignItems: "center", justifyContent: "center" },
});
