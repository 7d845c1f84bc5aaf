import { StyleSheet, View } from "react-native";

import { maxFontScales, radii, sizes, spacing, useColors } from "@/theme";

import { Text } from "./Text";
import { Touchable } from "./Touchable";

type SegmentedControlProps<Value> = {
  segments: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => unknown;
  disabled?: boolean;
};

export function SegmentedControl<Value extends string>({
  segments,
  value,
  onChange,
  disabled,
}: SegmentedControlProps<Value>) {
  const colors = useColors();
  return (
    <View
      role="tablist"
      style={[
        styles.track,
        { backgroundColor: colors.surface },
        disabled && styles.dimmed,
      ]}
    >
      {segments.map((segment) => {
        const isSelected = segment.value === value;
        return (
          <Touchable
            key={segment.value}
            role="tab"
            aria-selected={isSelected}
            disabled={disabled}
            hitSlop={{ top: spacing.xs, bottom: spacing.xs }}
            onPress={() => onChange(segment.value)}
            style={[
              styles.segment,
              isSelected && {
                backgroundColor: colors.surfaceRaised,
                boxShadow: `0 1px 3px ${colors.ink}26`,
              },
            ]}
          >
            <Text
              variant="labelStrong"
              color={isSelected ? "text" : "textMuted"}
              numberOfLines={1}
              adjustsFontSizeToFit
              maxFontSizeMultiplier={maxFontScales.inline}
            >
              {segment.label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    alignSelf: "stretch",
    flexDirection: "row",
    padding: spacing.xs,
    borderRadius: radii.pill,
  },
  segment: {
    flex: 1,
    minHeight: sizes.chip,
    alignItems: "center",
    justifyContent: "center",
    paddingHorizontal: spacing.xs,
    borderRadius: radii.pill,
  },
  dimmed: { opacity: 0.5 },
});
