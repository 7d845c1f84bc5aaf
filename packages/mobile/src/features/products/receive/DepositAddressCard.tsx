import type { PropsWithChildren } from "react";
import { StyleSheet, View } from "react-native";

import { Card } from "@/components/Card";
import { QrCode, QUIET_ZONE } from "@/components/QrCode";
import { Skeleton } from "@/components/Skeleton";
import { VStack } from "@/components/Stack";
import { AddressText } from "@/features/money/addresses/AddressText";
import { useIsCompactHeight } from "@/hooks/useIsCompactHeight";
import { RingMotif } from "@/svgs/RingMotif";
import { spacing, useColors } from "@/theme";

function useQrCodeSize(): number {
  return useIsCompactHeight() ? 132 : 180;
}

/** `children` name the network, between the QR code and the address. */
export function DepositAddressCard({
  address,
  children,
}: PropsWithChildren<{ address: string }>) {
  const colors = useColors();
  const size = useQrCodeSize();
  return (
    <Card background="accentBackground" gap="lg" style={styles.card}>
      <RingMotif size={220} color={colors.warning} style={styles.topMotif} />
      <RingMotif size={240} color={colors.warning} style={styles.sideMotif} />
      <QrCode label="Address QR code" value={address} size={size} />
      <VStack align="center" gap="xs">
        {children}
        <AddressText address={address} align="center" />
      </VStack>
    </Card>
  );
}

export function DepositAddressSkeleton() {
  const size = useQrCodeSize() + 2 * QUIET_ZONE;
  return (
    <Card
      accessible
      role="progressbar"
      aria-label="Loading"
      gap="lg"
      style={styles.card}
    >
      <View style={{ width: size }}>
        <Skeleton height={size} />
      </View>
      <Skeleton width={140} height={16} />
      <Skeleton width="90%" height={36} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    alignItems: "center",
    padding: spacing.xl,
    paddingBottom: spacing.edge,
  },
  topMotif: { top: -90, left: -90 },
  sideMotif: { top: 80, right: -110 },
});
