import type { TicketStatus } from "@canji/api-client";

import {
  describeUnknownStatus,
  type StatusTagProps,
} from "@/components/StatusTag";

const STATUS_TAGS: Record<TicketStatus, StatusTagProps> = {
  open: { label: "Open", tone: "warning" },
  answered: { label: "Answered", tone: "success" },
  closed: { label: "Closed", tone: "neutral" },
};

export function describeTicketStatus(status: TicketStatus): StatusTagProps {
  return STATUS_TAGS[status] ?? describeUnknownStatus(status);
}
