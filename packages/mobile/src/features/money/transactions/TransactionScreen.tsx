import { QueryView } from "@/components/QueryView";
import { Screen } from "@/components/Screen";
import { ResultSkeleton } from "@/components/Skeleton";
import type { ScreenProps } from "@/routes";

import { MakeHabitCard } from "./MakeHabitCard";
import { ReceiptActions } from "./ReceiptActions";
import { RelatedResourceLink } from "./RelatedResourceLink";
import { TransactionReceipt } from "./TransactionReceipt";
import { useTransaction } from "./useTransaction";

export function TransactionScreen({ route }: ScreenProps<"Transaction">) {
  const query = useTransaction(route.params.transactionId);

  return (
    <Screen
      title="Transaction"
      onRefresh={query.refetch}
      footer={query.data && <ReceiptActions transaction={query.data} />}
    >
      <QueryView
        query={query}
        subject="this transaction"
        skeleton={<ResultSkeleton />}
      >
        {(transaction) => (
          <>
            <TransactionReceipt transaction={transaction} />
            <MakeHabitCard transaction={transaction} />
            <RelatedResourceLink transaction={transaction} />
          </>
        )}
      </QueryView>
    </Screen>
  );
}
