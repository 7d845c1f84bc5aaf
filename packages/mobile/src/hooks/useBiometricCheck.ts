import { useEffect, useState } from "react";

import { useAppSelector } from "@/store/hooks";

import { useServices } from "./useServices";

/**
 * A biometric check that passes at once if the setting is off. Where no biometrics are enrolled
 * it also passes, unless `fallsBackToScreenLock` is true and the phone has a screen lock.
 */
export function useBiometricCheck(
  promptMessage: string,
  { startsOnMount = true, fallsBackToScreenLock = false } = {},
) {
  const { biometrics } = useServices();
  const isEnabled = useAppSelector(
    (state) => state.preferences.areBiometricsEnabled,
  );
  const [status, setStatus] = useState<"checking" | "passed" | "failed">(
    isEnabled && startsOnMount ? "checking" : "passed",
  );

  useEffect(() => {
    async function checkBiometrics() {
      const isRequired =
        (await biometrics.isEnrolled()) ||
        (fallsBackToScreenLock && (await biometrics.hasScreenLock()));
      const hasPassed =
        !isRequired || (await biometrics.authenticateUser(promptMessage));
      setStatus(hasPassed ? "passed" : "failed");
    }
    if (status === "checking") {
      checkBiometrics().catch(() => setStatus("failed"));
    }
  }, [biometrics, fallsBackToScreenLock, promptMessage, status]);

  return {
    status,
    startCheck: () => setStatus(isEnabled ? "checking" : "passed"),
  };
}
