import { Section } from "@/components/Section";
import { useAppSelector } from "@/store/hooks";
import { hasTokens } from "@/store/offlineCacheSlice";

import { TransactionRow } from "./TransactionRow";

/** The transactions whose receipts open without a connection. */
export function SavedTransactions({
  isTokensOnly = false,
}: {
  isTokensOnly?: boolean;
}) {
  const savedTransactions = useAppSelector(
    (state) => state.offlineCache.transactions,
  );
  const transactions = isTokensOnly
    ? savedTransactions.filter(hasTokens)
    : savedTransactions;

  return transactions.length === 0 ? null : (
    <Section
      title={isTokensOnly ? "Your latest tokens" : "Saved on this phone"}
    >
      {transactions.map((transaction) => (
        <TransactionRow key={transaction.id} transaction={transaction} />
      ))}
    </Section>
  );
}
