import { useEffect, useState, type PropsWithChildren } from "react";

import { Banner } from "@/components/Banner";
import { Button } from "@/components/Button";
import { useServices } from "@/hooks/useServices";
import { useAppSelector } from "@/store/hooks";

/** Shows its children after a biometric check, where one is enrolled and switched on. */
export function BiometricGate({ children }: PropsWithChildren) {
  const { biometrics } = useServices();
  const isEnabled = useAppSelector(
    (state) => state.preferences.areBiometricsEnabled,
  );
  const [status, setStatus] = useState<"checking" | "passed" | "failed">(
    isEnabled ? "checking" : "passed",
  );

  useEffect(() => {
    async function checkBiometrics() {
      const hasPassed =
        !(await biometrics.isEnrolled()) ||
        (await biometrics.authenticateUser("Confirm it’s you"));
      setStatus(hasPassed ? "passed" : "failed");
    }
    if (status === "checking") {
      checkBiometrics().catch(() => setStatus("failed"));
    }
  }, [biometrics, status]);

  if (status === "passed") {
    return children;
  }
  return (
    <>
      {status === "failed" && (
        <Banner
          tone="warning"
          message="We couldn’t confirm it’s you. Nothing left your wallet."
        />
      )}
      <Button
        label="Try again"
        icon="shield"
        isLoading={status === "checking"}
        onPress={() => setStatus("checking")}
      />
    </>
  );
}
