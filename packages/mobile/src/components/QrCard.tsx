import type { PropsWithChildren } from "react";
import { StyleSheet } from "react-native";

import { useIsCompactHeight } from "@/hooks/useIsCompactHeight";
import { RingMotif } from "@/svgs/RingMotif";
import { spacing, useColors } from "@/theme";

import { Card } from "./Card";
import { QrCode } from "./QrCode";
import { Skeleton, SkeletonGroup } from "./Skeleton";

/** An indigo card with a QR code above `children`. */
export function QrCard({
  children,
  ...codeProps
}: PropsWithChildren<{ label: string; value: string }>) {
  const colors = useColors();
  const size = useIsCompactHeight() ? 132 : 160;
  return (
    <Card background="header" hasMotif gap="md" style={styles.card}>
      <RingMotif size={240} color={colors.onHeaderMuted} style={styles.motif} />
      <QrCode {...codeProps} size={size} />
      {children}
    </Card>
  );
}

export function QrCardSkeleton() {
  const height = useIsCompactHeight() ? 284 : 312;
  return (
    <SkeletonGroup>
      <Skeleton height={height} />
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({
  card: { padding: spacing.edge },
  motif: { bottom: -100, left: -110 },
});
