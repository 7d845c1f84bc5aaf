import { addTagTypes, api } from "@canji/api-client";
import { useEffect, useRef, useState } from "react";

import { useIsForeground } from "@/hooks/useIsForeground";
import { useIsOnline } from "@/hooks/useIsOnline";
import { useServices } from "@/hooks/useServices";
import { socketStateChanged } from "@/store/connectionSlice";
import { useAppDispatch, useAppSelector } from "@/store/hooks";

/** Reloads the queries that the server reports as changed, while the app is in the foreground. */
export function useLiveUpdates(): void {
  const { liveUpdates } = useServices();
  const dispatch = useAppDispatch();
  const accessToken = useAppSelector((state) => state.session.accessToken);
  const isForeground = useIsForeground();
  const isOnline = useIsOnline();
  const [mountTimeMs] = useState(() => performance.now());
  const isFirstAttemptRef = useRef(true);

  useEffect(() => {
    if (!accessToken || !isForeground || !isOnline) {
      return;
    }
    return liveUpdates.openSocket({
      // `dataAgeMs` lets the server skip the initial reload event when Home has only just loaded.
      getSubscription: () => ({
        accessToken,
        dataAgeMs: isFirstAttemptRef.current
          ? Math.ceil(performance.now() - mountTimeMs)
          : null,
      }),
      onEvent(topics) {
        dispatch(socketStateChanged(true));
        const tags = addTagTypes.filter((tag) => topics.includes(tag));
        dispatch(api.util.invalidateTags(tags));
      },
      onClose(isUnauthenticated) {
        isFirstAttemptRef.current = false;
        dispatch(socketStateChanged(false));
        // The reload's 401 ends the session, after any sign-out request in flight has finished.
        if (isUnauthenticated) {
          dispatch(api.util.invalidateTags(["Profile"]));
        }
      },
    });
  }, [accessToken, dispatch, isForeground, isOnline, liveUpdates, mountTimeMs]);
}
