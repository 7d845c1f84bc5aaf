import type { ApiError, BillPlanResponse } from "@canji/api-client";

import { Banner, ErrorBanner } from "@/components/Banner";
import { formatNaira } from "@/utils/formatAmount";

type PlanChangeBannerProps = {
  error: ApiError;
  reviewedPrice: string;
  /** The plan is undefined if the provider has withdrawn it. */
  currentPlan: BillPlanResponse | undefined;
};

/** Explains a `plan_changed` error, with the new price once the plans have reloaded. */
export function PlanChangeBanner({
  error,
  reviewedPrice,
  currentPlan,
}: PlanChangeBannerProps) {
  return currentPlan && currentPlan.priceNgn !== reviewedPrice ? (
    <Banner
      tone="warning"
      message={`${currentPlan.name} now costs ${formatNaira(currentPlan.priceNgn)}. Nothing left your wallet.`}
    />
  ) : (
    <ErrorBanner error={error} />
  );
}
