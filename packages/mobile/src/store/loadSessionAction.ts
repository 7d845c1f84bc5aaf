import type { TokenStorage } from "@/services/tokenStorage";

import { keychainReadFailed } from "./keychainSlice";
import { sessionRestored, signedOut } from "./sessionSlice";

/** Reads the access token, and returns the action that reports the result. */
export function loadSessionAction(tokenStorage: TokenStorage) {
  return tokenStorage.loadToken().then(
    (accessToken) => (accessToken ? sessionRestored(accessToken) : signedOut()),
    () => keychainReadFailed(),
  );
}
