import { Banner, ErrorBanner } from "@/components/Banner";
import { Decimal } from "@/utils/decimal";
import { formatNaira } from "@/utils/formatAmount";

import type { useCurrentPlan } from "./useCurrentPlan";

type PlanPriceBannerProps = {
  query: ReturnType<typeof useCurrentPlan>;
  previousPrice: string;
};

export function PlanPriceBanner({
  query: { plan, isLoaded, error, refetch },
  previousPrice,
}: PlanPriceBannerProps) {
  if (!isLoaded) {
    return <ErrorBanner error={error} onRetry={refetch} />;
  }
  if (!plan) {
    return (
      <Banner
        tone="danger"
        message="This plan is no longer offered. Choose another in Pay bills."
      />
    );
  }
  return Decimal(plan.priceNgn).eq(previousPrice) ? null : (
    <Banner
      tone="warning"
      message={`This plan now costs ${formatNaira(plan.priceNgn)}. It was ${formatNaira(previousPrice)}.`}
    />
  );
}
