import { useState } from "react";

/** Returns `RefreshControl` props whose spinner shows for a pull, not for a background refetch. */
export function usePullToRefresh(refreshData: (() => unknown) | undefined) {
  const [refreshing, setRefreshing] = useState(false);

  function onRefresh() {
    setRefreshing(true);
    void Promise.resolve(refreshData?.()).finally(() => setRefreshing(false));
  }

  return { refreshing, onRefresh };
}
