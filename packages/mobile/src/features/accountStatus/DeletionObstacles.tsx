import type { DeletionBlocker, DeletionCheckResponse } from "@canji/api-client";

import { AmountText } from "@/components/AmountText";
import { AssetIcon } from "@/components/AssetIcon";
import { IconBadge } from "@/components/Badge";
import type { IconName } from "@/components/Icon";
import { ListRow } from "@/components/ListRow";
import { MenuGroup } from "@/components/Menu";
import { useAppNavigation } from "@/hooks/useAppNavigation";
import { ASSET_NAMES } from "@/utils/currencies";

type BlockerRow = {
  icon: IconName;
  title: string;
  subtitle: string;
  onPress: () => void;
};

/** Each thing that prevents deletion, leading to where the user can clear it. */
export function DeletionObstacles({ check }: { check: DeletionCheckResponse }) {
  const navigation = useAppNavigation();
  const contactSupport = {
    subtitle: "Contact support",
    onPress: () => navigation.navigate("NewTicket"),
  };
  const rows: Record<DeletionBlocker, BlockerRow> = {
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
      onPress: () => navigation.navigate("Loans"),
    },
    active_investment: {
      icon: "trendingUp",
      title: "An investment",
      subtitle: "Wait for it, or withdraw early",
      onPress: () => navigation.popTo("Tabs", { screen: "Invest" }),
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

  return (
    <MenuGroup>
      {check.blockers.map((blocker) => (
        <ListRow
          key={blocker}
          {...rows[blocker]}
          leading={<IconBadge icon={rows[blocker].icon} />}
          hasChevron
        />
      ))}
      {check.balances.map(({ assetCode, amount }) => (
        <ListRow
          key={assetCode}
          leading={<AssetIcon code={assetCode} />}
          title={`${ASSET_NAMES[assetCode]} balance`}
          subtitle={
            <AmountText
              amount={amount}
              code={assetCode}
              precision="full"
              variant="caption"
              color="textMuted"
            />
          }
          hasChevron
          onPress={() => navigation.navigate("Asset", { assetCode })}
        />
      ))}
    </MenuGroup>
  );
}
