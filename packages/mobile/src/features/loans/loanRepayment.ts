import type { LoanRepaymentRequest } from "@canji/api-client";

import type { Payment } from "@/store/paymentSlice";
import { FIAT_DECIMALS } from "@/utils/currencies";
import {
  Decimal,
  isPositive,
  parseKeypadText,
  truncateDecimal,
} from "@/utils/decimal";
import { formatAmount } from "@/utils/formatAmount";

export type RepaymentBounds = { outstanding: string; available: string };

/** Checks keypad `text` against what is owed and what the wallet holds. */
export function evaluateRepayment(
  text: string,
  { outstanding, available }: RepaymentBounds,
) {
  const amount = parseKeypadText(text);
  const exceedsOutstanding = amount.gt(outstanding);
  const exceedsAvailable = !exceedsOutstanding && amount.gt(available);
  return {
    amount: amount.toFixed(),
    outstandingAfter: exceedsOutstanding
      ? "0"
      : Decimal(outstanding).minus(amount).toFixed(),
    exceedsOutstanding,
    exceedsAvailable,
    isValid: amount.gt(0) && !exceedsOutstanding && !exceedsAvailable,
  };
}

export function listRepaymentShortcuts({
  outstanding,
  available,
}: RepaymentBounds) {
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

export function buildRepaymentPayment(loanId: string, amount: string): Payment {
  return {
    path: "/v1/loan-repayments",
    body: { loanId, amount } satisfies Omit<LoanRepaymentRequest, "pin">,
    resourceType: "transaction",
    description: `${formatAmount(amount, "NGN")} towards your loan`,
  };
}
