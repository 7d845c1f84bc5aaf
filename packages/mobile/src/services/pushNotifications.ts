import type { PushDeviceRequest } from "@canji/api-client";
import * as Notifications from "expo-notifications";

/** `blocked` can be changed only in the phone's settings. */
export type PushPermission = "granted" | "requestable" | "blocked";

export type PushNotifications = {
  getPermission: () => Promise<PushPermission>;
  requestPermission: () => Promise<PushPermission>;
  /** Resolves to null if FCM or APNs cannot be reached. */
  getDevice: () => Promise<PushDeviceRequest | null>;
  /**
   * Reports the data of each tapped push, starting with one that launched the app.
   * Returns a function that unsubscribes.
   */
  watchTaps: (listener: (data: unknown) => void) => () => void;
};

// The `defaultChannel` of app.config.ts.
const ANDROID_CHANNEL_ID = "account";

Notifications.setNotificationHandler({
  handleNotification: () =>
    Promise.resolve({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
});

function toPushPermission({
  granted,
  canAskAgain,
}: Notifications.NotificationPermissionsStatus): PushPermission {
  if (granted) {
    return "granted";
  }
  return canAskAgain ? "requestable" : "blocked";
}

// Android 13 shows no permission prompt until a channel exists. iOS ignores the call.
function createChannel() {
  return Notifications.setNotificationChannelAsync(ANDROID_CHANNEL_ID, {
    name: "Account activity",
    importance: Notifications.AndroidImportance.HIGH,
  });
}

export const nativePushNotifications: PushNotifications = {
  async getPermission() {
    return toPushPermission(await Notifications.getPermissionsAsync());
  },
  async requestPermission() {
    await createChannel();
    return toPushPermission(await Notifications.requestPermissionsAsync());
  },
  async getDevice() {
    await createChannel();
    const token = await Notifications.getDevicePushTokenAsync().catch(
      () => null,
    );
    return token?.type === "android" || token?.type === "ios"
      ? { platform: token.type, deviceToken: String(token.data) }
      : null;
  },
  watchTaps(listener) {
    function reportTap(response: Notifications.NotificationResponse | null) {
      if (response) {
        Notifications.clearLastNotificationResponse();
        listener(response.notification.request.content.data);
      }
    }
    reportTap(Notifications.getLastNotificationResponse());
    const subscription =
      Notifications.addNotificationResponseReceivedListener(reportTap);
    return () => subscription.remove();
  },
};
