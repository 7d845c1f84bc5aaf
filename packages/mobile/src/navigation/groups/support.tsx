import { RootStack } from "../RootStack";

export type SupportParamList = {
  Support: undefined;
  NewTicket: { transactionId?: string } | undefined;
  Ticket: { ticketId: string };
};

export const supportScreens = <RootStack.Group>{null}</RootStack.Group>;
