import type { PropsWithChildren } from "react";

import { OfflineBanner } from "@/components/Banner";
import { PinPad } from "@/components/PinPad";
import { Sheet, type SheetProps } from "@/components/Sheet";
import { Text } from "@/components/Text";
import { useIsOnline } from "@/hooks/useIsOnline";

import { usePinCheck } from "./usePinCheck";

type PinPromptProps = {
  /** Sends the request with `unwrap()`, so that an API error rejects. The caller closes the sheet. */
  onSubmit: (pin: string) => Promise<unknown>;
};

/** Asks for the PIN for an action that is not a payment. Payments use `ConfirmPaymentSheet`. */
export function PinPromptSheet({
  message,
  onSubmit,
  children,
  ...sheetProps
}: PropsWithChildren<SheetProps & PinPromptProps & { message: string }>) {
  const isOnline = useIsOnline();
  return (
    <Sheet {...sheetProps}>
      <Text color="textMuted">{message}</Text>
      {children}
      {isOnline ? (
        <PinPrompt onSubmit={onSubmit} />
      ) : (
        <OfflineBanner message="Reconnect to continue." />
      )}
    </Sheet>
  );
}

/** The prompt mounts with the sheet's content, so each opening starts without an error. */
function PinPrompt({ onSubmit }: PinPromptProps) {
  return <PinPad prompt="Enter your PIN" {...usePinCheck(onSubmit)} />;
}
