import { useEffect } from "react";

import { useIsForeground } from "@/hooks/useIsForeground";
import { useIsOnline } from "@/hooks/useIsOnline";
import { useServices } from "@/hooks/useServices";
import type { Services } from "@/services/Services";
import { useAppDispatch, useAppSelector } from "@/store/hooks";
import { signedOut } from "@/store/sessionSlice";

/** Returns a function that signs out at once, offline too, and revokes the session if it can. */
export function useSignOut(): () => void {
  const dispatch = useAppDispatch();
  const services = useServices();
  const accessToken = useAppSelector((state) => state.session.accessToken);

  return () => {
    if (accessToken) {
      void services.revocationStorage
        .saveToken(accessToken)
        .finally(() => void revokeSession(services, accessToken));
    }
    dispatch(signedOut());
  };
}

/** Repeats a revocation that the server missed, because that session still receives pushes. */
export function useRetryRevocation() {
  const services = useServices();
  const isOnline = useIsOnline();
  const isForeground = useIsForeground();

  useEffect(() => {
    if (isOnline && isForeground) {
      void services.revocationStorage
        .loadToken()
        .then((token) => (token ? revokeSession(services, token) : undefined));
    }
  }, [isForeground, isOnline, services]);
}

// The request bypasses RTK Query, whose requests are aborted when the account changes.
function revokeSession(
  { httpClient, revocationStorage }: Services,
  accessToken: string,
) {
  return (
    httpClient
      .delete("/v1/sessions/current", {
        headers: { Authorization: `Bearer ${accessToken}` },
        // 401 means that the session has already ended.
        validateStatus: (status) => status === 204 || status === 401,
      })
      // After a failure, the token stays stored for the next retry.
      .then(revocationStorage.deleteToken, () => undefined)
  );
}
