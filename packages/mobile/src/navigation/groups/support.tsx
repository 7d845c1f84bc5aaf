import { NewTicketScreen } from "@/features/wallet/support/NewTicketScreen";
import { SupportScreen } from "@/features/wallet/support/SupportScreen";
import { TicketScreen } from "@/features/wallet/support/TicketScreen";
import { TicketsScreen } from "@/features/wallet/support/TicketsScreen";
import { RootStack } from "@/navigation/RootStack";

export const supportScreens = (
  <RootStack.Group>
    <RootStack.Screen name="Support" component={SupportScreen} />
    <RootStack.Screen name="Tickets" component={TicketsScreen} />
    <RootStack.Screen name="NewTicket" component={NewTicketScreen} />
    <RootStack.Screen name="Ticket" component={TicketScreen} />
  </RootStack.Group>
);
