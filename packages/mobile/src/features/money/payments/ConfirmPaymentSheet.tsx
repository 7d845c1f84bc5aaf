import type {
  ApiError,
  PasskeyAssertion,
  PaymentCredential,
} from "@canji/api-client";
import { Fragment, type PropsWithChildren, type ReactNode } from "react";

import { PinPad } from "@/components/PinPad";
import { Sheet, type SheetProps } from "@/components/Sheet";
import { useAppNavigation } from "@/hooks/useAppNavigation";
import { FontScaleLimitContext } from "@/hooks/useFontScale";
import { useIsCompactHeight } from "@/hooks/useIsCompactHeight";
import { useAppSelector } from "@/store/hooks";
import {
  isUnresolved,
  selectSentPayment,
  type Payment,
  type SentPayment,
} from "@/store/paymentSlice";
import { maxFontScales } from "@/theme";
import { describeError } from "@/utils/describeError";

import { BiometricGate } from "./BiometricGate";
import { PaymentBlockerBanner } from "./PaymentBlockerBanner";
import { PaymentErrorBanner } from "./PaymentErrorBanner";
import { isCredentialError } from "./sendPayment";
import { SentPaymentBanner } from "./SentPaymentBanner";
import {
  usePaymentBlocker,
  type PaymentRequirements,
} from "./usePaymentBlocker";
import { serializeRequest, usePaymentSubmission } from "./usePaymentSubmission";
import { useRefreshOnReview } from "./useRefreshOnReview";
import { useReviewScope } from "./useReviewScope";

export type PasskeyButtonProps = {
  disabled: boolean;
  /** Turns false once the sheet stops showing the payment that the button was pressed for. */
  isCurrent: () => boolean;
  onAssertion: (assertion: PasskeyAssertion) => unknown;
};

export type ConfirmPaymentSheetProps = SheetProps & {
  /** A `SentPayment` is the retry of the unresolved payment. */
  payment: Payment | SentPayment;
  /** The sheet checks these for as long as it is open. */
  requirements?: PaymentRequirements;
  onError?: (error: ApiError) => void;
  /** Replaces the summary and the PIN pad, unless the payment is already in flight. */
  interruption?: { title: string; content: ReactNode };
  renderPasskeyButton?: (props: PasskeyButtonProps) => ReactNode;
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
  const isCompact = useIsCompactHeight();
  const blocker = usePaymentBlocker(requirements);
  const sentPayment = useAppSelector(selectSentPayment);
  const isRetry = "idempotencyKey" in payment;
  const { submitPayment, isSubmitting, getError, clearError } =
    usePaymentSubmission(onError);
  const error = getError(payment);
  const activeInterruption = isSubmitting ? undefined : interruption;
  const activeBlocker = isSubmitting ? undefined : blocker;
  const earlierPayment = isSubmitting || isRetry ? undefined : sentPayment;
  const review = useReviewScope(
    sheetProps.isOpen && !activeInterruption && !activeBlocker
      ? serializeRequest(payment)
      : null,
  );
  useRefreshOnReview(sheetProps.isOpen);

  /** Nothing is paid but what the open sheet shows, however late `credential` arrives. */
  function authorizePayment(credential: PaymentCredential) {
    if (review.isCurrent()) {
      void submitPayment(payment, credential);
    }
  }

  function renderAuthorization() {
    if (activeBlocker) {
      return <PaymentBlockerBanner blocker={activeBlocker} />;
    }
    const passkeyButton = renderPasskeyButton?.({
      disabled: isSubmitting,
      isCurrent: review.isCurrent,
      onAssertion: (passkeyAssertion) => authorizePayment({ passkeyAssertion }),
    });
    // The key discards a biometric check and any PIN digits that were given for another review.
    return (
      <Fragment key={review.id}>
        {!isCredentialError(error) && <PaymentErrorBanner error={error} />}
        <BiometricGate alternative={isCompact && passkeyButton}>
          <PinPad
            prompt="Enter your PIN"
            promptAccessory={isCompact && passkeyButton}
            error={isCredentialError(error) ? describeError(error) : undefined}
            isSubmitting={isSubmitting}
            onComplete={(pin) => authorizePayment({ pin })}
            onForgotPin={() => navigation.navigate("ForgotPin")}
          />
        </BiometricGate>
        {!isCompact && passkeyButton}
      </Fragment>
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
      <FontScaleLimitContext value={maxFontScales.inline}>
        {activeInterruption?.content ?? (
          <>
            {children}
            {earlierPayment && <SentPaymentBanner />}
            {!isUnresolved(earlierPayment) && renderAuthorization()}
          </>
        )}
      </FontScaleLimitContext>
    </Sheet>
  );
}
