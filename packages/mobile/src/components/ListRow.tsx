import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { useIsLargeText } from "@/hooks/useIsLargeText";
import { maxFontScales, sizes, spacing } from "@/theme";

import { Icon } from "./Icon";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

type ListRowProps = {
  title: string;
  subtitle?: ReactNode;
  subtitleLineCount?: number;
  leading?: ReactNode;
  /** The trailing content is on the right, or under the subtitle when text is large. */
  trailing?: ReactNode;
  /** An icon that stays on the right at any text size. */
  accessory?: ReactNode;
  hasChevron?: boolean;
  /** Makes the row a radio button. */
  isChecked?: boolean;
  /** Limits large text, for a row that must leave room for a keypad. */
  isCompact?: boolean;
  onPress?: () => unknown;
  disabled?: boolean;
};

export function ListRow({
  title,
  subtitle,
  subtitleLineCount = 1,
  leading,
  trailing,
  accessory,
  hasChevron,
  isChecked,
  isCompact = false,
  onPress,
  disabled,
}: ListRowProps) {
  const isLargeText = useIsLargeText() && !isCompact;
  const maxFontScale = isCompact ? maxFontScales.inline : maxFontScales.body;
  const content = (
    <>
      {leading}
      <View style={styles.labels}>
        <Text
          variant="bodyStrong"
          numberOfLines={isLargeText ? undefined : 1}
          maxFontSizeMultiplier={maxFontScale}
        >
          {title}
        </Text>
        {subtitle !== undefined && (
          <Text
            variant="caption"
            color="textMuted"
            numberOfLines={isLargeText ? undefined : subtitleLineCount}
            maxFontSizeMultiplier={maxFontScale}
          >
            {subtitle}
          </Text>
        )}
        {isLargeText && <View style={styles.stackedTrailing}>{trailing}</View>}
      </View>
      {!isLargeText && trailing !== undefined && (
        <View style={styles.trailing}>{trailing}</View>
      )}
      {accessory}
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
  stackedTrailing: { alignItems: "flex-start" },
});
