import type { PortfolioResponse } from "@canji/api-client";
import { memo, useState } from "react";
import { StyleSheet } from "react-native";

import { Monogram } from "@/components/Badge";
import { Button } from "@/components/Button";
import { Chip } from "@/components/Chip";
import { VStack, HStack } from "@/components/Stack";
import { Touchable } from "@/components/Touchable";
import { BaseCurrencySheet } from "@/features/account/baseCurrency/BaseCurrencySheet";
import { NotificationBell } from "@/features/wallet/notifications/NotificationBell";
import { useAppNavigation } from "@/hooks/useAppNavigation";
import { useIsCompactHeight } from "@/hooks/useIsCompactHeight";
import { useProfile } from "@/hooks/useProfile";
import { RingMotif } from "@/svgs/RingMotif";
import { brandColors, radii, spacing } from "@/theme";

import { TotalBalance } from "./TotalBalance";

type HomeHeaderProps = {
  portfolio: PortfolioResponse | undefined;
  isCurrent: boolean;
};

export const HomeHeader = memo(function HomeHeader({
  portfolio,
  isCurrent,
}: HomeHeaderProps) {
  const navigation = useAppNavigation();
  const isCompact = useIsCompactHeight();
  const profile = useProfile();
  const [isPickingCurrency, setIsPickingCurrency] = useState(false);

  return (
    <VStack
      gap={isCompact ? "sm" : "lg"}
      style={[styles.header, isCompact && styles.compactHeader]}
    >
      <RingMotif
        size={240}
        color={brandColors.onHeaderMuted}
        style={styles.motif}
      />
      <HStack justify="space-between">
        <Touchable
          aria-label="Settings"
          onPress={() => navigation.navigate("Settings")}
          style={styles.avatar}
        >
          <Monogram name={profile.legalName} tone="accent" />
        </Touchable>
        <Chip
          label={profile.baseCurrency}
          accessibilityLabel={`Base currency: ${profile.baseCurrency}`}
          color="white"
          background="headerRaised"
          hasChevron
          onPress={() => setIsPickingCurrency(true)}
        />
        <NotificationBell />
      </HStack>
      <TotalBalance portfolio={portfolio} isCurrent={isCurrent} />
      <HStack gap="md">
        <Button
          label="Fund"
          icon="plusCircle"
          variant="accent"
          size="small"
          fillsRow
          disabled={!isCurrent}
          onPress={() => navigation.navigate("Fund")}
        />
        <Button
          label="Withdraw"
          icon="arrowCircleUp"
          variant="onHeader"
          size="small"
          fillsRow
          disabled={!isCurrent}
          onPress={() => navigation.navigate("Withdraw")}
        />
      </HStack>
      <BaseCurrencySheet
        isOpen={isPickingCurrency}
        onClose={() => setIsPickingCurrency(false)}
      />
    </VStack>
  );
});

const styles = StyleSheet.create({
  header: {
    paddingTop: spacing.md,
    paddingHorizontal: spacing.edge,
    paddingBottom: spacing.edge + radii.sheet,
    overflow: "hidden",
  },
  compactHeader: { paddingTop: 0, paddingBottom: spacing.md + radii.sheet },
  motif: { bottom: -100, left: -110 },
  avatar: { padding: 2 },
});
