import type { TransactionSummary, TransactionType } from "@canji/api-client";
import { isBefore } from "date-fns/isBefore";

const ARRIVAL_TYPES: TransactionType[] = [
  "fund",
  "loan_disburse",
  "receive",
  "remittance",
];

/** Returns the credits that completed between two replies of a newest-first list, oldest first. */
export function listArrivals(
  previousTransactions: TransactionSummary[],
  transactions: TransactionSummary[],
): TransactionSummary[] {
  const previousIds = previousTransactions
    .filter(isArrival)
    .map(({ id }) => id);
  return transactions
    .filter(
      (transaction) =>
        isArrival(transaction) && !previousIds.includes(transaction.id),
    )
    .reverse();
}

function isArrival({
  type,
  status,
  details,
  createdAt,
}: TransactionSummary): boolean {
  // An early withdrawal is the user's own action, and has its own result screen.
  const isMaturedPayout =
    details.kind === "investment" && !isBefore(createdAt, details.maturesAt);
  return (
    status === "completed" && (ARRIVAL_TYPES.includes(type) || isMaturedPayout)
  );
}
