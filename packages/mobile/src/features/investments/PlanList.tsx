import type { InvestmentPlanResponse } from "@canji/api-client";

import { IconBadge } from "@/components/Badge";
import { Banner } from "@/components/Banner";
import type { IconName } from "@/components/Icon";
import { ListRow } from "@/components/ListRow";
import { Section } from "@/components/Section";
import { Text } from "@/components/Text";
import { useAppNavigation } from "@/hooks/useAppNavigation";
import { formatAmount, formatPercent } from "@/utils/formatAmount";
import { formatCount, joinParts } from "@/utils/formatText";

export function PlanList({ plans }: { plans: InvestmentPlanResponse[] }) {
  return (
    <Section title="Plans">
      {plans.map((plan) => (
        <PlanRow key={plan.id} plan={plan} />
      ))}
      {plans.length === 0 && (
        <Banner
          tone="info"
          message="No plans are open right now. Investments you’ve already made keep earning."
        />
      )}
    </Section>
  );
}

function PlanRow({ plan }: { plan: InvestmentPlanResponse }) {
  const navigation = useAppNavigation();
  const minimum = formatAmount(plan.minUsd, "USD", { precision: "compact" });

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
      onPress={() => navigation.navigate("NewInvestment", { planId: plan.id })}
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
