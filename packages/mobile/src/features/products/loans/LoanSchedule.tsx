import type { LoanResponse } from "@canji/api-client";

import { AmountText } from "@/components/AmountText";
import { StatusTimeline, type TimelineStep } from "@/components/StatusTimeline";
import { formatDate } from "@/utils/formatDate";
import { formatCount } from "@/utils/formatText";

const REPAYMENT_STATES = {
  applied: "upcoming",
  approved: "upcoming",
  rejected: "upcoming",
  cancelled: "upcoming",
  disbursed: "current",
  overdue: "failed",
  repaid: "done",
} as const;

export function LoanSchedule({ loan }: { loan: LoanResponse }) {
  const { status, disbursedAt, closedAt, dueAt, tenorDays } = loan;
  const endTime = closedAt ?? dueAt;

  return (
    <StatusTimeline
      steps={[
        { label: "Applied", state: "done", time: formatDate(loan.createdAt) },
        createAmountStep(loan.principalNgn, {
          label: "to your wallet",
          state: disbursedAt ? "done" : "current",
          time: disbursedAt ? formatDate(disbursedAt) : "On approval",
        }),
        createAmountStep(
          disbursedAt && !closedAt ? loan.outstanding : loan.totalNgn,
          {
            label: getRepaymentLabel(loan),
            state: REPAYMENT_STATES[status] ?? "upcoming",
            time: endTime
              ? formatDate(endTime)
              : `${formatCount(tenorDays, "day")} later`,
          },
        ),
      ]}
    />
  );
}

function getRepaymentLabel({ status, isRepaidLate }: LoanResponse): string {
  if (isRepaidLate) {
    return "repaid late";
  }
  return status === "repaid" || status === "overdue" ? status : "due";
}

/** Prefixes `amount` to the label of `step`. */
function createAmountStep(amount: string, step: TimelineStep): TimelineStep {
  const color = step.state === "upcoming" ? "textMuted" : "text";
  const label = (
    <>
      <AmountText
        amount={amount}
        code="NGN"
        variant="labelStrong"
        precision="compact"
        color={color}
      />{" "}
      {step.label}
    </>
  );
  return { ...step, label };
}
