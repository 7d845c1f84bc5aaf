import { useGetDailyLimitQuery } from "@canji/api-client";

/** Reloads on mount, because no event announces the reset at midnight. */
export function useDailyLimit() {
  return useGetDailyLimitQuery(undefined, { refetchOnMountOrArgChange: true });
}
