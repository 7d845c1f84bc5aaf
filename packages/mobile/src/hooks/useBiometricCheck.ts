import { useEffect, useState } from "react";

import { useAppSelector } from "@/store/hooks";

import { useServices } from "./useServices";

/** A biometric check that passes at once where none is enrolled or the setting is off. */
export function useBiometricCheck(
  promptMessage: string,
  { startsOnMount = true } = {},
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
      const hasPassed =
        !(await biometrics.isEnrolled()) ||
        (await biometrics.authenticateUser(promptMessage));
      setStatus(hasPassed ? "passed" : "failed");
    }
    if (status === "checking") {
      checkBiometrics().catch(() => setStatus("failed"));
    }
  }, [biometrics, promptMessage, status]);

  return {
    status,
    startCheck: () => setStatus(isEnabled ? "checking" : "passed"),
  };
}
