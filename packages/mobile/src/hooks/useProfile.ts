import type { UserResponse } from "@canji/api-client";

import { useAppSelector } from "@/store/hooks";

/** Throws before the profile has loaded. The navigator mounts the screens behind sign-in only after that. */
export function useProfile(): UserResponse {
  const profile = useAppSelector((state) => state.walletCache.profile);
  if (!profile) {
    throw new Error("useProfile was called before the profile was loaded");
  }
  return profile;
}
