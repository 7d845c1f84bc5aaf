import type { PropsWithChildren, ReactNode } from "react";

import { Banner } from "@/components/Banner";
import { Button } from "@/components/Button";
import { useBiometricCheck } from "@/hooks/useBiometricCheck";

/** `alternative` is a way to authorize that needs no check, and shows until the check passes. */
export function BiometricGate({
  alternative,
  children,
}: PropsWithChildren<{ alternative?: ReactNode }>) {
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
      {alternative}
    </>
  );
}
