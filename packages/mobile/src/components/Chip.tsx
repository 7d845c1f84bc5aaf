import type { ReactNode } from "react";
import { StyleSheet } from "react-native";

import {
  maxFontScales,
  radii,
  sizes,
  spacing,
  useColors,
  type ColorName,
} from "@/theme";

import { Icon, type IconName } from "./Icon";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

type ChipProps = {
  label: ReactNode;
  onPress: () => unknown;
  accessibilityLabel?: string;
  icon?: IconName;
  leading?: ReactNode;
  hasChevron?: boolean;
  isSelected?: boolean;
  color?: ColorName;
  background?: ColorName;
  disabled?: boolean;
  fillsRow?: boolean;
};

export function Chip({
  label,
  onPress,
  accessibilityLabel,
  icon,
  leading,
  hasChevron,
  isSelected,
  color = "text",
  background = "surface",
  disabled,
  fillsRow,
}: ChipProps) {
  const colors = useColors();
  const foreground = isSelected ? "onPrimary" : color;
  // In the dark scheme `primary` is marigold, which would be brown when dimmed.
  const selectedBackground = disabled ? "text" : "primary";

  return (
    <Touchable
      aria-label={accessibilityLabel}
      accessibilityState={{ selected: isSelected }}
      disabled={disabled}
      hitSlop={(sizes.touchTarget - sizes.chip) / 2}
      onPress={onPress}
      style={[
        styles.chip,
        {
          backgroundColor: colors[isSelected ? selectedBackground : background],
        },
        hasChevron && styles.withChevron,
        leading !== undefined && styles.withLeading,
        disabled && styles.dimmed,
        fillsRow && styles.fillsRow,
      ]}
    >
      {leading}
      {icon && <Icon name={icon} size={18} color={foreground} />}
      <Text
        variant="labelStrong"
        color={foreground}
        numberOfLines={1}
        adjustsFontSizeToFit
        maxFontSizeMultiplier={maxFontScales.inline}
        style={styles.label}
      >
        {label}
      </Text>
      {hasChevron && <Icon name="chevronDown" size={18} color={foreground} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  chip: {
    minHeight: sizes.chip,
    maxWidth: "100%",
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: 6,
    paddingHorizontal: 14,
    paddingVertical: 5,
    borderRadius: radii.pill,
  },
  withLeading: { gap: 6, paddingLeft: 6 },
  withChevron: { gap: 2, paddingRight: spacing.sm },
  dimmed: { opacity: 0.4 },
  fillsRow: { flex: 1, paddingHorizontal: spacing.xs },
  label: { flexShrink: 1 },
});
