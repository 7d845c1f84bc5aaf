import { useRegisterPushDeviceMutation } from "@canji/api-client";
import { useEffect, useEffectEvent } from "react";
import * as z from "zod/mini";

import { useAreBalancesHidden } from "@/hooks/useAreBalancesHidden";
import { useIsForeground } from "@/hooks/useIsForeground";
import { useIsOnline } from "@/hooks/useIsOnline";
import { useServices } from "@/hooks/useServices";
import { useAppDispatch, useAppSelector } from "@/store/hooks";
import { pushPermissionLoaded } from "@/store/pushSlice";

import { useOpenNotification } from "./useOpenNotification";
import { useRequestPushPermission } from "./useRequestPushPermission";

const pushDataSchema = z.object({
  notificationId: z.string(),
  category: z.string(),
  resourceId: z.optional(z.string()),
});

export function usePushNotifications(): void {
  usePermissionRequestAfterPayment();
  useDeviceRegistration();
  usePushTaps();
}

function usePermissionRequestAfterPayment() {
  const requestPermission = useRequestPushPermission();
  const isRequestDue = useAppSelector(
    ({ push }) =>
      push.permission === "requestable" &&
      push.hasMadePayment &&
      !push.wasPermissionRequested,
  );

  useEffect(() => {
    if (isRequestDue) {
      void requestPermission();
    }
  }, [isRequestDue, requestPermission]);
}

/** Runs on each return to the foreground, since the permission and the token can both change. */
function useDeviceRegistration() {
  const { pushNotifications } = useServices();
  const dispatch = useAppDispatch();
  const [registerDevice] = useRegisterPushDeviceMutation();
  const isForeground = useIsForeground();
  const permission = useAppSelector((state) => state.push.permission);
  const canRegister = useIsOnline() && isForeground && permission === "granted";
  const hidesAmounts = useAreBalancesHidden();

  useEffect(() => {
    if (isForeground) {
      void pushNotifications
        .getPermission()
        .then((value) => dispatch(pushPermissionLoaded(value)));
    }
  }, [dispatch, isForeground, pushNotifications]);

  useEffect(() => {
    if (canRegister) {
      void pushNotifications
        .getDevice()
        .then(
          (device) =>
            device &&
            registerDevice({ pushDeviceRequest: { ...device, hidesAmounts } }),
        );
    }
  }, [canRegister, hidesAmounts, pushNotifications, registerDevice]);
}

function usePushTaps() {
  const { pushNotifications } = useServices();
  const openNotification = useOpenNotification();

  const handleTap = useEffectEvent((pushData: unknown) => {
    const { data } = pushDataSchema.safeParse(pushData);
    if (data) {
      openNotification({ ...data, id: data.notificationId });
    }
  });

  useEffect(
    () => pushNotifications.watchTaps((pushData) => handleTap(pushData)),
    [pushNotifications],
  );
}
