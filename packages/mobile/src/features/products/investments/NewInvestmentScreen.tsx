import { useListInvestmentPlansQuery } from "@canji/api-client";

import { EmptyState } from "@/components/EmptyState";
import { PortfolioGate } from "@/components/PortfolioGate";
import { QueryView } from "@/components/QueryView";
import { Screen } from "@/components/Screen";
import { useLoanEligibility } from "@/features/products/loans/useLoanQueries";
import type { ScreenProps } from "@/routes";

import { InvestmentForm } from "./InvestmentForm";

export function NewInvestmentScreen({
  navigation,
  route,
}: ScreenProps<"NewInvestment">) {
  // The payout date and the Naira minimum of a cached plan can be days old.
  const plans = useListInvestmentPlansQuery(undefined, {
    refetchOnMountOrArgChange: true,
  });
  const plan = plans.data?.items.find(({ id }) => id === route.params.planId);
  const loan = useLoanEligibility().data?.activeLoan;

  if (loan?.status === "overdue") {
    return (
      <Screen title="New investment">
        <EmptyState
          symbol="lock"
          title="Repay your loan first"
          message="You can’t start an investment while your loan is overdue."
          action={{
            label: "See my loan",
            onPress: () => navigation.navigate("Loan", { loanId: loan.id }),
          }}
        />
      </Screen>
    );
  }
  if (plan) {
    return (
      <PortfolioGate title="New investment">
        {(portfolio) => <InvestmentForm plan={plan} portfolio={portfolio} />}
      </PortfolioGate>
    );
  }
  return (
    <Screen title="New investment">
      <QueryView query={plans} subject="this plan">
        {() => (
          <EmptyState
            symbol="lock"
            title="This plan has closed"
            message="It no longer takes new money. Nothing left your wallet."
            action={{
              label: "See other plans",
              onPress: () => navigation.popTo("Tabs", { screen: "Invest" }),
            }}
          />
        )}
      </QueryView>
    </Screen>
  );
}
