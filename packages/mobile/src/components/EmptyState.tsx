import type { PropsWithChildren } from "react";
import { StyleSheet } from "react-native";

import { useIsCompactHeight } from "@/hooks/useIsCompactHeight";
import { useIsLargeText } from "@/hooks/useIsLargeText";
import { CoinIllustration, type CoinSymbol } from "@/svgs/CoinIllustration";
import { spacing } from "@/theme";

import { Button, type ButtonProps } from "./Button";
import { Card } from "./Card";
import { VStack, HStack } from "./Stack";
import { Text } from "./Text";
import { TextButton } from "./TextButton";

type EmptyStateProps = {
  symbol: CoinSymbol;
  title: string;
  message: string;
  action?: ButtonProps;
};

/** Fills the free space of its screen. `children` follow the action at full width. */
export function EmptyState({
  symbol,
  title,
  message,
  action,
  children,
}: PropsWithChildren<EmptyStateProps>) {
  const isCompact = useIsCompactHeight();

  return (
    <VStack justify="center" gap={isCompact ? "lg" : "xl"} style={styles.state}>
      <VStack align="center" gap="lg">
        <VStack align="center" gap="sm">
          <CoinIllustration symbol={symbol} size={isCompact ? 100 : 140} />
          <Text role="heading" variant="heading" align="center">
            {title}
          </Text>
          <Text color="textMuted" align="center" style={styles.message}>
            {message}
          </Text>
        </VStack>
        {action && <Button size="small" {...action} />}
      </VStack>
      {children}
    </VStack>
  );
}

/** The empty state of one section on a screen that has others. */
export function InlineEmptyState({
  symbol,
  title,
  message,
  action,
}: EmptyStateProps) {
  const isLargeText = useIsLargeText();

  return (
    <Card isOutlined>
      <HStack gap="lg">
        {!isLargeText && <CoinIllustration symbol={symbol} size={72} />}
        <VStack flex={1} align="flex-start" gap="xs">
          <Text role="heading" variant="bodyStrong">
            {title}
          </Text>
          <Text variant="caption" color="textMuted">
            {message}
          </Text>
          {action && (
            <TextButton
              label={action.label}
              disabled={action.disabled || action.isLoading}
              onPress={action.onPress}
            />
          )}
        </VStack>
      </HStack>
    </Card>
  );
}

const styles = StyleSheet.create({
  state: { flexGrow: 1, paddingVertical: spacing.lg },
  // The maximum width makes a two-line message wrap into lines of similar length.
  message: { maxWidth: 300 },
});
