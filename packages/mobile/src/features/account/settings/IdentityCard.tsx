import { useGetIdentityQuery } from "@canji/api-client";
import { StyleSheet } from "react-native";

import { Card } from "@/components/Card";
import { Icon } from "@/components/Icon";
import { ListRow } from "@/components/ListRow";
import { useAppNavigation } from "@/hooks/useAppNavigation";
import { useProfile } from "@/hooks/useProfile";
import { spacing } from "@/theme";
import { formatNaira } from "@/utils/formatAmount";

const UPGRADE_TITLES = ["Verify your identity", "Raise your limits"];

export function IdentityCard() {
  const navigation = useAppNavigation();
  const { kycTier } = useProfile();
  const tiers = useGetIdentityQuery().data?.tiers;
  const shownTier = tiers?.[kycTier + 1] ?? tiers?.[kycTier];

  return (
    <Card background="accentBackground" style={styles.card}>
      <ListRow
        leading={<Icon name="shield" size={26} />}
        title={UPGRADE_TITLES[kycTier] ?? "Identity verified"}
        subtitle={
          shownTier
            ? `Withdraw ${formatNaira(shownTier.dailyLimitNgn)} a day`
            : "See your limits"
        }
        subtitleLineCount={2}
        hasChevron
        onPress={() => navigation.navigate("Identity")}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: spacing.xs },
});
