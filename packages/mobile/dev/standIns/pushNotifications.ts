import AsyncStorage from "@react-native-async-storage/async-storage";
import { randomUUID } from "expo-crypto";

import type { PushNotifications } from "@/services/pushNotifications";

const STORAGE_KEY = "canji.deviceToken";

/** Registers a random device token. The simulator page lists the pushes sent to it. */
export const simulatedPushNotifications: PushNotifications = {
  async getPermission() {
    return (await AsyncStorage.getItem(STORAGE_KEY))
      ? "granted"
      : "requestable";
  },
  async requestPermission() {
    await AsyncStorage.setItem(STORAGE_KEY, randomUUID());
    return "granted";
  },
  async getDevice() {
    const deviceToken = await AsyncStorage.getItem(STORAGE_KEY);
    return deviceToken ? { platform: "android", deviceToken } : null;
  },
  watchTaps: () => () => {},
};
