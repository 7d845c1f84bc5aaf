import { useListRatesQuery } from "@canji/api-client";

import { useIsOnline } from "@/hooks/useIsOnline";
import { usePricePolling } from "@/hooks/usePortfolio";
import { useAppSelector } from "@/store/hooks";

/** The rates query, with `data` from the persisted cache. */
export function useRates() {
  const { error, isFetching, refetch } = useListRatesQuery(
    undefined,
    usePricePolling(),
  );
  const data = useAppSelector((state) => state.walletCache.rates);
  const isCurrent = useIsOnline() && !error;
  return { data, isCurrent, error, isFetching, refetch };
}
