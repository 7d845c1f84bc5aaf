import * as LocalAuthentication from "expo-local-authentication";
import { Platform } from "react-native";

/** A check on the device only. It authorizes nothing on the server. */
export type Biometrics = {
  isEnrolled: () => Promise<boolean>;
  authenticateUser: (promptMessage: string) => Promise<boolean>;
};

export const nativeBiometrics: Biometrics = {
  // On iOS a passcode counts, or revoking the app's Face ID permission would remove the lock.
  isEnrolled: async () =>
    Platform.OS === "ios"
      ? (await LocalAuthentication.getEnrolledLevelAsync()) !==
        LocalAuthentication.SecurityLevel.NONE
      : LocalAuthentication.isEnrolledAsync(),
  authenticateUser: async (promptMessage) =>
    (await LocalAuthentication.authenticateAsync({ promptMessage })).success,
};
