import type {
  PaymentRequestStatus,
  PaymentRequestSummary,
} from "@canji/api-client";

import {
  describeUnknownStatus,
  type StatusTagProps,
} from "@/components/StatusTag";
import { describeError } from "@/utils/describeError";
import { formatCompactAmount } from "@/utils/formatAmount";
import { isolateText } from "@/utils/formatText";

const STATUS_TAGS: Record<PaymentRequestStatus, StatusTagProps> = {
  open: { label: "Waiting", tone: "warning" },
  paused: { label: "Paused", tone: "warning" },
  processing: { label: "Being paid", tone: "info" },
  paid: { label: "Paid", tone: "success" },
  declined: { label: "Declined", tone: "neutral" },
  cancelled: { label: "Cancelled", tone: "neutral" },
  expired: { label: "Expired", tone: "neutral" },
};

export function getStatusTag(status: PaymentRequestStatus): StatusTagProps {
  return STATUS_TAGS[status] ?? describeUnknownStatus(status);
}

/** Returns undefined for the user's own link until somebody pays it. */
export function getPartyName({
  counterparty,
}: PaymentRequestSummary): string | undefined {
  return counterparty
    ? isolateText(counterparty.nickname ?? counterparty.displayName)
    : undefined;
}

/** The amount, without the decimals of a whole fiat amount: "₦12,000". */
export function formatRequestedAmount({
  amount,
  assetCode,
}: PaymentRequestSummary): string {
  return formatCompactAmount(amount, assetCode);
}

/** Tells a payer why `request` cannot be paid. Returns undefined while it is open. */
export function describeClosedRequest({
  status,
  transactionId,
}: PaymentRequestSummary): string | undefined {
  if (status === "open") {
    return undefined;
  }
  if (transactionId) {
    return status === "paid"
      ? "You’ve paid this request."
      : "We’re checking your payment. You don’t need to pay again.";
  }
  return describeError({ code: "request_closed", details: { reason: status } });
}

/** Tells the requester what happens next, if anything does. */
export function describeOwnRequest({
  status,
  url,
  assetCode,
}: PaymentRequestSummary): string | undefined {
  switch (status) {
    case "open":
      if (!url) {
        return "We’ve told them. You’ll hear from us when they pay.";
      }
      return assetCode === "NGN"
        ? "This link closes when someone pays in Canji. If you’re paid by bank transfer instead, cancel it yourself."
        : "This link closes when someone pays in Canji.";
    case "paused":
      return "Nobody can pay this while your account is frozen.";
    case "processing":
      return "The money hasn’t reached you yet: we’re checking the payment first.";
    case "cancelled":
    case "declined":
    case "expired":
    case "paid":
    default:
      return undefined;
  }
}
