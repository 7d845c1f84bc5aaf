import type {
  FundingDetails,
  TransactionResponse,
  WithdrawalDetails,
} from "@canji/api-client";

import { describeRefund } from "./describeDebitOutcome";

type BankOutcome = { heading?: string; explanation?: string };

/** Returns the labels that replace the general ones of the status, for a withdrawal or a funding. */
export function describeBankOutcome(
  transaction: TransactionResponse,
): BankOutcome {
  const { details } = transaction;
  if (details.kind === "withdrawal") {
    return describeWithdrawalOutcome(transaction, details);
  }
  return details.kind === "funding"
    ? describeFundingOutcome(transaction, details)
    : {};
}

/** False for a withdrawal that staff rejected before submission, or that the bank later paid. */
export function isReturnedByBank({
  status,
  timeline,
  latePayment,
}: TransactionResponse): boolean {
  return (
    status === "reversed" &&
    !latePayment &&
    timeline.some(({ step }) => step === "submitted")
  );
}

function describeWithdrawalOutcome(
  transaction: TransactionResponse,
  { bankName }: WithdrawalDetails,
): BankOutcome {
  const { status, latestStep, timeline } = transaction;
  if (status === "pending" && latestStep !== "held") {
    return {
      explanation:
        "Most banks pay within a minute. If yours is slow, your money is safe, and we’ll tell you when it’s paid.",
    };
  }

  if (isReturnedByBank(transaction)) {
    const cause = timeline.some(({ step }) => step === "completed")
      ? `${bankName} confirmed this payment, then sent it back.`
      : `${bankName} couldn’t pay this account.`;
    return {
      explanation: `${cause} ${describeRefund(transaction)} Try again, or use another account.`,
    };
  }
  return {};
}

function describeFundingOutcome(
  { status }: TransactionResponse,
  { dialString }: FundingDetails,
): BankOutcome {
  if (status === "pending") {
    return dialString
      ? { heading: "Dial to pay" }
      : {
          explanation:
            "The bank has told us about this payment. We’ll add it to your wallet as soon as it clears.",
        };
  }
  if (status === "failed" && dialString) {
    return {
      heading: "This code expired",
      explanation:
        "No money arrived in time. If your bank did take it, we’ll add it to your wallet when it reaches us.",
    };
  }
  return {};
}
