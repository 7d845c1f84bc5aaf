import { ActivityIndicator, StyleSheet } from "react-native";

import {
  maxFontScales,
  radii,
  sizes,
  spacing,
  tones,
  useColors,
  type ColorPair,
} from "@/theme";

import { Icon, type IconName } from "./Icon";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

const VARIANTS = {
  primary: { foreground: "onPrimary", background: "primary" },
  secondary: { foreground: "text", background: "surface" },
  danger: { foreground: "danger", background: "dangerBackground" },
  // `accent` and `onHeader` suit the indigo header and cards.
  accent: { foreground: "ink", background: "accent" },
  onHeader: { foreground: "white", background: "headerRaised" },
  // The brand variants suit the Welcome gradient, which is light in both schemes.
  brand: { foreground: "white", background: "header" },
  brandOutline: { foreground: "ink", background: "transparent" },
} satisfies Record<string, ColorPair>;

type Variant = keyof typeof VARIANTS;

// The other variants are dimmed instead. Dimmed marigold would be brown on a dark background.
const DISABLED_VARIANTS: Partial<Record<Variant, ColorPair>> = {
  primary: tones.neutral,
  accent: { foreground: "onHeaderDisabled", background: "headerDisabled" },
  onHeader: { foreground: "onHeaderDisabled", background: "headerDisabled" },
};

export type ButtonProps = {
  label: string;
  onPress: () => unknown;
  variant?: Variant;
  size?: "regular" | "small";
  icon?: IconName;
  disabled?: boolean;
  isLoading?: boolean;
  /** Shares a row equally with its siblings. */
  fillsRow?: boolean;
};

export function Button({
  label,
  onPress,
  variant = "primary",
  size = "regular",
  icon,
  disabled = false,
  isLoading = false,
  fillsRow = false,
}: ButtonProps) {
  const colors = useColors();
  const disabledColors = disabled ? DISABLED_VARIANTS[variant] : undefined;
  const { foreground, background } = disabledColors ?? VARIANTS[variant];

  return (
    <Touchable
      aria-label={label}
      aria-busy={isLoading}
      disabled={disabled || isLoading}
      onPress={onPress}
      style={[
        styles.button,
        {
          backgroundColor: colors[background],
          borderColor: colors[foreground],
        },
        size === "small" && styles.small,
        variant === "brandOutline" && styles.outlined,
        disabled && !disabledColors && styles.dimmed,
        fillsRow && styles.fillsRow,
      ]}
    >
      {isLoading ? (
        <ActivityIndicator aria-hidden color={colors[foreground]} />
      ) : (
        <>
          {icon && <Icon name={icon} size={20} color={foreground} />}
          <Text
            variant={size === "small" ? "bodyStrong" : "button"}
            color={foreground}
            align="center"
            maxFontSizeMultiplier={
              fillsRow ? maxFontScales.inline : maxFontScales.prominent
            }
            style={styles.label}
          >
            {label}
          </Text>
        </>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: sizes.control,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.sm,
    paddingHorizontal: spacing.xl,
    paddingVertical: spacing.sm,
    borderRadius: radii.sheet,
  },
  small: { minHeight: 48 },
  outlined: { borderWidth: 1 },
  dimmed: { opacity: 0.4 },
  fillsRow: { flex: 1, paddingHorizontal: spacing.md },
  label: { flexShrink: 1 },
});
