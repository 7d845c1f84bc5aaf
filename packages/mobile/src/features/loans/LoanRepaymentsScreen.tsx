import { pagedLists } from "@canji/api-client";

import { PagedList } from "@/components/PagedList";
import { Screen } from "@/components/Screen";
import { TransactionRow } from "@/features/transactions/TransactionRow";
import type { ScreenProps } from "@/navigation/routes";

import { NoRepayments } from "./RecentRepayments";

export function LoanRepaymentsScreen({ route }: ScreenProps<"LoanRepayments">) {
  const query = pagedLists.loanRepayments.useInfiniteQuery(route.params);

  return (
    <Screen title="Repayments" scrolls={false}>
      <PagedList
        query={query}
        subject="your repayments"
        renderItem={(item) => <TransactionRow transaction={item} />}
        emptyState={<NoRepayments />}
      />
    </Screen>
  );
}
