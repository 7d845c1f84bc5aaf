import type { TicketSummary } from "@canji/api-client";
import { StyleSheet, View } from "react-native";

import { Card } from "@/components/Card";
import { HStack } from "@/components/Stack";
import { StatusTag } from "@/components/StatusTag";
import { Text } from "@/components/Text";
import { Touchable } from "@/components/Touchable";
import { useAppNavigation } from "@/hooks/useAppNavigation";
import { spacing } from "@/theme";
import { formatRecentTime } from "@/utils/formatDate";

import { describeTicketStatus } from "./ticketStatus";

export function TicketCard({ ticket }: { ticket: TicketSummary }) {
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
});
