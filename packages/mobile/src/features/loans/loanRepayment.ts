import type { LoanResponse } from "@canji/api-client";

import { FIAT_DECIMALS } from "@/utils/currencies";
import {
  Decimal,
  isPositive,
  parseKeypadText,
  truncateDecimal,
} from "@/utils/decimal";

import type { AmountShortcut } from "./AmountShortcuts";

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
    {
      label: "Half",
      text: truncateDecimal(Decimal(outstanding).div(2), FIAT_DECIMALS),
    },
    ...(isBalanceShort
      ? [{ label: "My balance", text: Decimal(available).toFixed() }]
      : []),
    { label: "Pay in full", text: Decimal(outstanding).toFixed() },
  ];
}

export function calculateRepaidShare({ totalNgn, outstanding }: LoanResponse) {
  const amount = Decimal(totalNgn).minus(outstanding);
  return {
    amount: amount.toFixed(),
    fraction: amount.div(totalNgn).toNumber(),
  };
}
