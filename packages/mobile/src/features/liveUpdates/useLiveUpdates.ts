import { addTagTypes, api } from "@canji/api-client";
import { useEffect, useRef } from "react";

import { useIsOnline } from "@/hooks/useIsOnline";
import { useServices } from "@/hooks/useServices";
import { socketStateChanged } from "@/store/connectionSlice";
import { useAppDispatch, useAppSelector } from "@/store/hooks";

/** Reloads the queries that the server reports as changed, while the app is in the foreground. */
export function useLiveUpdates(): void {
  const { liveUpdates } = useServices();
  const dispatch = useAppDispatch();
  const accessToken = useAppSelector((state) => state.session.accessToken);
  const isForeground = useAppSelector((state) => state.api.config.focused);
  const isOnline = useIsOnline();
  const isFirstAttemptRef = useRef(true);

  useEffect(() => {
    if (!accessToken || !isForeground || !isOnline) {
      return;
    }
    const staleTopics = new Set<string>();

    return liveUpdates.openSocket(accessToken, {
      onEvent(topics) {
        dispatch(socketStateChanged(true));
        topics.forEach((topic) => staleTopics.add(topic));
        // Home has only just loaded, so the catch-up at launch waits for the next event.
        if (isFirstAttemptRef.current) {
          isFirstAttemptRef.current = false;
          return;
        }
        const tags = addTagTypes.filter((tag) => staleTopics.has(tag));
        staleTopics.clear();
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
  }, [accessToken, dispatch, isForeground, isOnline, liveUpdates]);
}
