import { useGetPausesQuery } from "@canji/api-client";

import { useFallbackPolling } from "@/hooks/useFallbackPolling";

import { describePause, type PauseScope } from "./describePause";

const POLL_INTERVAL_MS = 30_000;

/** Says why `scope` is paused, if it is. A form passes this as its `unavailableMessage`. */
export function usePauseMessage(scope: PauseScope): string | undefined {
  const { data } = useGetPausesQuery(
    undefined,
    useFallbackPolling(POLL_INTERVAL_MS),
  );
  return data && describePause(data, scope);
}
