import { StyleSheet } from "react-native";

import { IconBadge } from "@/components/Badge";
import { Touchable } from "@/components/Touchable";
import { useIsCompactHeight } from "@/hooks/useIsCompactHeight";
import { radii, sizes, spacing, useColors } from "@/theme";

const RING_WIDTH = spacing.xs;

/** Overlaps the cards above and below it, and leaves a gap of `RING_WIDTH` between them. */
export function FlipButton({ onPress }: { onPress: () => void }) {
  const colors = useColors();
  const size = useIsCompactHeight() ? 28 : sizes.badge;
  return (
    <Touchable
      aria-label="Reverse direction"
      hitSlop={spacing.xs}
      onPress={onPress}
      style={[
        styles.button,
        {
          marginVertical: -(size + RING_WIDTH) / 2,
          backgroundColor: colors.background,
        },
      ]}
    >
      <IconBadge icon="swap" tone="accent" size={size} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    zIndex: 1,
    alignSelf: "center",
    padding: RING_WIDTH,
    borderRadius: radii.pill,
    transform: [{ rotate: "90deg" }],
  },
});
