import { useGetProfileQuery } from "@canji/api-client";

import { useProfile } from "./useProfile";

// No event announces the end of a lockout, and the phone's clock can be wrong.
const UNLOCK_POLL_INTERVAL_MS = 5_000;

/** Returns the time until which the PIN is locked, or null as soon as it is not. */
export function usePinLock(): string | null {
  const { pinLockedUntil } = useProfile();
  useGetProfileQuery(undefined, {
    skip: pinLockedUntil === null,
    refetchOnMountOrArgChange: true,
    pollingInterval: UNLOCK_POLL_INTERVAL_MS,
    skipPollingIfUnfocused: true,
  });
  return pinLockedUntil;
}
