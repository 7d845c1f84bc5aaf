import { StyleSheet } from "react-native";

import { maxFontScales, sizes, spacing, type ColorName } from "@/theme";

import { Text } from "./Text";
import { Touchable } from "./Touchable";

type TextButtonProps = {
  label: string;
  onPress: () => unknown;
  accessibilityLabel?: string;
  color?: ColorName;
  /** Positions a label that is narrower than the touch target. */
  align?: "center" | "flex-end";
  isUnderlined?: boolean;
  disabled?: boolean;
};

export function TextButton({
  label,
  onPress,
  accessibilityLabel,
  color = "link",
  align = "center",
  isUnderlined,
  disabled,
}: TextButtonProps) {
  return (
    <Touchable
      aria-label={accessibilityLabel}
      disabled={disabled}
      onPress={onPress}
      style={[styles.target, { alignItems: align }]}
    >
      <Text
        aria-hidden={accessibilityLabel !== undefined}
        variant="labelStrong"
        color={disabled ? "textMuted" : color}
        maxFontSizeMultiplier={maxFontScales.prominent}
        style={isUnderlined && styles.underlined}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  // The negative margin keeps the full touch target from making its row taller.
  target: {
    minHeight: sizes.touchTarget,
    minWidth: sizes.touchTarget,
    paddingVertical: spacing.md,
    marginVertical: -spacing.md,
    justifyContent: "center",
  },
  underlined: { textDecorationLine: "underline" },
});
