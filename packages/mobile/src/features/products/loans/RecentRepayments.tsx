import { useListLoanRepaymentsQuery } from "@canji/api-client";

import { QueryView } from "@/components/QueryView";
import { Section } from "@/components/Section";
import { ListSkeleton } from "@/components/Skeleton";
import { Text } from "@/components/Text";
import { TransactionRow } from "@/features/money/transactions/TransactionRow";
import { useAppNavigation } from "@/hooks/useAppNavigation";

const RECENT_REPAYMENT_COUNT = 3;

export function RecentRepayments({ loanId }: { loanId: string }) {
  const navigation = useAppNavigation();
  const query = useListLoanRepaymentsQuery({
    loanId,
    limit: RECENT_REPAYMENT_COUNT,
  });
  const seeAllAction = {
    label: "See all",
    onPress: () => navigation.navigate("LoanRepayments", { loanId }),
  };

  return (
    <Section
      title="Repayments"
      action={query.data?.nextCursor ? seeAllAction : undefined}
    >
      <QueryView
        query={query}
        subject="your repayments"
        isInline
        skeleton={<ListSkeleton rowCount={1} />}
      >
        {({ items }) =>
          items.length === 0 ? (
            <Text variant="caption" color="textMuted">
              None yet. Pay early or in parts at no extra cost.
            </Text>
          ) : (
            items.map((item) => (
              <TransactionRow key={item.id} transaction={item} />
            ))
          )
        }
      </QueryView>
    </Section>
  );
}
