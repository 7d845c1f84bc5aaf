import type { PropsWithChildren } from "react";
import { StyleSheet } from "react-native";

import { spacing } from "@/theme";

import { AmountText, type AmountTextProps } from "./AmountText";
import { Card } from "./Card";
import { Skeleton, SkeletonGroup } from "./Skeleton";
import { Text } from "./Text";

export const HERO_CARD_HEIGHT = 134;

/** The indigo card that leads a screen with its main amount. */
export function HeroCard({
  label,
  children,
  ...amountProps
}: PropsWithChildren<AmountTextProps & { label: string }>) {
  return (
    <Card background="header" hasMotif gap="xs" style={styles.card}>
      <Text variant="caption" color="onHeaderMuted">
        {label}
      </Text>
      <AmountText variant="display" color="white" {...amountProps} />
      {children}
    </Card>
  );
}

/** The loading state of a screen that has a `HeroCard` above other cards. */
export function HeroScreenSkeleton() {
  return (
    <SkeletonGroup gap="lg">
      <Skeleton height={HERO_CARD_HEIGHT} />
      <Skeleton height={100} />
      <Skeleton height={180} />
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({ card: { padding: spacing.edge } });
