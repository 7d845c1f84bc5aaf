import { isRunningInExpoGo } from "expo";

import type { Passkeys } from "@/services/passkeys";

async function loadPasskeys(): Promise<Passkeys> {
  return (await import("@/services/passkeys")).nativePasskeys;
}

/** Loads the real service on first use, because Expo Go lacks its native module. */
export const lazyPasskeys: Passkeys = {
  isSupported: async () =>
    !isRunningInExpoGo() && (await loadPasskeys()).isSupported(),
  createCredential: async (options) =>
    (await loadPasskeys()).createCredential(options),
  getAssertion: async (options) => (await loadPasskeys()).getAssertion(options),
};

/** A browser without its own authenticator would wait for a security key until the timeout. */
export const browserPasskeys: Passkeys = {
  ...lazyPasskeys,
  isSupported: async () =>
    (await lazyPasskeys.isSupported()) &&
    PublicKeyCredential.isUserVerifyingPlatformAuthenticatorAvailable(),
};
