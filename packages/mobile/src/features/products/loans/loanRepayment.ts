import type { LoanResponse } from "@canji/api-client";

import type { AmountShortcut } from "@/components/AmountShortcuts";
import { Decimal, isPositive, parseKeypadText } from "@/utils/decimal";
import { formatInputText } from "@/utils/formatAmount";

export type Repayment = ReturnType<typeof evaluateRepayment>;

export function isRepayable({ status }: LoanResponse): boolean {
  return status === "disbursed" || status === "overdue";
}

/** Checks keypad `text` against what is owed and what the wallet holds. */
export function evaluateRepayment(
  text: string,
  loan: LoanResponse,
  available: string,
) {
  const { outstanding } = loan;
  const amount = parseKeypadText(text);
  const exceedsOutstanding = amount.gt(outstanding);
  const exceedsAvailable = !exceedsOutstanding && amount.gt(available);
  return {
    loan,
    amount: amount.toFixed(),
    outstandingAfter: exceedsOutstanding
      ? "0"
      : Decimal(outstanding).minus(amount).toFixed(),
    exceedsOutstanding,
    exceedsAvailable,
    isValid: amount.gt(0) && !exceedsOutstanding && !exceedsAvailable,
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
    ...(isBalanceShort ? [{ label: "My balance", amount: available }] : []),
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
