import type { DailyLimitResponse } from "@canji/api-client";

import { Banner } from "@/components/Banner";
import { Card } from "@/components/Card";
import { DetailRow } from "@/components/DetailList";
import { ProgressBar } from "@/components/ProgressBar";
import { useAppNavigation } from "@/hooks/useAppNavigation";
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
  const remainder = Decimal(remainingNgn).minus(amountNgn);
  const qualifier = isPositive(amountNgn)
    ? "left after this"
    : `of ${formatNaira(limitNgn)} left`;
  const usedFraction = isPositive(limitNgn)
    ? 1 - remainder.div(limitNgn).toNumber()
    : 1;

  return (
    <Card isOutlined gap="sm">
      <DetailRow
        label="Daily limit"
        value={`${formatNaira(remainder.toFixed())} ${qualifier}`}
      />
      <ProgressBar label="Daily limit used" fraction={usedFraction} />
    </Card>
  );
}

export function OverLimitBanner({ limit }: { limit: DailyLimitResponse }) {
  const navigation = useAppNavigation();
  const advice = Decimal(limit.remainingNgn).lt(limit.minimumWithdrawalNgn)
    ? "It resets at midnight, Lagos time."
    : `You can withdraw ${formatNaira(limit.remainingNgn)} today.`;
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
