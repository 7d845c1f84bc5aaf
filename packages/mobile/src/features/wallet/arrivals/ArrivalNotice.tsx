import type { TransactionSummary } from "@canji/api-client";
import { StackActions } from "@react-navigation/native";
import { notificationAsync, NotificationFeedbackType } from "expo-haptics";
import { useContext, useEffect, useEffectEvent } from "react";
import { StyleSheet } from "react-native";
import Animated, { FadeInUp } from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { useMaskedText } from "@/components/AmountText";
import { IconButton } from "@/components/IconButton";
import { Text } from "@/components/Text";
import { Touchable } from "@/components/Touchable";
import { AppLockContext } from "@/features/account/appLock/AppLock";
import { getCounterpartyName } from "@/features/money/transactions/counterparty";
import { describeTransaction } from "@/features/money/transactions/describeTransaction";
import { useAnnouncement } from "@/hooks/useAnnouncement";
import { useAppNavigation } from "@/hooks/useAppNavigation";
import { FontScaleLimitContext } from "@/hooks/useFontScale";
import {
  maxFontScales,
  MOTION_DURATION_MS,
  radii,
  sizes,
  spacing,
  useColors,
} from "@/theme";
import { formatAmount } from "@/utils/formatAmount";

import { useHeaderInsets } from "./useHeaderInsets";
import { useLatestArrival } from "./useLatestArrival";

const NOTICE_DURATION_MS = 4_000;

/** Shows the latest arrival of money over any screen. It waits while the app is locked. */
export function ArrivalNotice() {
  const isLocked = useContext(AppLockContext);
  const { arrival, dismissArrival } = useLatestArrival();

  return arrival && !isLocked ? (
    <FontScaleLimitContext value={maxFontScales.inline}>
      <ArrivalCard
        key={arrival.id}
        transaction={arrival}
        onDismiss={dismissArrival}
      />
    </FontScaleLimitContext>
  ) : null;
}

type ArrivalCardProps = {
  transaction: TransactionSummary;
  onDismiss: () => void;
};

function ArrivalCard({ transaction, onDismiss }: ArrivalCardProps) {
  const navigation = useAppNavigation();
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const headerInsets = useHeaderInsets();
  const title = useMaskedText(
    `${formatAmount(transaction.amount, transaction.assetCode)} arrived`,
  );
  const senderName = getCounterpartyName(transaction);
  const subtitle = senderName
    ? `from ${senderName}`
    : describeTransaction(transaction).caption;
  const handleTimeout = useEffectEvent(onDismiss);

  useAnnouncement(`${title} ${subtitle}`);
  useEffect(() => {
    void notificationAsync(NotificationFeedbackType.Success);
    const timer = setTimeout(() => handleTimeout(), NOTICE_DURATION_MS);
    return () => clearTimeout(timer);
  }, []);

  function openReceipt() {
    onDismiss();
    navigation.dispatch(
      StackActions.push("Transaction", { transactionId: transaction.id }),
    );
  }

  return (
    <Animated.View
      entering={FadeInUp.duration(MOTION_DURATION_MS)}
      style={[
        styles.card,
        headerInsets,
        {
          top: Math.max(insets.top, spacing.sm),
          backgroundColor: colors.successBackground,
          borderColor: colors.success,
        },
      ]}
    >
      <Touchable onPress={openReceipt} style={styles.labels}>
        <Text variant="labelStrong">{title}</Text>
        <Text variant="caption" color="textMuted" numberOfLines={1}>
          {subtitle}
        </Text>
      </Touchable>
      <IconButton
        icon="close"
        label="Hide notice"
        color="textMuted"
        background="transparent"
        onPress={onDismiss}
      />
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  card: {
    position: "absolute",
    minHeight: sizes.touchTarget + spacing.sm,
    flexDirection: "row",
    alignItems: "center",
    borderWidth: 1,
    borderRadius: radii.card,
  },
  labels: {
    flex: 1,
    justifyContent: "center",
    minHeight: sizes.touchTarget,
    paddingLeft: spacing.md,
  },
});
