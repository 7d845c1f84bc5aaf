import { isRunningInExpoGo } from "expo";

import type { Passkeys } from "@/services/passkeys";

async function loadPasskeys(): Promise<Passkeys> {
  return (await import("@/services/passkeys")).nativePasskeys;
}

/** Loads the real service on first use, because Expo Go lacks its native module. */
export const lazyPasskeys: Passkeys = {
  isSupported: async () =>
    !isRunningInExpoGo() && (await loadPasskeys()).isSupported(),
  getAssertion: async (options) => (await loadPasskeys()).getAssertion(options),
};
