import { StyleSheet, View } from "react-native";

import { HStack, VStack } from "@/components/Stack";
import { Text } from "@/components/Text";
import { Touchable } from "@/components/Touchable";
import { maxFontScales, radii, sizes, useColors } from "@/theme";

// Just under a seventh, so that rounding cannot wrap the last column.
const CELL_WIDTH = "14.28%";

type Day = { label: string; isSelected: boolean; onSelect: () => void };

/** Radio buttons in rows of seven, like a calendar. */
export function DayGrid({ label, days }: { label: string; days: Day[] }) {
  const colors = useColors();
  return (
    <VStack gap="xs">
      <Text variant="label" color="textMuted">
        {label}
      </Text>
      <HStack role="radiogroup" aria-label={label} wraps>
        {days.map((day) => (
          <Touchable
            key={day.label}
            role="radio"
            aria-checked={day.isSelected}
            onPress={day.onSelect}
            style={styles.cell}
          >
            <View
              style={[
                styles.day,
                {
                  backgroundColor:
                    colors[day.isSelected ? "primary" : "background"],
                },
              ]}
            >
              <Text
                variant={day.isSelected ? "bodyStrong" : "bodyMedium"}
                color={day.isSelected ? "onPrimary" : "text"}
                numberOfLines={1}
                adjustsFontSizeToFit
                maxFontSizeMultiplier={maxFontScales.inline}
              >
                {day.label}
              </Text>
            </View>
          </Touchable>
        ))}
      </HStack>
    </VStack>
  );
}

const styles = StyleSheet.create({
  cell: { width: CELL_WIDTH, alignItems: "center" },
  day: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radii.pill,
  },
});
