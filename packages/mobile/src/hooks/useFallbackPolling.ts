import { useAppSelector } from "@/store/hooks";

/** Returns query options that poll only while the live socket is closed. */
export function useFallbackPolling(intervalMs: number) {
  const isPolling = useAppSelector(
    (state) => state.api.config.online && !state.connection.isSocketOpen,
  );
  return {
    pollingInterval: isPolling ? intervalMs : 0,
    skipPollingIfUnfocused: true,
  };
}
