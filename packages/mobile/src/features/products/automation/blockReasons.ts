import type { BlockReason } from "@canji/api-client";

import { formatUnknownValue } from "@/utils/formatText";

const REASON_LABELS: Record<BlockReason, string> = {
  above_maximum: "Over the largest trade",
  account_frozen: "Account frozen",
  approval_required: "Not approved",
  bank_account_removed: "Bank account removed",
  below_minimum: "Under the minimum",
  daily_limit_exceeded: "Over your daily limit",
  deadline_missed: "We were over a day late",
  insufficient_funds: "Balance too low",
  liquidity_unavailable: "Not enough available",
  pin_locked: "PIN locked",
  plan_removed: "Plan no longer offered",
  price_increased: "Price went up",
  prices_stale: "Prices delayed",
  rate_below_minimum: "Rate too low",
  recipient_not_found: "Their account is closed",
  service_unavailable: "Service unavailable",
};

export function describeBlockReason(reason: BlockReason): string {
  return REASON_LABELS[reason] ?? formatUnknownValue(reason);
}

/** True if the instruction waits until the user approves it again. */
export function needsApproval({
  blockReason,
}: {
  blockReason: BlockReason | null;
}): boolean {
  return (
    blockReason === "approval_required" || blockReason === "account_frozen"
  );
}
