import { useCallback } from "react";

import { useServices } from "@/hooks/useServices";
import { useAppDispatch } from "@/store/hooks";
import {
  pushPermissionLoaded,
  pushPermissionRequested,
} from "@/store/pushSlice";

export function useRequestPushPermission() {
  const { pushNotifications } = useServices();
  const dispatch = useAppDispatch();

  return useCallback(async () => {
    dispatch(pushPermissionRequested());
    dispatch(pushPermissionLoaded(await pushNotifications.requestPermission()));
  }, [dispatch, pushNotifications]);
}
