import type { InvestmentPlanResponse } from "@canji/api-client";

import { EmptyState } from "@/components/EmptyState";
import { Section } from "@/components/Section";
import { useAppNavigation } from "@/hooks/useAppNavigation";

import { PlanRow } from "./PlanRow";

type PlanListProps = {
  plans: InvestmentPlanResponse[];
  onRefresh: () => unknown;
};

export function PlanList({ plans, onRefresh }: PlanListProps) {
  const navigation = useAppNavigation();

  return plans.length === 0 ? (
    <EmptyState
      symbol="pending"
      title="No plans are open right now"
      message="Money you’ve already invested keeps earning until it pays out."
      action={{ label: "Check again", onPress: onRefresh }}
    />
  ) : (
    <Section title="Plans">
      {plans.map((plan) => (
        <PlanRow
          key={plan.id}
          plan={plan}
          onPress={() =>
            navigation.navigate("NewInvestment", { planId: plan.id })
          }
        />
      ))}
    </Section>
  );
}
