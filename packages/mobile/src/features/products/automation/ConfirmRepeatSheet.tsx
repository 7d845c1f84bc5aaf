import {
  api,
  hasErrorCode,
  type InstructionRules,
  type ScheduledPayment,
  type ScheduleResponse,
} from "@canji/api-client";

import { AmountRow, DetailRow } from "@/components/DetailList";
import {
  ConfirmPaymentSheet,
  type ConfirmPaymentSheetProps,
} from "@/features/money/payments/ConfirmPaymentSheet";
import { useIsCompactHeight } from "@/hooks/useIsCompactHeight";
import type { Recurrence } from "@/routes/automation";
import { useAppDispatch } from "@/store/hooks";
import { Decimal } from "@/utils/decimal";
import { formatAmount, formatPercent } from "@/utils/formatAmount";

import { PaymentIcon } from "./InstructionIcon";
import { formatRunDate, getFirstRunDate } from "./recurrence";
import {
  buildPaymentRequest,
  getCost,
  getPaymentName,
  getPaymentNoun,
  getRepeatLabel,
} from "./scheduledPayment";
import {
  ApprovalNote,
  PayeeRows,
  TERMS_ICON_SIZE,
  TermsCard,
} from "./TermsCard";

type ConfirmRepeatSheetProps = Pick<
  ConfirmPaymentSheetProps,
  "isOpen" | "onClose" | "interruption"
> & {
  payment: ScheduledPayment;
  recurrence: Recurrence;
  rules: InstructionRules;
  editedSchedule?: ScheduleResponse;
};

export function ConfirmRepeatSheet({
  payment,
  recurrence,
  rules,
  editedSchedule,
  ...sheetProps
}: ConfirmRepeatSheetProps) {
  const dispatch = useAppDispatch();
  const isCompact = useIsCompactHeight();
  const cost = getCost(payment);
  const noun = getPaymentNoun(payment);
  // An edit keeps the date of an occurrence that is overdue, which makes the server pay it now.
  const startDate =
    recurrence.startDate === editedSchedule?.nextRunDate
      ? recurrence.startDate
      : getFirstRunDate(recurrence, rules.earliestRunDate);

  return (
    <ConfirmPaymentSheet
      {...sheetProps}
      title={editedSchedule ? "Confirm changes" : `Confirm repeat ${noun}`}
      requirements={{
        assetCodes: "assetCode" in payment ? [payment.assetCode] : [],
      }}
      payment={{
        path: editedSchedule
          ? `/v1/schedules/${editedSchedule.id}/edit`
          : "/v1/schedules",
        body: {
          ...recurrence,
          startDate,
          payment: buildPaymentRequest(payment),
        },
        resourceType: "instruction",
        description: `Repeat of ${formatAmount(cost.amount, cost.code)}: ${getPaymentName(payment)}`,
      }}
      onError={(error) =>
        hasErrorCode(error, "plan_changed") &&
        dispatch(api.util.invalidateTags(["Billers"]))
      }
    >
      <TermsCard
        leading={<PaymentIcon payment={payment} size={TERMS_ICON_SIZE} />}
        label={getRepeatLabel(payment, recurrence.frequency)}
        cost={{ ...cost, isAlwaysVisible: true }}
      >
        <PayeeRows payment={payment} />
        <DetailRow
          label={`${editedSchedule ? "Next" : "First"} ${noun}`}
          value={describeStart(startDate, rules, editedSchedule)}
        />
        {payment.kind === "buy" && (
          <AmountRow
            label={`Fee each time (${formatPercent(rules.tradeFeePct)})`}
            amount={Decimal(cost.amount)
              .times(rules.tradeFeePct)
              .div(100)
              .toFixed()}
            code="NGN"
            isAlwaysVisible
          />
        )}
        {!isCompact && <DetailRow label="Ends" value="When you stop it" />}
      </TermsCard>
      <ApprovalNote>{`Your PIN approves each of these ${noun}s.\nYou can skip or stop them at any time.`}</ApprovalNote>
    </ConfirmPaymentSheet>
  );
}

function describeStart(
  startDate: string,
  rules: InstructionRules,
  editedSchedule: ScheduleResponse | undefined,
): string {
  if (editedSchedule?.status === "paused") {
    return "After you resume it";
  }
  return startDate < rules.earliestRunDate ? "Now" : formatRunDate(startDate);
}
