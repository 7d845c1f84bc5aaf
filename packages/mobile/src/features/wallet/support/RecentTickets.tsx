import { pagedLists } from "@canji/api-client";

import { QueryView } from "@/components/QueryView";
import { Section } from "@/components/Section";
import { useAppNavigation } from "@/hooks/useAppNavigation";

import { TicketCard } from "./TicketCard";

const PREVIEW_COUNT = 2;

/** Renders nothing for a user without tickets, as most are, so it has no skeleton either. */
export function RecentTickets() {
  const navigation = useAppNavigation();
  const query = pagedLists.tickets.useInfiniteQuery();
  const seeAllAction = {
    label: "See all",
    onPress: () => navigation.navigate("Tickets"),
  };

  return (
    <QueryView
      query={{ ...query, data: query.data?.pages[0]?.items }}
      subject="your requests"
      skeleton={null}
      isInline
    >
      {(tickets) =>
        tickets.length > 0 && (
          <Section
            title="Your requests"
            action={tickets.length > PREVIEW_COUNT ? seeAllAction : undefined}
          >
            {tickets.slice(0, PREVIEW_COUNT).map((ticket) => (
              <TicketCard key={ticket.id} ticket={ticket} />
            ))}
          </Section>
        )
      }
    </QueryView>
  );
}
