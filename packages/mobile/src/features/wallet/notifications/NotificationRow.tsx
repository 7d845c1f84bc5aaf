import type { InboxEntry } from "@canji/api-client";
import { StyleSheet } from "react-native";

import { useMaskedText } from "@/components/AmountText";
import { Circle, IconBadge } from "@/components/Badge";
import { VStack, HStack } from "@/components/Stack";
import { Text } from "@/components/Text";
import { Touchable } from "@/components/Touchable";
import { TransactionIcon } from "@/features/money/transactions/TransactionIcon";
import { useIsLargeText } from "@/hooks/useIsLargeText";
import { spacing, useColors } from "@/theme";
import { formatTime } from "@/utils/formatDate";

import { describeCategory } from "./categories";

type NotificationRowProps = {
  notification: InboxEntry;
  onPress: () => void;
};

export function NotificationRow({
  notification,
  onPress,
}: NotificationRowProps) {
  const colors = useColors();
  const { category, transaction, isRead, createdAt } = notification;
  const title = useMaskedText(notification.title);
  const body = useMaskedText(notification.body);
  const time = formatTime(createdAt);
  const isLargeText = useIsLargeText();
  const timeText = (
    <Text variant="caption" color="textMuted">
      {time}
    </Text>
  );

  return (
    <Touchable
      aria-label={`${isRead ? "" : "Unread. "}${title}, ${time}. ${body}`}
      onPress={onPress}
      style={styles.row}
    >
      {transaction ? (
        <TransactionIcon transaction={transaction} />
      ) : (
        <IconBadge icon={describeCategory(category).icon} />
      )}
      <VStack flex={1}>
        <HStack gap="sm">
          <Text
            variant={isRead ? "bodyMedium" : "bodyStrong"}
            style={styles.title}
          >
            {title}
          </Text>
          {!isLargeText && timeText}
          {!isRead && <Circle size={8} backgroundColor={colors.link} />}
        </HStack>
        <Text variant="caption" color="textMuted">
          {body}
        </Text>
        {isLargeText && timeText}
      </VStack>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    alignItems: "flex-start",
    gap: spacing.md,
    paddingVertical: 10,
  },
  title: { flex: 1 },
});
