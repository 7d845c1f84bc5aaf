import { StyleSheet, View, type ViewProps } from "react-native";

import { RingMotif } from "@/svgs/RingMotif";
import { radii, spacing, useColors, type ColorName } from "@/theme";

type CardProps = ViewProps & {
  background?: ColorName;
  isOutlined?: boolean;
  /** Draws the ring motif in the top right corner. */
  hasMotif?: boolean;
  gap?: keyof typeof spacing;
};

export function Card({
  background = "surface",
  isOutlined,
  hasMotif,
  gap,
  style,
  children,
  ...props
}: CardProps) {
  const colors = useColors();
  const surface = isOutlined
    ? { borderWidth: 1, borderColor: colors.border }
    : { backgroundColor: colors[background] };

  return (
    <View
      style={[styles.card, surface, gap && { gap: spacing[gap] }, style]}
      {...props}
    >
      {hasMotif && (
        <RingMotif
          size={background === "header" ? 240 : 170}
          color={
            background === "header" ? colors.onHeaderMuted : colors.textMuted
          }
          style={background === "header" ? styles.largeMotif : styles.motif}
        />
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { padding: spacing.lg, borderRadius: radii.card, overflow: "hidden" },
  motif: { top: -75, right: -75 },
  largeMotif: { top: -70, right: -85 },
});
