import { useServices } from "@/hooks/useServices";
import { useAppDispatch, useAppSelector } from "@/store/hooks";
import { signedOut } from "@/store/sessionSlice";

/** Returns a function that signs out at once, offline too, and revokes the session if it can. */
export function useSignOut(): () => void {
  const dispatch = useAppDispatch();
  const { httpClient } = useServices();
  const accessToken = useAppSelector((state) => state.session.accessToken);

  return () => {
    // This bypasses RTK Query, whose requests are aborted when the account changes.
    httpClient
      .delete("/v1/sessions/current", {
        headers: { Authorization: `Bearer ${accessToken}` },
      })
      // The only copy of the token is deleted, so an unrevoked session is left to expire.
      .catch(() => undefined);
    dispatch(signedOut());
  };
}
