import type { LoanResponse } from "@canji/api-client";

import type { AmountShortcut } from "@/components/AmountShortcuts";
import type { AmountEntry } from "@/features/money/amounts/useAmountEntry";
import { validateAmount } from "@/features/money/amounts/validateAmount";
import type { PaymentRequirements } from "@/features/money/payments/usePaymentBlocker";
import { Decimal, isPositive } from "@/utils/decimal";
import { formatInputText } from "@/utils/formatAmount";

export type Repayment = ReturnType<typeof evaluateRepayment>;

export function isRepayable({ status }: LoanResponse): boolean {
  return status === "disbursed" || status === "overdue";
}

export function getRepaymentRequirements(
  loan: LoanResponse,
): PaymentRequirements {
  return {
    allowsFrozen: true,
    unavailableMessage: isRepayable(loan)
      ? undefined
      : "This loan is already repaid. You owe nothing.",
  };
}

/** Checks `entry` against what is owed and what the wallet holds. */
export function evaluateRepayment(entry: AmountEntry, loan: LoanResponse) {
  const remainder = Decimal(loan.outstanding).minus(entry.amount);
  return {
    loan,
    amount: entry.amount,
    outstandingAfter: remainder.gt(0) ? remainder.toFixed() : "0",
    error: validateAmount(entry, {
      maximum: loan.outstanding,
      messages: { above_maximum: "That’s more than you owe." },
      source: entry.balance,
    }),
  };
}

export function listRepaymentShortcuts(
  { outstanding }: LoanResponse,
  available: string,
): AmountShortcut[] {
  const isBalanceShort =
    isPositive(available) && Decimal(available).lt(outstanding);
  return [
    { label: "Half", amount: Decimal(outstanding).div(2) },
    ...(isBalanceShort ? [{ label: "Available", amount: available }] : []),
    { label: "Pay in full", amount: outstanding },
  ].map(({ label, amount }) => ({
    label,
    text: formatInputText(amount, "NGN"),
  }));
}

export function calculateRepaidShare({ totalNgn, outstanding }: LoanResponse) {
  const amount = Decimal(totalNgn).minus(outstanding);
  return {
    amount: amount.toFixed(),
    fraction: amount.div(totalNgn).toNumber(),
  };
}
