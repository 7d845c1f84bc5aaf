import type { RemittanceResponse } from "@canji/api-client";

import { UPDATE_FOR_DETAILS } from "@/components/ResultHeader";
import {
  describeUnknownStatus,
  type StatusTagProps,
} from "@/components/StatusTag";
import type { CoinSymbol } from "@/svgs/CoinIllustration";
import { isPositive } from "@/utils/decimal";
import { formatDate, formatTime } from "@/utils/formatDate";

type RemittanceLabels = {
  tag: StatusTagProps;
  symbol: CoinSymbol;
  heading: string;
  explanation: string;
};

export function describeRemittance(
  transfer: RemittanceResponse,
): RemittanceLabels {
  const isUncredited = ["pending", "received"].includes(transfer.status);
  if (isUncredited && transfer.isUnderReview) {
    return describeReview(transfer);
  }
  switch (transfer.status) {
    case "pending":
      return {
        tag: { label: "Pending", tone: "warning" },
        symbol: "pending",
        ...describePending(transfer),
      };
    case "received":
      return {
        tag: { label: "On hold", tone: "info" },
        symbol: "lock",
        heading: "Received and on hold",
        explanation: describeHold(transfer),
      };
    case "credited":
      return {
        tag:
          transfer.disputeStatus === "open"
            ? { label: "Disputed", tone: "warning" }
            : { label: "Credited", tone: "success" },
        symbol: "success",
        heading: "Added to your wallet",
        explanation: describeCredit(transfer),
      };
    case "failed":
      return describeFailure(transfer);
    default: {
      const tag = describeUnknownStatus(transfer.status);
      return {
        tag,
        symbol: "update",
        heading: tag.label,
        explanation: UPDATE_FOR_DETAILS,
      };
    }
  }
}

function describeReview({
  disputeStatus,
}: RemittanceResponse): RemittanceLabels {
  const cause = disputeStatus
    ? "The sender disputed this payment with PayPal."
    : "PayPal is checking this payment again.";
  return {
    tag: { label: "Being reviewed", tone: "warning" },
    symbol: "lock",
    heading: "Being reviewed",
    explanation: `${cause} It stays on hold until the review ends, and may go back to them. We’ll tell you either way.`,
  };
}

function describePending({ pendingReason }: RemittanceResponse) {
  return pendingReason === "not_usd"
    ? {
        heading: "Not sent in dollars",
        explanation:
          "We can only add US dollars to your wallet, so our team will return this to the sender. Ask them to pay through your link.",
      }
    : {
        heading: "PayPal is clearing it",
        explanation:
          "A payment from a bank account can take a few days. We’ll tell you when it arrives, less PayPal’s fee.",
      };
}

function describeHold({
  heldUntil,
  refundedAmount,
}: RemittanceResponse): string {
  const deadline = heldUntil
    ? `by ${formatDate(heldUntil)}, ${formatTime(heldUntil)}`
    : "soon";
  if (isPositive(refundedAmount)) {
    return `PayPal returned part of this payment to the sender. The rest will be in your wallet ${deadline}.`;
  }
  return `It will be in your wallet ${deadline}. We hold larger amounts for a short time, because senders can dispute PayPal payments.`;
}

function describeCredit({
  disputeStatus,
  refundedAmount,
  convertToNgn,
  ngnAmount,
}: RemittanceResponse): string {
  if (disputeStatus === "open") {
    return "The sender has disputed this payment. If PayPal returns it to them, we’ll take it from your wallet.";
  }
  if (isPositive(refundedAmount)) {
    return "PayPal returned part of this payment to the sender. The rest is yours.";
  }
  if (ngnAmount !== null) {
    return "We converted it, as you asked, and added it to your Naira balance.";
  }
  return convertToNgn
    ? "We couldn’t convert it when it arrived, so we added it to your dollar balance."
    : "We added it to your dollar balance.";
}

function describeFailure({
  chargedBackAmount,
}: RemittanceResponse): RemittanceLabels {
  return isPositive(chargedBackAmount)
    ? {
        tag: { label: "Taken back", tone: "danger" },
        symbol: "returned",
        heading: "Taken back by PayPal",
        explanation:
          "PayPal returned this payment to the sender, so it’s no longer yours. If that’s a surprise, ask them or contact us.",
      }
    : {
        tag: { label: "Failed", tone: "danger" },
        symbol: "failure",
        heading: "This didn’t arrive",
        explanation:
          "PayPal declined this payment or returned it to the sender. Your balance didn’t change.",
      };
}
