import type {
  TransactionResponse,
  TransactionSummary,
} from "@canji/api-client";

import { UPDATE_FOR_DETAILS } from "@/components/ResultHeader";
import type { Illustration } from "@/svgs/CoinIllustration";
import { formatUnknownValue } from "@/utils/formatText";

import { describeBankOutcome } from "./describeBankOutcome";
import {
  describeDelay,
  describeLatePayment,
  describeRefund,
} from "./describeDebitOutcome";
import { describeTransaction } from "./describeTransaction";
import { getSuccessIllustration } from "./getSuccessIllustration";

type Outcome = Illustration & {
  heading: string;
  /** Says what happened and whether money moved, where the heading alone does not. */
  explanation?: string;
};

export function describeOutcome(
  transaction: TransactionResponse,
  { isFrozen, isPaused = false }: { isFrozen: boolean; isPaused?: boolean },
): Outcome {
  const { status, latestStep, isCredit } = transaction;
  const isQueued =
    status === "pending" &&
    !isCredit &&
    ["created", "released"].includes(latestStep);
  if (isFrozen && isQueued) {
    return {
      symbol: "lock",
      heading: "Paused",
      explanation:
        "Your account is frozen, so we haven’t sent this. The money is set aside until support unfreezes it.",
    };
  }
  if (isPaused && isQueued) {
    return {
      symbol: "pending",
      heading: "Waiting to be sent",
      explanation:
        "Payments like this are paused for now. The money is set aside, and we’ll send it as soon as they resume.",
    };
  }
  if (transaction.latePayment) {
    return {
      symbol: "success",
      ...describeLatePayment(transaction.latePayment),
    };
  }
  return {
    ...describeStatusOutcome(transaction),
    ...describeBankOutcome(transaction),
    ...describeDelay(transaction),
  };
}

function describeStatusOutcome(transaction: TransactionSummary): Outcome {
  if (transaction.details.kind === "chain" && transaction.details.isFrozen) {
    return {
      symbol: "lock",
      heading: "Deposit frozen",
      explanation:
        "Tether has frozen your deposit address, so we can’t add this to your wallet. Don’t use the address again, and contact support.",
    };
  }
  if (
    transaction.details.kind === "adjustment" &&
    transaction.details.reason === "recovery"
  ) {
    return {
      symbol: "returned",
      heading: describeTransaction(transaction).completedHeading,
      explanation: "We took this to settle an earlier payment.",
    };
  }
  switch (transaction.status) {
    case "completed":
      return {
        ...getSuccessIllustration(transaction),
        heading: describeTransaction(transaction).completedHeading,
      };
    case "pending":
      return transaction.latestStep === "held"
        ? {
            symbol: "pending",
            heading: "Being reviewed",
            explanation:
              "We check some payments to keep your account safe. The money is set aside, and we’ll tell you as soon as we’re done.",
          }
        : { symbol: "pending", heading: "On its way" };
    case "failed":
      return {
        symbol: "failure",
        heading: "This didn’t arrive",
        explanation: "No money was added to your wallet.",
      };
    case "reversed":
      return transaction.isCredit
        ? {
            symbol: "returned",
            heading: "Payment taken back",
            explanation: "This payment was returned to the sender.",
          }
        : {
            symbol: "returned",
            heading: "Money returned",
            explanation: `This payment didn’t go through. ${describeRefund(transaction)}`,
          };
    default:
      return {
        symbol: "update",
        heading: formatUnknownValue(transaction.status),
        explanation: UPDATE_FOR_DETAILS,
      };
  }
}
