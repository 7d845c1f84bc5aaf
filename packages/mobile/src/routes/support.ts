import type { UploadResponse } from "@canji/api-client";

export type SupportParamList = {
  Support: undefined;
  Tickets: undefined;
  NewTicket:
    | {
        transactionId?: string;
        subject?: string;
        body?: string;
        upload?: UploadResponse;
      }
    | undefined;
  Ticket: { ticketId: string };
};
