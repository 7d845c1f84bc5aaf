import type { ApiError, PasskeyAssertion } from "@canji/api-client";
import type { PropsWithChildren, ReactNode } from "react";

import { OfflineBanner } from "@/components/Banner";
import { PinPad } from "@/components/PinPad";
import { Sheet, type SheetProps } from "@/components/Sheet";
import { useAppNavigation } from "@/hooks/useAppNavigation";
import { useIsOnline } from "@/hooks/useIsOnline";
import { useAppSelector } from "@/store/hooks";
import {
  selectHasUnresolvedPayment,
  type Payment,
  type SentPayment,
} from "@/store/paymentSlice";
import { describeError } from "@/utils/describeError";

import { BiometricGate } from "./BiometricGate";
import { PaymentErrorBanner } from "./PaymentErrorBanner";
import { isCredentialError } from "./sendPayment";
import { UnresolvedPaymentBanner } from "./UnresolvedPaymentBanner";
import { usePaymentSubmission } from "./usePaymentSubmission";

export type ConfirmPaymentSheetProps = SheetProps & {
  /** A `SentPayment` is the retry of the unresolved payment. */
  payment: Payment | SentPayment;
  onRefused?: (error: ApiError) => void;
  /** Replaces the summary and the PIN pad, unless the payment is already in flight. */
  interruption?: { title: string; content: ReactNode };
  renderPasskeyButton?: (props: {
    disabled: boolean;
    onAssertion: (assertion: PasskeyAssertion) => unknown;
  }) => ReactNode;
};

/** Authorizes and sends every payment, then opens its outcome. `children` is the summary. */
export function ConfirmPaymentSheet({
  payment,
  onRefused,
  interruption,
  renderPasskeyButton,
  title,
  onClose,
  children,
  ...sheetProps
}: PropsWithChildren<ConfirmPaymentSheetProps>) {
  const navigation = useAppNavigation();
  const isOnline = useIsOnline();
  const hasUnresolvedPayment = useAppSelector(selectHasUnresolvedPayment);
  const isRetry = "idempotencyKey" in payment;
  const { submitPayment, isSubmitting, getRefusal, clearRefusal } =
    usePaymentSubmission(onRefused);
  const error = getRefusal(payment);
  const activeInterruption = isSubmitting ? undefined : interruption;

  function renderAuthorization() {
    if (!isSubmitting && hasUnresolvedPayment && !isRetry) {
      return <UnresolvedPaymentBanner />;
    }
    if (!isSubmitting && !isOnline) {
      return <OfflineBanner />;
    }
    return (
      <>
        {!isCredentialError(error) && <PaymentErrorBanner error={error} />}
        <BiometricGate>
          <PinPad
            prompt="Enter your PIN"
            error={isCredentialError(error) ? describeError(error) : undefined}
            isSubmitting={isSubmitting}
            disabled={Boolean(error?.details.lockedUntil)}
            onComplete={(pin) => submitPayment(payment, { pin })}
            onForgotPin={() => navigation.navigate("ForgotPin")}
          />
        </BiometricGate>
        {renderPasskeyButton?.({
          disabled: isSubmitting || Boolean(error?.details.lockedUntil),
          onAssertion: (passkeyAssertion) =>
            submitPayment(payment, { passkeyAssertion }),
        })}
      </>
    );
  }

  return (
    <Sheet
      {...sheetProps}
      title={activeInterruption?.title ?? title}
      isDismissible={!isSubmitting}
      onClose={() => {
        clearRefusal();
        onClose();
      }}
    >
      {activeInterruption?.content ?? (
        <>
          {children}
          {renderAuthorization()}
        </>
      )}
    </Sheet>
  );
}
