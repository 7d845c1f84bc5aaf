import type { PropsWithChildren } from "react";

import { Banner } from "@/components/Banner";
import { Button } from "@/components/Button";
import { useBiometricCheck } from "@/hooks/useBiometricCheck";

export function BiometricGate({ children }: PropsWithChildren) {
  const { status, startCheck } = useBiometricCheck("Confirm it’s you");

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
        onPress={startCheck}
      />
    </>
  );
}
