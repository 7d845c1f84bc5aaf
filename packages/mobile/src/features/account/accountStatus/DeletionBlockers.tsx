import type {
  DeletionBlocker,
  DeletionCheckResponse,
  RemainingBalance,
} from "@canji/api-client";
import { StyleSheet } from "react-native";

import { AmountText } from "@/components/AmountText";
import { AssetIcon } from "@/components/AssetIcon";
import { IconBadge } from "@/components/Badge";
import { Card } from "@/components/Card";
import { EmptyState } from "@/components/EmptyState";
import type { IconName } from "@/components/Icon";
import { ListRow } from "@/components/ListRow";
import { MenuGroup, ToggleRow } from "@/components/Menu";
import { VStack } from "@/components/Stack";
import { useAppNavigation } from "@/hooks/useAppNavigation";
import { spacing } from "@/theme";
import { getAssetName } from "@/utils/currencies";
import { formatNaira } from "@/utils/formatAmount";

type DeletionBlockersProps = {
  check: DeletionCheckResponse;
  /** Whether the user has agreed to forfeit `check.balances`. */
  hasConsent: boolean;
  onConsentChange: (hasConsent: boolean) => void;
};

/** Each thing that prevents deletion, leading to where the user can clear it. */
export function DeletionBlockers({
  check,
  hasConsent,
  onConsentChange,
}: DeletionBlockersProps) {
  return (
    <EmptyState
      symbol="pending"
      title="Before you go"
      message="We can close your account once it’s empty and nothing is in progress."
    >
      <VStack gap="md">
        <MenuGroup>
          {check.blockers.map((blocker) => (
            <BlockerRow key={blocker} blocker={blocker} />
          ))}
          {check.balances.map((balance) => (
            <BalanceRow key={balance.assetCode} {...balance} />
          ))}
        </MenuGroup>
        {check.blockers.length === 0 && check.canForfeit && (
          <Card isOutlined style={styles.consent}>
            <ToggleRow
              label="Give up what’s left"
              description={`It’s worth under ${formatNaira(check.forfeitLimitNgn)}. You won’t get it back.`}
              value={hasConsent}
              onChange={onConsentChange}
            />
          </Card>
        )}
      </VStack>
    </EmptyState>
  );
}

type BlockerDescription = {
  icon: IconName;
  title: string;
  subtitle: string;
  onPress: () => void;
};

function BlockerRow({ blocker }: { blocker: DeletionBlocker }) {
  const navigation = useAppNavigation();
  const contactSupport = {
    subtitle: "Contact support",
    onPress: () =>
      navigation.navigate("NewTicket", { subject: "Close my account" }),
  };
  const descriptions: Record<DeletionBlocker, BlockerDescription> = {
    frozen: {
      icon: "lock",
      title: "Your account is frozen",
      ...contactSupport,
    },
    open_suspense_item: {
      icon: "alertCircle",
      title: "An unsettled payment",
      ...contactSupport,
    },
    active_loan: {
      icon: "creditCard",
      title: "A loan",
      subtitle: "Settle it first",
      onPress: () => navigation.navigate("Borrow"),
    },
    active_investment: {
      icon: "trendingUp",
      title: "An investment",
      subtitle: "Wait for it, or withdraw early",
      onPress: () => navigation.popTo("Tabs", { screen: "Invest" }),
    },
    open_order: {
      icon: "trendingDown",
      title: "An open order",
      subtitle: "Cancel it first",
      onPress: () => navigation.navigate("ComingUp"),
    },
    pending_transaction: {
      icon: "clock",
      title: "A pending payment",
      subtitle: "Wait for it to finish",
      onPress: () => navigation.popTo("Tabs", { screen: "Activity" }),
    },
    pending_remittance: {
      icon: "globe",
      title: "Money from abroad",
      subtitle: "Wait for it to arrive",
      onPress: () => navigation.navigate("Remittance"),
    },
  };
  const { icon, ...rowProps } = descriptions[blocker] ?? {
    icon: "clock",
    title: "Something is in progress",
    ...contactSupport,
  };

  return (
    <ListRow {...rowProps} leading={<IconBadge icon={icon} />} hasChevron />
  );
}

function BalanceRow({ assetCode, amount }: RemainingBalance) {
  const navigation = useAppNavigation();

  return (
    <ListRow
      leading={<AssetIcon code={assetCode} />}
      title={`${getAssetName(assetCode)} balance`}
      subtitle={
        <AmountText
          amount={amount}
          code={assetCode}
          variant="caption"
          color="textMuted"
        />
      }
      hasChevron
      onPress={() => navigation.navigate("Asset", { assetCode })}
    />
  );
}

const styles = StyleSheet.create({ consent: { paddingVertical: spacing.xs } });
