import type { TransactionResponse, TransactionStep } from "@canji/api-client";
import { isSameDay } from "date-fns/isSameDay";

import type { TimelineStep } from "@/components/StatusTimeline";
import { getNetworkName } from "@/utils/currencies";
import { formatRecentDateTime, formatTime } from "@/utils/formatDate";
import { formatUnknownValue } from "@/utils/formatText";

type StepLabels = Record<TransactionStep, string>;

const DEFAULT_LABELS: StepLabels = {
  created: "Request received",
  held: "Being reviewed",
  released: "Approved",
  rejected: "Not approved",
  submitted: "Sent",
  completed: "Completed",
  failed: "The money didn’t arrive",
  reversed: "Returned to your wallet",
  paid_after_reversal: "Paid late",
};

/** What has happened to a transaction, then, while it is pending, what is still to come. */
export function listTimelineSteps(
  transaction: TransactionResponse,
): TimelineStep[] {
  const { timeline, status, latestStep, isCredit } = transaction;
  const labels = { ...DEFAULT_LABELS, ...getKindLabels(transaction) };
  const isPending = status === "pending";
  if (latestStep !== "held") {
    labels.held = "Held for review";
  }

  function getState(step: TransactionStep): TimelineStep["state"] {
    if (step === "failed" || step === "rejected") {
      return "failed";
    }
    return isPending && step === latestStep ? "current" : "done";
  }

  const steps = timeline.map(({ step, createdAt }, index) => ({
    label: labels[step] ?? formatUnknownValue(step),
    state: getState(step),
    time: formatStepTime(createdAt, timeline[index - 1]?.createdAt),
  }));
  if (!isPending) {
    return steps;
  }
  const upcomingLabels =
    isCredit || latestStep === "submitted"
      ? [labels.completed]
      : [labels.submitted, labels.completed];
  return [
    ...steps,
    ...upcomingLabels.map((label) => ({ label, state: "upcoming" as const })),
  ];
}

/** Only the first step of a day shows its date. */
function formatStepTime(time: string, previousTime?: string): string {
  return previousTime && isSameDay(time, previousTime)
    ? formatTime(time)
    : formatRecentDateTime(time);
}

function getKindLabels({
  details,
  isCredit,
  status,
}: TransactionResponse): Partial<StepLabels> {
  switch (details.kind) {
    case "withdrawal":
      return {
        submitted: `Sent to ${details.bankName}`,
        completed: "Paid into the account",
      };
    case "bill":
      return {
        submitted: `Sent to ${details.providerName}`,
        completed: "Delivered",
      };
    case "funding":
      return {
        created:
          status === "pending" ? "Waiting for your bank" : "Payment started",
        completed: "Added to your wallet",
      };
    case "remittance":
      return {
        created: "Received and on hold",
        completed: "Added to your wallet",
        reversed: "Taken back by PayPal",
      };
    case "chain": {
      const network = `the ${getNetworkName(details.network)} network`;
      return isCredit
        ? { created: `Seen on ${network}`, completed: "Added to your wallet" }
        : { submitted: `Sent to ${network}`, completed: "Confirmed" };
    }
    case "adjustment":
    case "investment":
    case "loan":
    case "trade":
    case "transfer":
    default:
      return {};
  }
}
