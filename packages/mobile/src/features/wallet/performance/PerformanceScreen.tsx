import { useGetPerformanceQuery, type ChartPeriod } from "@canji/api-client";
import { useState } from "react";

import { Banner, ErrorBanner, OfflineBanner } from "@/components/Banner";
import { QueryView } from "@/components/QueryView";
import { Screen } from "@/components/Screen";
import { SegmentedControl } from "@/components/SegmentedControl";
import { Skeleton, SkeletonGroup } from "@/components/Skeleton";
import { useChartHeight } from "@/features/wallet/charts/LineChart";
import { PERIOD_SEGMENTS } from "@/features/wallet/charts/periods";
import { useIsOnline } from "@/hooks/useIsOnline";
import { usePortfolio, usePricePolling } from "@/hooks/usePortfolio";
import type { ScreenProps } from "@/routes";

import { AssetGains } from "./AssetGains";
import { GainBreakdown } from "./GainBreakdown";
import { GainOverview } from "./GainOverview";

export function PerformanceScreen({ route }: ScreenProps<"Performance">) {
  const [period, setPeriod] = useState<ChartPeriod>(route.params.period);
  const isOnline = useIsOnline();
  const arePricesStale = usePortfolio().data?.pricesStale;
  const query = useGetPerformanceQuery({ period }, usePricePolling());
  // The previous period stays while the next one loads, so that its line can move to the new one.
  const performance = query.isFetching ? query.data : query.currentData;

  return (
    <Screen title="Performance" onRefresh={query.refetch}>
      <OfflineBanner updatedAt={query.fulfilledTimeStamp} />
      {isOnline && performance && (
        <ErrorBanner error={query.error} onRetry={query.refetch} />
      )}
      {isOnline && arePricesStale && (
        <Banner
          tone="warning"
          icon="clock"
          title="Prices delayed."
          message="These figures use the last prices we have."
        />
      )}
      <QueryView
        query={{ ...query, data: performance }}
        subject="your gains"
        isInline
        skeleton={<OverviewSkeleton />}
      >
        {(data) => (
          <GainOverview
            performance={data}
            isCurrent={isOnline && !query.error}
            isLoading={data.period !== period}
          />
        )}
      </QueryView>
      <SegmentedControl
        segments={PERIOD_SEGMENTS}
        value={period}
        onChange={setPeriod}
      />
      {!performance && !query.error && (
        <Skeleton height={230} color="surface" />
      )}
      {performance && <GainBreakdown performance={performance} />}
      {performance && <AssetGains performance={performance} />}
    </Screen>
  );
}

function OverviewSkeleton() {
  return (
    <SkeletonGroup gap="sm">
      <Skeleton width={200} height={15} />
      <Skeleton width={240} height={44} />
      <Skeleton height={useChartHeight()} color="surface" />
    </SkeletonGroup>
  );
}
