import { pagedLists, type TicketSummary } from "@canji/api-client";
import { StyleSheet, View } from "react-native";

import { Button } from "@/components/Button";
import { Card } from "@/components/Card";
import { EmptyState } from "@/components/EmptyState";
import { PagedList } from "@/components/PagedList";
import { Screen } from "@/components/Screen";
import { CardListSkeleton } from "@/components/Skeleton";
import { HStack } from "@/components/Stack";
import { StatusTag } from "@/components/StatusTag";
import { Text } from "@/components/Text";
import { Touchable } from "@/components/Touchable";
import { useAppNavigation } from "@/hooks/useAppNavigation";
import type { ScreenProps } from "@/routes";
import { spacing } from "@/theme";
import { formatRecentTime } from "@/utils/formatDate";

import { SupportContactLink } from "./SupportContactLink";
import { describeTicketStatus } from "./ticketStatus";

export function SupportScreen({ navigation }: ScreenProps<"Support">) {
  const query = pagedLists.tickets.useInfiniteQuery();

  return (
    <Screen
      title="Support"
      scrolls={false}
      footer={
        <>
          <Button
            label="New request"
            icon="edit"
            onPress={() => navigation.navigate("NewTicket")}
          />
          <View style={styles.link}>
            <SupportContactLink label="E-mail us instead" />
          </View>
        </>
      }
    >
      <PagedList
        query={query}
        subject="your requests"
        skeleton={<CardListSkeleton cardHeight={120} />}
        renderItem={(ticket) => <TicketCard ticket={ticket} />}
        emptyState={
          <EmptyState
            symbol="message"
            title="How can we help?"
            message="Ask about a payment or your account. We’ll notify you when we reply."
          />
        }
      />
    </Screen>
  );
}

function TicketCard({ ticket }: { ticket: TicketSummary }) {
  const navigation = useAppNavigation();
  return (
    <Touchable
      onPress={() => navigation.navigate("Ticket", { ticketId: ticket.id })}
      style={styles.ticket}
    >
      <Card isOutlined gap="sm">
        <HStack justify="space-between">
          <StatusTag {...describeTicketStatus(ticket.status)} />
          <Text variant="caption" color="textMuted">
            {formatRecentTime(ticket.updatedAt)}
          </Text>
        </HStack>
        <View>
          <Text variant="bodyStrong" numberOfLines={1}>
            {ticket.subject}
          </Text>
          <Text variant="caption" color="textMuted" numberOfLines={2}>
            {ticket.body}
          </Text>
        </View>
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  ticket: { paddingTop: spacing.md },
  link: { paddingVertical: spacing.md },
});
