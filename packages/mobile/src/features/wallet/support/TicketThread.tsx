import type { TicketMessageResponse, TicketResponse } from "@canji/api-client";
import { Fragment, useRef, type ComponentRef } from "react";
import { StyleSheet } from "react-native";
import { KeyboardChatScrollView } from "react-native-keyboard-controller";

import { Card } from "@/components/Card";
import { DayHeading } from "@/components/DayHeading";
import { Skeleton, SkeletonGroup } from "@/components/Skeleton";
import { VStack } from "@/components/Stack";
import { StatusTag } from "@/components/StatusTag";
import { Text } from "@/components/Text";
import { TransactionRow } from "@/features/money/transactions/TransactionRow";
import { useAnnouncement } from "@/hooks/useAnnouncement";
import { spacing } from "@/theme";
import { formatTime } from "@/utils/formatDate";
import { joinParts } from "@/utils/formatText";

import { SentAttachment } from "./SentAttachment";
import { describeTicketStatus } from "./ticketStatus";

const STATUS_NOTES = {
  open: "We’ll notify you when we reply.",
  answered: "We’ve replied. Write back if you need to.",
  closed: "This request is closed.",
};

export function TicketThread({
  ticket: { subject, status, transaction, messages },
}: {
  ticket: TicketResponse;
}) {
  const scrollViewRef =
    useRef<ComponentRef<typeof KeyboardChatScrollView>>(null);
  useAnnouncement(STATUS_NOTES[status]);

  return (
    <KeyboardChatScrollView
      ref={scrollViewRef}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
      onContentSizeChange={() =>
        scrollViewRef.current?.scrollToEnd({ animated: false })
      }
    >
      <VStack gap="sm" align="flex-start">
        <StatusTag {...describeTicketStatus(status)} />
        <Text role="heading" variant="heading" style={styles.wrapped}>
          {subject}
        </Text>
      </VStack>
      {transaction && <TransactionRow transaction={transaction} />}
      {messages.map((message, index) => (
        <Fragment key={message.sequenceNumber}>
          <DayHeading
            item={message}
            previousItem={messages[index - 1]}
            align="center"
          />
          <MessageBubble {...message} />
        </Fragment>
      ))}
      <Text variant="caption" color="textMuted" align="center">
        {STATUS_NOTES[status]}
      </Text>
    </KeyboardChatScrollView>
  );
}

export function TicketThreadSkeleton() {
  return (
    <SkeletonGroup gap="xl">
      <VStack gap="sm">
        <Skeleton width={64} height={22} />
        <Skeleton width="70%" height={26} />
      </VStack>
      <VStack style={styles.ownMessage}>
        <Skeleton height={68} />
      </VStack>
      <VStack style={styles.staffMessage}>
        <Skeleton height={90} />
      </VStack>
    </SkeletonGroup>
  );
}

function MessageBubble({
  author,
  body,
  attachment,
  createdAt,
}: TicketMessageResponse) {
  const isOwn = author === "customer";
  return (
    <VStack gap="xs" style={isOwn ? styles.ownMessage : styles.staffMessage}>
      <Card
        background={isOwn ? "header" : "surface"}
        style={[
          styles.wrapped,
          styles.bubble,
          isOwn ? styles.ownBubble : styles.staffBubble,
        ]}
      >
        <Text selectable color={isOwn ? "white" : "text"}>
          {body}
        </Text>
      </Card>
      {attachment && <SentAttachment upload={attachment} />}
      <Text variant="caption" color="textMuted">
        {joinParts(isOwn ? "You" : "Canji support", formatTime(createdAt))}
      </Text>
    </VStack>
  );
}

const styles = StyleSheet.create({
  content: {
    gap: spacing.md,
    paddingHorizontal: spacing.edge,
    paddingVertical: spacing.sm,
  },
  wrapped: { maxWidth: "100%" },
  ownMessage: { alignItems: "flex-end", paddingLeft: spacing.xxl },
  staffMessage: { alignItems: "flex-start", paddingRight: spacing.xxl },
  bubble: { paddingVertical: spacing.md },
  ownBubble: { borderBottomRightRadius: spacing.xs },
  staffBubble: { borderBottomLeftRadius: spacing.xs },
});
