import type { ApiError, PasskeyAssertion } from "@canji/api-client";
import type { PropsWithChildren, ReactNode } from "react";

import { PinPad } from "@/components/PinPad";
import { Sheet, type SheetProps } from "@/components/Sheet";
import { useAppNavigation } from "@/hooks/useAppNavigation";
import { useAppSelector } from "@/store/hooks";
import {
  selectHasUnresolvedPayment,
  type Payment,
  type SentPayment,
} from "@/store/paymentSlice";
import { describeError } from "@/utils/describeError";

import { BiometricGate } from "./BiometricGate";
import { PaymentBlockerBanner } from "./PaymentBlockerBanner";
import { PaymentErrorBanner } from "./PaymentErrorBanner";
import { isCredentialError } from "./sendPayment";
import { UnresolvedPaymentBanner } from "./UnresolvedPaymentBanner";
import {
  usePaymentBlocker,
  type PaymentRequirements,
} from "./usePaymentBlocker";
import { usePaymentSubmission } from "./usePaymentSubmission";

export type ConfirmPaymentSheetProps = SheetProps & {
  /** A `SentPayment` is the retry of the unresolved payment. */
  payment: Payment | SentPayment;
  /** The sheet checks these for as long as it is open. */
  requirements?: PaymentRequirements;
  onError?: (error: ApiError) => void;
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
  requirements,
  onError,
  interruption,
  renderPasskeyButton,
  title,
  onClose,
  children,
  ...sheetProps
}: PropsWithChildren<ConfirmPaymentSheetProps>) {
  const navigation = useAppNavigation();
  const blocker = usePaymentBlocker(requirements);
  const hasUnresolvedPayment = useAppSelector(selectHasUnresolvedPayment);
  const isRetry = "idempotencyKey" in payment;
  const { submitPayment, isSubmitting, getError, clearError } =
    usePaymentSubmission(onError);
  const error = getError(payment);
  const activeInterruption = isSubmitting ? undefined : interruption;

  function renderAuthorization() {
    if (!isSubmitting && hasUnresolvedPayment && !isRetry) {
      return <UnresolvedPaymentBanner />;
    }
    if (!isSubmitting && blocker) {
      return <PaymentBlockerBanner blocker={blocker} />;
    }
    return (
      <>
        {!isCredentialError(error) && <PaymentErrorBanner error={error} />}
        <BiometricGate>
          <PinPad
            prompt="Enter your PIN"
            error={isCredentialError(error) ? describeError(error) : undefined}
            isSubmitting={isSubmitting}
            onComplete={(pin) => submitPayment(payment, { pin })}
            onForgotPin={() => navigation.navigate("ForgotPin")}
          />
        </BiometricGate>
        {renderPasskeyButton?.({
          disabled: isSubmitting,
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
        clearError();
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
