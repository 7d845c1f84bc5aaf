import type { Biometrics } from "@/services/biometrics";

export const unavailableBiometrics: Biometrics = {
  isEnrolled: () => Promise.resolve(false),
  authenticateUser: () => Promise.resolve(false),
};
