import * as LocalAuthentication from "expo-local-authentication";

/** A check on the device only. It authorizes nothing on the server. */
export type Biometrics = {
  isEnrolled: () => Promise<boolean>;
  authenticateUser: (promptMessage: string) => Promise<boolean>;
};

export const nativeBiometrics: Biometrics = {
  isEnrolled: () => LocalAuthentication.isEnrolledAsync(),
  authenticateUser: async (promptMessage) =>
    (await LocalAuthentication.authenticateAsync({ promptMessage })).success,
};
