import {
  api,
  useGetLoanEligibilityQuery,
  useGetLoanQuery,
} from "@canji/api-client";

import { useFallbackPolling } from "@/hooks/useFallbackPolling";

const DECISION_POLL_INTERVAL_MS = 10_000;

/** Loads a loan, and keeps it current while it awaits a decision. */
export function useLoan(loanId: string) {
  const { data } = api.endpoints.getLoan.useQueryState({ loanId });
  const intervalMs = data?.status === "applied" ? DECISION_POLL_INTERVAL_MS : 0;
  return useGetLoanQuery({ loanId }, useFallbackPolling(intervalMs));
}

/** Loads the offer and the active loan, and keeps them current while it awaits a decision. */
export function useLoanEligibility() {
  const { data } = api.endpoints.getLoanEligibility.useQueryState();
  const intervalMs =
    data?.activeLoan?.status === "applied" ? DECISION_POLL_INTERVAL_MS : 0;
  return useGetLoanEligibilityQuery(undefined, {
    ...useFallbackPolling(intervalMs),
    // The due dates on offer move with the clock.
    refetchOnMountOrArgChange: true,
  });
}

export function useHasOverdueLoan(): boolean {
  return useLoanEligibility().data?.activeLoan?.status === "overdue";
}
