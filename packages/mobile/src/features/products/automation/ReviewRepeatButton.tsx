import type {
  InstructionOverview,
  ScheduledPayment,
  ScheduleResponse,
} from "@canji/api-client";
import { useState } from "react";

import { ErrorBanner } from "@/components/Banner";
import { Button } from "@/components/Button";
import { AmountErrorBanner } from "@/features/money/amounts/AmountErrorBanner";
import type { Recurrence } from "@/routes/automation";

import { ConfirmRepeatSheet } from "./ConfirmRepeatSheet";
import { OpenLimitBanner } from "./OpenLimitBanner";
import { useOverview } from "./useOverview";
import { useRepeatError } from "./useRepeatError";

const LABEL = "Review repeat";

type RepeatTerms = {
  recurrence: Recurrence;
  editedSchedule?: ScheduleResponse;
};

type ReviewRepeatButtonProps = RepeatTerms & {
  /** The payment is undefined while the form is incomplete or cannot be sent. */
  payment: ScheduledPayment | undefined;
  /** Opens the sheet on mount if the form is complete, which saves a tap after the When screen. */
  opensOnMount?: boolean;
};

/** Replaces a form's Review button while its payment repeats, and brings its own sheet. */
export function ReviewRepeatButton({
  payment,
  opensOnMount = true,
  ...terms
}: ReviewRepeatButtonProps) {
  const { data: overview, error, refetch } = useOverview();
  const isComplete = payment !== undefined && overview !== undefined;
  const [isOpen, setIsOpen] = useState(opensOnMount);
  if (isOpen && !isComplete) {
    setIsOpen(false);
  }

  return isComplete ? (
    <RepeatReview
      {...terms}
      payment={payment}
      overview={overview}
      isOpen={isOpen}
      onOpenChange={setIsOpen}
    />
  ) : (
    <>
      <ErrorBanner error={error} onRetry={refetch} />
      <Button label={LABEL} disabled onPress={() => setIsOpen(true)} />
    </>
  );
}

type RepeatReviewProps = RepeatTerms & {
  payment: ScheduledPayment;
  overview: InstructionOverview;
  isOpen: boolean;
  onOpenChange: (isOpen: boolean) => void;
};

function RepeatReview({
  overview: { rules, schedules },
  isOpen,
  onOpenChange,
  ...terms
}: RepeatReviewProps) {
  const amountError = useRepeatError(terms.payment, rules);
  const isAtLimit =
    !terms.editedSchedule && schedules.length >= rules.maxOpenCount;

  function renderErrorBanner() {
    if (isAtLimit) {
      return (
        <OpenLimitBanner maxOpenCount={rules.maxOpenCount} noun="repeats" />
      );
    }
    return amountError && <AmountErrorBanner error={amountError} />;
  }

  const errorBanner = renderErrorBanner();
  return (
    <>
      {!isOpen && errorBanner}
      <Button
        label={LABEL}
        disabled={Boolean(errorBanner)}
        onPress={() => onOpenChange(true)}
      />
      <ConfirmRepeatSheet
        {...terms}
        rules={rules}
        isOpen={isOpen}
        interruption={
          errorBanner && { title: "This can’t repeat", content: errorBanner }
        }
        onClose={() => onOpenChange(false)}
      />
    </>
  );
}
