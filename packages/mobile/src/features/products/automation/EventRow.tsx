import type { EventType, InstructionEventResponse } from "@canji/api-client";
import { parseISO } from "date-fns/parseISO";

import { AmountText } from "@/components/AmountText";
import { IconBadge } from "@/components/Badge";
import type { IconName } from "@/components/Icon";
import { ListRow } from "@/components/ListRow";
import { TransactionRow } from "@/features/money/transactions/TransactionRow";
import type { Tone } from "@/theme";
import { formatDate, formatRecentTime } from "@/utils/formatDate";
import { formatUnknownValue, joinParts } from "@/utils/formatText";

import { describeBlockReason } from "./blockReasons";

const EVENT_LABELS: Partial<
  Record<EventType, { icon: IconName; title: string }>
> = {
  approved: { icon: "shield", title: "Approved again" },
  blocked: { icon: "clock", title: "Couldn’t go through" },
  created: { icon: "plus", title: "Set up" },
  edited: { icon: "edit", title: "Changed" },
  expired: { icon: "clock", title: "Expired" },
  paused: { icon: "pauseCircle", title: "Paused" },
  resumed: { icon: "playCircle", title: "Resumed" },
  skipped: { icon: "skipForward", title: "Skipped" },
  stopped: { icon: "close", title: "Stopped" },
};

/** One line of an instruction's history. A run shows its transaction as Activity does. */
export function EventRow({ event }: { event: InstructionEventResponse }) {
  const { type, reason, runDate, transaction, createdAt } = event;
  if (type === "executed" && transaction) {
    return <TransactionRow transaction={transaction} />;
  }

  const { icon, title } = EVENT_LABELS[type] ?? {
    icon: "info",
    title: formatUnknownValue(type),
  };
  const tone: Tone = reason ? "warning" : "neutral";
  return (
    <ListRow
      leading={<IconBadge icon={icon} tone={tone} />}
      title={
        type === "skipped" && runDate
          ? `${title} ${formatDate(parseISO(runDate))}`
          : title
      }
      subtitle={joinParts(
        reason && describeBlockReason(reason),
        formatRecentTime(createdAt),
      )}
      subtitleLineCount={2}
      trailing={
        transaction && (
          <AmountText
            amount={transaction.amount}
            code={transaction.assetCode}
            color="textMuted"
          />
        )
      }
    />
  );
}
