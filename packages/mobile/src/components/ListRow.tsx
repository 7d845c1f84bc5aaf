import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { sizes, spacing } from "@/theme";

import { Icon } from "./Icon";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

type ListRowProps = {
  title: string;
  subtitle?: ReactNode;
  subtitleLineCount?: number;
  leading?: ReactNode;
  /** Stacked and aligned to the right. */
  trailing?: ReactNode;
  hasChevron?: boolean;
  /** Makes the row a radio button. */
  isChecked?: boolean;
  onPress?: () => unknown;
  disabled?: boolean;
};

export function ListRow({
  title,
  subtitle,
  subtitleLineCount = 1,
  leading,
  trailing,
  hasChevron,
  isChecked,
  onPress,
  disabled,
}: ListRowProps) {
  const content = (
    <>
      {leading}
      <View style={styles.labels}>
        <Text variant="bodyStrong" numberOfLines={1}>
          {title}
        </Text>
        {subtitle !== undefined && (
          <Text
            variant="caption"
            color="textMuted"
            numberOfLines={subtitleLineCount}
          >
            {subtitle}
          </Text>
        )}
      </View>
      {trailing !== undefined && (
        <View style={styles.trailing}>{trailing}</View>
      )}
      {hasChevron && <Icon name="chevronRight" color="textMuted" />}
    </>
  );

  if (!onPress) {
    return <View style={styles.row}>{content}</View>;
  }
  return (
    <Touchable
      role={isChecked === undefined ? "button" : "radio"}
      aria-checked={isChecked}
      disabled={disabled}
      onPress={onPress}
      style={styles.row}
    >
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: sizes.row,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    paddingVertical: spacing.sm,
  },
  labels: { flex: 1 },
  trailing: { maxWidth: "60%", alignItems: "flex-end" },
});
