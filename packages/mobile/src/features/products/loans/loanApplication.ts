import type {
  LoanEligibilityResponse,
  LoanTermResponse,
} from "@canji/api-client";
import { parseISO } from "date-fns/parseISO";

import type { AmountShortcut } from "@/components/AmountShortcuts";
import { validateAmount } from "@/features/money/amounts/validateAmount";
import { FIAT_DECIMALS } from "@/utils/currencies";
import { Decimal, truncateDecimal } from "@/utils/decimal";
import { formatInputText, formatNaira } from "@/utils/formatAmount";
import { formatDate } from "@/utils/formatDate";

/** The fields that an application shares with a `LoanResponse`. */
export type LoanCost = Omit<LoanTermResponse, "dueAt" | "dueDate"> & {
  principalNgn: string;
  interestNgn: string;
  totalNgn: string;
};

export function getTerm(
  terms: LoanTermResponse[],
  tenorDays: number,
): LoanTermResponse {
  const term = terms.find((candidate) => candidate.tenorDays === tenorDays);
  if (!term) {
    throw new Error(`terms has no entry for tenorDays=${tenorDays}`);
  }
  return term;
}

/** Flat interest on `amount`, rounded down once, as the server charges it. */
export function calculateLoanCost(
  amount: string,
  term: LoanTermResponse,
): LoanCost {
  const principal = Decimal(amount);
  const interestNgn = truncateDecimal(
    principal.times(term.ratePct).div(100),
    FIAT_DECIMALS,
  );
  return {
    ...term,
    principalNgn: principal.toFixed(),
    interestNgn,
    totalNgn: principal.plus(interestNgn).toFixed(),
  };
}

/** Returns the message for an `amount` that is outside the offer. Zero has no message. */
export function validatePrincipal(
  amount: string,
  { minimumNgn, limitNgn }: LoanEligibilityResponse,
): string | undefined {
  return validateAmount(
    { amount, assetCode: "NGN" },
    {
      minimum: minimumNgn,
      maximum: limitNgn,
      messages: {
        below_minimum: `The smallest loan is ${formatNaira(minimumNgn)}.`,
        above_maximum: `That’s over your limit of ${formatNaira(limitNgn)}.`,
      },
    },
  )?.message;
}

export function listPrincipalShortcuts({
  minimumNgn,
  limitNgn,
}: LoanEligibilityResponse): AmountShortcut[] {
  return [minimumNgn, Decimal(limitNgn).div(2), limitNgn]
    .map((amount) => formatInputText(amount, "NGN"))
    .map((text) => ({ label: formatNaira(text), text }));
}

/** Returns the Lagos date. East of Lagos, the local date of `dueAt` is a day later. */
export function formatDueDate({ dueDate }: LoanTermResponse): string {
  return formatDate(parseISO(dueDate));
}

export function describeLateTerms(ineligibilityDays: number): string {
  return `If you’re late, bank and USSD deposits go to the loan first, and you can’t borrow for ${ineligibilityDays} days after you repay.`;
}
