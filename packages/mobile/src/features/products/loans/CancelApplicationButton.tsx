import { useCancelLoanMutation } from "@canji/api-client";
import { useState } from "react";

import { Button } from "@/components/Button";
import { ConfirmActionSheet } from "@/components/ConfirmActionSheet";
import { useIsOnline } from "@/hooks/useIsOnline";

export function CancelApplicationButton({ loanId }: { loanId: string }) {
  const isOnline = useIsOnline();
  const [isConfirming, setIsConfirming] = useState(false);
  const [cancelLoan, { error, isLoading }] = useCancelLoanMutation();

  async function cancelApplication() {
    const { data } = await cancelLoan({ loanId });
    if (data) {
      setIsConfirming(false);
    }
  }

  return (
    <>
      <Button
        label="Cancel application"
        variant="secondary"
        disabled={!isOnline}
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmActionSheet
        title="Cancel your application?"
        message="No money has moved, and you can apply again whenever you like."
        confirmLabel="Yes, cancel it"
        dismissLabel="Keep it"
        isOpen={isConfirming}
        isLoading={isLoading}
        error={error}
        onConfirm={cancelApplication}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
}
