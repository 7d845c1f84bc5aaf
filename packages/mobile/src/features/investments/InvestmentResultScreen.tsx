import { useGetInvestmentQuery } from "@canji/api-client";

import { QueryView } from "@/components/QueryView";
import { Screen } from "@/components/Screen";
import { ResultSkeleton } from "@/components/Skeleton";
import { TransactionResult } from "@/features/transactions/ResultScreen";
import type { ScreenProps } from "@/navigation/routes";

/** The Result of the transaction that paid for an investment. */
export function InvestmentResultScreen({
  route,
}: ScreenProps<"InvestmentResult">) {
  const query = useGetInvestmentQuery(route.params);

  return query.data ? (
    <TransactionResult transactionId={query.data.transactionId} />
  ) : (
    <Screen kind="close">
      <QueryView
        query={query}
        subject="your new investment"
        skeleton={<ResultSkeleton />}
      />
    </Screen>
  );
}
