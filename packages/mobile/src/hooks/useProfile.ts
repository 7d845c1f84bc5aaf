import type { UserResponse } from "@canji/api-client";

import { useAppSelector } from "@/store/hooks";

/** For screens behind sign-in, which the navigator mounts only once the profile has loaded. */
export function useProfile(): UserResponse {
  const profile = useAppSelector((state) => state.walletCache.profile);
  if (!profile) {
    throw new Error("useProfile was called before the profile was loaded");
  }
  return profile;
}
