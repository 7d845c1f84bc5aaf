import * as LocalAuthentication from "expo-local-authentication";

/** A check on the device only. It authorizes nothing on the server. */
export type Biometrics = {
  isEnrolled: () => Promise<boolean>;
  hasScreenLock: () => Promise<boolean>;
  /** Asks for the screen lock if biometrics are missing or fail. */
  authenticateUser: (promptMessage: string) => Promise<boolean>;
};

export const nativeBiometrics: Biometrics = {
  isEnrolled: () => LocalAuthentication.isEnrolledAsync(),
  hasScreenLock: async () =>
    (await LocalAuthentication.getEnrolledLevelAsync()) !==
    LocalAuthentication.SecurityLevel.NONE,
  authenticateUser: async (promptMessage) =>
    (await LocalAuthentication.authenticateAsync({ promptMessage })).success,
};
