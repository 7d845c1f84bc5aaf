import { modelName, osName } from "expo-device";

/** Names this phone in the user's lists of sessions and passkeys. */
export function getDeviceName(): string {
  return modelName || `${osName ?? "Unknown"} device`;
}
