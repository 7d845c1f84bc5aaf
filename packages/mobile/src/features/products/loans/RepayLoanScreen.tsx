import { PortfolioGate } from "@/components/PortfolioGate";
import { QueryView } from "@/components/QueryView";
import { Screen } from "@/components/Screen";
import { CardListSkeleton } from "@/components/Skeleton";
import type { ScreenProps } from "@/routes";

import { REPAYMENT_TITLE, RepaymentForm } from "./RepaymentForm";
import { useLoan } from "./useLoanQueries";

export function RepayLoanScreen({ route }: ScreenProps<"RepayLoan">) {
  const query = useLoan(route.params.loanId);
  const loan = query.data;

  return loan ? (
    <PortfolioGate title={REPAYMENT_TITLE}>
      {(portfolio) => <RepaymentForm loan={loan} portfolio={portfolio} />}
    </PortfolioGate>
  ) : (
    <Screen title={REPAYMENT_TITLE}>
      <QueryView
        query={query}
        subject="your loan"
        skeleton={<CardListSkeleton cardHeight={70} />}
      />
    </Screen>
  );
}
