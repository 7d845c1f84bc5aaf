import { hasErrorCode } from "@canji/api-client";

import { QueryView } from "@/components/QueryView";
import { Screen } from "@/components/Screen";
import { ResultSkeleton } from "@/components/Skeleton";
import type { ScreenProps } from "@/routes";
import { formatLastUpdated } from "@/utils/formatDate";

import { MakeHabitCard } from "./MakeHabitCard";
import { ReceiptActions } from "./ReceiptActions";
import { RelatedResourceLink } from "./RelatedResourceLink";
import { SavedDataBanner } from "./SavedDataBanner";
import { TransactionReceipt } from "./TransactionReceipt";
import { useSavedTransaction } from "./useSavedTransaction";
import { useTransaction } from "./useTransaction";

export function TransactionScreen({ route }: ScreenProps<"Transaction">) {
  const liveQuery = useTransaction(route.params.transactionId);
  const savedTransaction = useSavedTransaction(route.params.transactionId);
  const isUnreachable =
    !liveQuery.data && hasErrorCode(liveQuery.error, "unreachable");
  const query = isUnreachable
    ? { ...liveQuery, data: savedTransaction }
    : liveQuery;

  return (
    <Screen
      title="Transaction"
      onRefresh={query.refetch}
      footer={query.data && <ReceiptActions transaction={query.data} />}
    >
      {isUnreachable && savedTransaction && (
        <SavedDataBanner
          message={`${formatLastUpdated(savedTransaction.loadedAt)}.`}
          onRetry={query.refetch}
        />
      )}
      <QueryView
        query={query}
        subject="this transaction"
        skeleton={<ResultSkeleton />}
      >
        {(transaction) => (
          <>
            <TransactionReceipt
              transaction={transaction}
              hasOfflineBanner={!isUnreachable}
            />
            <MakeHabitCard transaction={transaction} />
            <RelatedResourceLink transaction={transaction} />
          </>
        )}
      </QueryView>
    </Screen>
  );
}
