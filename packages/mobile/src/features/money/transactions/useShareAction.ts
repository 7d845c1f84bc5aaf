import { useEffect } from "react";

import type { ButtonProps } from "@/components/Button";
import { useIsOnline } from "@/hooks/useIsOnline";
import { useShareDocument } from "@/hooks/useShareDocument";
import { useToast } from "@/hooks/useToast";
import { describeError } from "@/utils/describeError";

/** Shares the receipt as an image, which also creates the page that its QR code opens. */
export function useShareAction(transactionId: string): ButtonProps {
  const isOnline = useIsOnline();
  const showToast = useToast();
  const { submitAction, isSubmitting, error } = useShareDocument();

  useEffect(() => {
    if (error) {
      // Beside a payment, a bare error would read as that payment's failure.
      showToast(`The receipt wasn’t shared. ${describeError(error)}`);
    }
  }, [error, showToast]);

  return {
    label: "Share receipt",
    isLoading: isSubmitting,
    onPress: () =>
      isOnline
        ? submitAction({
            path: `/v1/transactions/${transactionId}/shared-receipt`,
          })
        : showToast("You’re offline. Reconnect to share this receipt."),
  };
}
