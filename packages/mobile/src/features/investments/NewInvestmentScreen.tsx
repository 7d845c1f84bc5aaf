import { useListInvestmentPlansQuery } from "@canji/api-client";

import { EmptyState } from "@/components/EmptyState";
import { QueryView } from "@/components/QueryView";
import { Screen } from "@/components/Screen";
import { usePortfolio } from "@/hooks/usePortfolio";
import type { ScreenProps } from "@/navigation/routes";

import { InvestmentForm } from "./InvestmentForm";

export function NewInvestmentScreen({
  navigation,
  route,
}: ScreenProps<"NewInvestment">) {
  const portfolio = usePortfolio();
  // The payout date and the Naira minimum in the tab's copy can be days old.
  const plans = useListInvestmentPlansQuery(undefined, {
    refetchOnMountOrArgChange: true,
  });
  const plan = plans.data?.items.find(({ id }) => id === route.params.planId);

  if (plan && portfolio.data) {
    return <InvestmentForm plan={plan} portfolio={portfolio.data} />;
  }
  return (
    <Screen title="Invest">
      {plan ? (
        <QueryView query={portfolio} subject="your balances" />
      ) : (
        <QueryView query={plans} subject="this plan">
          {() => (
            <EmptyState
              symbol="lock"
              title="This plan has closed"
              message="It no longer takes new money. Nothing left your wallet."
              action={{
                label: "See other plans",
                onPress: () => navigation.goBack(),
              }}
            />
          )}
        </QueryView>
      )}
    </Screen>
  );
}
