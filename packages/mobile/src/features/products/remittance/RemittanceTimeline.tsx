import type { RemittanceResponse } from "@canji/api-client";

import { StatusTimeline } from "@/components/StatusTimeline";
import { formatDate, formatRecentDateTime } from "@/utils/formatDate";

/** Shows only while `transfer` is on its way to the wallet. */
export function RemittanceTimeline({
  transfer: { status, pendingReason, createdAt, heldUntil, isUnderReview },
}: {
  transfer: RemittanceResponse;
}) {
  const isClearing = status === "pending" && pendingReason !== "not_usd";
  if (!isClearing && status !== "received") {
    return null;
  }
  return (
    <StatusTimeline
      steps={[
        {
          label: "Sent with PayPal",
          state: "done",
          time: formatRecentDateTime(createdAt),
        },
        isUnderReview
          ? { label: "Being reviewed", state: "current" }
          : {
              label: isClearing ? "Clearing at PayPal" : "Cleared by PayPal",
              state: isClearing ? "current" : "done",
            },
        {
          label: "Added to your wallet",
          state: "upcoming",
          time:
            heldUntil && !isUnderReview
              ? `By ${formatDate(heldUntil)}`
              : undefined,
        },
      ]}
    />
  );
}
