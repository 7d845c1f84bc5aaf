import type { UploadResponse } from "@canji/api-client";

import { NewTicketScreen } from "@/features/support/NewTicketScreen";
import { SupportScreen } from "@/features/support/SupportScreen";
import { TicketScreen } from "@/features/support/TicketScreen";

import { RootStack } from "../RootStack";

export type SupportParamList = {
  Support: undefined;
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

export const supportScreens = (
  <RootStack.Group>
    <RootStack.Screen name="Support" component={SupportScreen} />
    <RootStack.Screen name="NewTicket" component={NewTicketScreen} />
    <RootStack.Screen name="Ticket" component={TicketScreen} />
  </RootStack.Group>
);
