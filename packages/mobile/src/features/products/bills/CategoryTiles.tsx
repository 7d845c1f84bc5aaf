import type { BillCategory } from "@canji/api-client";
import type { ComponentProps } from "react";
import { StyleSheet } from "react-native";

import { IconBadge } from "@/components/Badge";
import { Card } from "@/components/Card";
import { VStack, HStack } from "@/components/Stack";
import { Text } from "@/components/Text";
import { Tile } from "@/components/Tile";
import { Touchable } from "@/components/Touchable";
import { CATEGORY_TITLES } from "@/features/money/transactions/billLabels";
import { BILL_ICONS } from "@/features/money/transactions/TransactionIcon";
import { useAppNavigation } from "@/hooks/useAppNavigation";
import { useIsCompactHeight } from "@/hooks/useIsCompactHeight";
import { useIsLargeText } from "@/hooks/useIsLargeText";
import { spacing, type ColorName } from "@/theme";

const CATEGORY_ROWS: BillCategory[][] = [
  ["airtime", "data"],
  ["electricity", "tv"],
];

const TILES: Record<BillCategory, { subtitle: string; background: ColorName }> =
  {
    airtime: { subtitle: "Any network", background: "accentBackground" },
    data: { subtitle: "Daily to monthly", background: "linkBackground" },
    electricity: {
      subtitle: "Prepaid, postpaid",
      background: "successBackground",
    },
    tv: { subtitle: "DStv, GOtv, more", background: "infoBackground" },
  };

/** On a short phone the categories share one row, which keeps the recent bills in view. */
export function CategoryTiles({ disabled }: { disabled: boolean }) {
  const navigation = useAppNavigation();
  const isCompact = useIsCompactHeight();
  const getTileProps = (category: BillCategory) => ({
    ...TILES[category],
    icon: BILL_ICONS[category],
    title: CATEGORY_TITLES[category],
    disabled,
    onPress: () => navigation.navigate("PayBill", { category }),
  });

  return isCompact ? (
    <HStack gap="sm" wraps>
      {CATEGORY_ROWS.flat().map((category) => (
        <CompactTile key={category} {...getTileProps(category)} />
      ))}
    </HStack>
  ) : (
    <VStack gap="md">
      {CATEGORY_ROWS.map((categories, rowIndex) => (
        <HStack key={rowIndex} gap="md">
          {categories.map((category) => (
            <Tile key={category} {...getTileProps(category)} />
          ))}
        </HStack>
      ))}
    </VStack>
  );
}

function CompactTile({
  icon,
  title,
  background,
  disabled,
  onPress,
}: ComponentProps<typeof Tile>) {
  const isLargeText = useIsLargeText();
  return (
    <Touchable
      disabled={disabled}
      onPress={onPress}
      style={[
        styles.tile,
        isLargeText && styles.wideTile,
        disabled && styles.dimmed,
      ]}
    >
      <Card background={background} gap="sm" style={styles.card}>
        <IconBadge icon={icon} tone="plain" />
        <Text variant="tag">{title}</Text>
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tile: { flexGrow: 1, flexBasis: "20%" },
  wideTile: { flexBasis: "40%" },
  card: {
    alignItems: "center",
    paddingHorizontal: spacing.xs,
    paddingVertical: spacing.md,
  },
  dimmed: { opacity: 0.5 },
});
