import { pagedLists } from "@canji/api-client";

import { EmptyState } from "@/components/EmptyState";
import { PagedList } from "@/components/PagedList";
import { Screen } from "@/components/Screen";
import { CardListSkeleton } from "@/components/Skeleton";
import type { ScreenProps } from "@/routes";

import { TicketCard } from "./TicketCard";

export function TicketsScreen({ navigation }: ScreenProps<"Tickets">) {
  const query = pagedLists.tickets.useInfiniteQuery();

  return (
    <Screen title="Support requests" scrolls={false}>
      <PagedList
        query={query}
        subject="your requests"
        skeleton={<CardListSkeleton cardHeight={120} />}
        renderItem={(ticket) => <TicketCard ticket={ticket} />}
        emptyState={
          <EmptyState
            symbol="message"
            title="No requests yet"
            message="Ask about a payment or your account. We’ll notify you when we reply."
            action={{
              label: "New request",
              onPress: () => navigation.navigate("NewTicket"),
            }}
          />
        }
      />
    </Screen>
  );
}
