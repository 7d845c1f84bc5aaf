import { HeroScreenSkeleton } from "@/components/HeroCard";
import { QueryView } from "@/components/QueryView";
import { Screen } from "@/components/Screen";
import { ReceiptPlaceholder } from "@/features/money/payments/ReceiptPlaceholder";
import type { ScreenProps } from "@/routes";

import { LoanView } from "./LoanView";
import { useLoan } from "./useLoanQueries";

export function LoanScreen({ route }: ScreenProps<"Loan">) {
  const query = useLoan(route.params.loanId);

  return query.currentData ? (
    <LoanView
      loan={query.currentData}
      updatedAt={query.fulfilledTimeStamp}
      onRefresh={query.refetch}
    />
  ) : (
    <Screen title="Your loan">
      {route.params.isNewApplication ? (
        <ReceiptPlaceholder query={query} />
      ) : (
        <QueryView
          query={query}
          subject="your loan"
          skeleton={<HeroScreenSkeleton />}
        />
      )}
    </Screen>
  );
}
