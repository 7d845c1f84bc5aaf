import { StyleSheet, View } from "react-native";

import { maxFontScales, radii, sizes, useColors } from "@/theme";

import { Text } from "./Text";
import { Touchable } from "./Touchable";

// The widths are just under a seventh and a third, so that rounding cannot wrap the last column.
export const DAY_CELL_WIDTH = "14.28%";
const MONTH_CELL_WIDTH = "33.33%";

type CalendarCellProps = {
  label: string;
  accessibilityLabel?: string;
  unit?: "day" | "month";
  isSelected: boolean;
  /** Outlines today, or this month. */
  isCurrent?: boolean;
  disabled?: boolean;
  onSelect: () => void;
};

/** A radio button for a row that wraps after seven days or three months. */
export function CalendarCell({
  label,
  accessibilityLabel,
  unit = "day",
  isSelected,
  isCurrent,
  disabled,
  onSelect,
}: CalendarCellProps) {
  const colors = useColors();
  const backgroundColor = colors[isSelected ? "primary" : "background"];
  return (
    <Touchable
      role="radio"
      aria-label={accessibilityLabel}
      aria-checked={isSelected}
      disabled={disabled}
      onPress={onSelect}
      style={[styles.cell, styles[unit], disabled && styles.dimmed]}
    >
      <View
        style={[
          styles.marker,
          unit === "month" && styles.monthMarker,
          {
            backgroundColor,
            borderColor: isCurrent ? colors.primary : backgroundColor,
          },
        ]}
      >
        <Text
          variant={isSelected ? "bodyStrong" : "bodyMedium"}
          color={isSelected ? "onPrimary" : "text"}
          numberOfLines={1}
          adjustsFontSizeToFit
          maxFontSizeMultiplier={maxFontScales.inline}
        >
          {label}
        </Text>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  cell: { alignItems: "center", justifyContent: "center" },
  day: { width: DAY_CELL_WIDTH },
  month: { width: MONTH_CELL_WIDTH, height: "25%" },
  marker: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radii.pill,
    borderWidth: 1.5,
  },
  monthMarker: { width: "80%" },
  dimmed: { opacity: 0.3 },
});
