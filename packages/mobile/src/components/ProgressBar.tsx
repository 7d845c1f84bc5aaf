import { StyleSheet, View } from "react-native";

import { useColors, type ColorName } from "@/theme";

type ProgressBarProps = { label: string; fraction: number; color?: ColorName };

export function ProgressBar({
  label,
  fraction,
  color = "link",
}: ProgressBarProps) {
  const colors = useColors();
  const percent = Math.round(Math.min(Math.max(fraction, 0), 1) * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={[styles.bar, { backgroundColor: colors.border }]}
    >
      <View
        style={[
          styles.bar,
          { width: `${percent}%`, backgroundColor: colors[color] },
        ]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { height: 6, borderRadius: 3 },
});
