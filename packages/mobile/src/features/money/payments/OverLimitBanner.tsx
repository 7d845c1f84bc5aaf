import type { DailyLimitResponse } from "@canji/api-client";

import { Banner } from "@/components/Banner";
import { useAppNavigation } from "@/hooks/useAppNavigation";
import { Decimal } from "@/utils/decimal";
import { formatNaira } from "@/utils/formatAmount";

type OverLimitBannerProps = {
  limit: DailyLimitResponse;
  /** Completes "You can … ₦50,000 today." */
  verb: "withdraw" | "send";
};

export function OverLimitBanner({ limit, verb }: OverLimitBannerProps) {
  const navigation = useAppNavigation();
  const advice = Decimal(limit.remainingNgn).lt(limit.minimumWithdrawalNgn)
    ? "It resets at midnight, Lagos time."
    : `You can ${verb} ${formatNaira(limit.remainingNgn)} today.`;
  const raiseAction = {
    label: "Raise my limit",
    onPress: () => navigation.navigate("Identity"),
  };

  return (
    <Banner
      tone="danger"
      message={`That’s over your daily limit. ${advice}`}
      action={limit.hasHigherTier ? raiseAction : undefined}
    />
  );
}
