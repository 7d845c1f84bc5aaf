import type {
  AssetCode,
  Instruction,
  OrderResponse,
  ScheduleResponse,
} from "@canji/api-client";
import { isToday } from "date-fns/isToday";
import { isTomorrow } from "date-fns/isTomorrow";

import {
  describeUnknownStatus,
  type StatusTagProps,
} from "@/components/StatusTag";
import { describeBankAccount } from "@/features/money/bankAccounts/accountNumber";
import { getAssetName } from "@/utils/currencies";
import { formatDate } from "@/utils/formatDate";
import { isolateText, joinParts } from "@/utils/formatText";

import { needsApproval } from "./blockReasons";
import { getFrequencyLabel } from "./recurrence";
import { getCost, getPaymentName } from "./scheduledPayment";
import { formatPrice } from "./triggerPrice";

const ENDED_TAGS: Record<string, StatusTagProps> = {
  cancelled: { label: "Cancelled", tone: "neutral" },
  expired: { label: "Expired", tone: "neutral" },
  filled: { label: "Done", tone: "success" },
  stopped: { label: "Stopped", tone: "neutral" },
};
const OPEN_STATUSES = ["active", "open", "paused"];

type InstructionDescription = {
  title: string;
  subtitle: string;
  cost?: { amount: string; code: AssetCode };
};

export function describeInstruction(
  instruction: Instruction,
): InstructionDescription {
  switch (instruction.kind) {
    case "order":
      return {
        title: `${getOrderVerb(instruction)} ${getAssetName(instruction.assetCode)}`,
        subtitle: `At ${formatPrice(instruction.triggerPrice, instruction.currency)}`,
        cost: { amount: instruction.fromAmount, code: instruction.fromAsset },
      };
    case "schedule":
      return describeSchedule(instruction);
    case "cash_out_rule":
      return {
        title: `Cash out ${getAssetName(instruction.assetCode)}`,
        subtitle: `To ${isolateText(instruction.nickname ?? describeBankAccount(instruction.bankAccount))}`,
      };
    default:
      return { title: "Instruction", subtitle: "Update Canji to see it" };
  }
}

/** Returns undefined for an instruction that is running normally. */
export function findStatusTag(
  instruction: Instruction,
): StatusTagProps | undefined {
  const defaultStatus = instruction.endedAt ? "stopped" : "active";
  const status = "status" in instruction ? instruction.status : defaultStatus;
  if (!OPEN_STATUSES.includes(status)) {
    return ENDED_TAGS[status] ?? describeUnknownStatus(status);
  }
  if (
    needsApproval(instruction) ||
    instruction.blockReason === "price_increased"
  ) {
    return { label: "Needs approval", tone: "warning" };
  }
  if (status === "paused") {
    return { label: "Paused", tone: "info" };
  }
  if (instruction.blockReason === "bank_account_removed") {
    return { label: "Can’t pay", tone: "danger" };
  }
  return instruction.blockReason
    ? { label: "Waiting", tone: "warning" }
    : undefined;
}

export function getOrderVerb({ type }: Pick<OrderResponse, "type">): string {
  return type === "buy" ? "Buy" : "Sell";
}

function describeSchedule({
  payment,
  nickname,
  frequency,
  nextRunAt,
}: ScheduleResponse): InstructionDescription {
  const name = nickname ?? getPaymentName(payment);
  const frequencyLabel = getFrequencyLabel(frequency);
  return {
    title: payment.kind === "buy" ? `Buy ${name}` : name,
    subtitle: nextRunAt
      ? joinParts(formatUpcomingDay(nextRunAt), frequencyLabel.toLowerCase())
      : frequencyLabel,
    cost: getCost(payment),
  };
}

function formatUpcomingDay(timestamp: string): string {
  if (isToday(timestamp)) {
    return "Today";
  }
  return isTomorrow(timestamp) ? "Tomorrow" : formatDate(timestamp);
}
