import type { InvestmentPlanResponse } from "@canji/api-client";

import { IconBadge } from "@/components/Badge";
import type { IconName } from "@/components/Icon";
import { ListRow } from "@/components/ListRow";
import { Text } from "@/components/Text";
import { formatCompactAmount, formatPercent } from "@/utils/formatAmount";
import { formatCount, joinParts } from "@/utils/formatText";

type PlanRowProps = { plan: InvestmentPlanResponse; onPress?: () => void };

export function PlanRow({ plan, onPress }: PlanRowProps) {
  const minimum = formatCompactAmount(plan.minUsd, "USD");

  return (
    <ListRow
      leading={<IconBadge icon={getTermIcon(plan.termDays)} />}
      title={plan.name}
      subtitle={joinParts(formatCount(plan.termDays, "day"), `from ${minimum}`)}
      subtitleLineCount={2}
      trailing={
        <>
          <Text variant="heading" color="success">
            {formatPercent(plan.annualRatePct)}
          </Text>
          <Text variant="caption" color="textMuted">
            a year
          </Text>
        </>
      }
      onPress={onPress}
    />
  );
}

function getTermIcon(termDays: number): IconName {
  if (termDays <= 30) {
    return "sun";
  }
  if (termDays <= 90) {
    return "calendar";
  }
  return termDays <= 180 ? "trendingUp" : "award";
}
