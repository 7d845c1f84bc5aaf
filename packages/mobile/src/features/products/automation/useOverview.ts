import { useGetInstructionOverviewQuery } from "@canji/api-client";

import { useFallbackPolling } from "@/hooks/useFallbackPolling";

export const POLL_INTERVAL_MS = 60_000;

/** The query of the user's open instructions and alerts, with at most `limit` of each kind. */
export function useOverview(limit?: number) {
  return useGetInstructionOverviewQuery(
    { limit },
    // No event announces that `earliestRunDate` has moved on.
    {
      ...useFallbackPolling(POLL_INTERVAL_MS),
      refetchOnMountOrArgChange: POLL_INTERVAL_MS / 1000,
    },
  );
}
