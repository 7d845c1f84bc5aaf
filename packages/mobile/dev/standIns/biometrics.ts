import type { Biometrics } from "@/services/biometrics";

export const unavailableBiometrics: Biometrics = {
  isEnrolled: () => Promise.resolve(false),
  hasScreenLock: () => Promise.resolve(false),
  authenticateUser: () => Promise.resolve(false),
};

const STORAGE_KEY = "canji.biometrics";

/** Set the storage item to "pass" or "fail" to act as a phone with biometrics enrolled. */
export const browserBiometrics: Biometrics = {
  isEnrolled: () => Promise.resolve(localStorage.getItem(STORAGE_KEY) !== null),
  hasScreenLock: () => browserBiometrics.isEnrolled(),
  authenticateUser: () =>
    Promise.resolve(localStorage.getItem(STORAGE_KEY) === "pass"),
};
