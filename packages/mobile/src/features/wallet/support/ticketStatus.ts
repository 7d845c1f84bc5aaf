import type { TicketStatus } from "@canji/api-client";

import type { StatusTagProps } from "@/components/StatusTag";

export const TICKET_STATUS_TAGS: Record<TicketStatus, StatusTagProps> = {
  open: { label: "Open", tone: "warning" },
  answered: { label: "Answered", tone: "success" },
  closed: { label: "Closed", tone: "neutral" },
};
