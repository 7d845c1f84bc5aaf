import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { useIsLargeText } from "@/hooks/useIsLargeText";
import { radii, spacing, useColors } from "@/theme";

import { Icon } from "./Icon";
import { VStack, HStack } from "./Stack";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

const LARGE_TEXT_COLUMN_COUNT = 2;

type GridOption = { code: string | number };

type OptionGridProps<Option extends GridOption> = {
  label: string;
  isLabelHidden?: boolean;
  columnCount: number;
  options: Option[];
  selectedCode: Option["code"] | undefined;
  onSelect: (code: Option["code"]) => void;
  renderOption: (option: Option, index: number) => ReactNode;
};

/** Radio buttons drawn as cards. */
export function OptionGrid<Option extends GridOption>({
  label,
  isLabelHidden,
  columnCount,
  options,
  selectedCode,
  onSelect,
  renderOption,
}: OptionGridProps<Option>) {
  const colors = useColors();
  const fittedColumnCount = useIsLargeText()
    ? LARGE_TEXT_COLUMN_COUNT
    : columnCount;
  // The columns sum to just under 100%, so that rounding cannot wrap the last column.
  const widthPercent = 99.9 / fittedColumnCount;

  return (
    <VStack gap="sm">
      {!isLabelHidden && (
        <Text variant="label" color="textMuted">
          {label}
        </Text>
      )}
      <HStack
        role="radiogroup"
        aria-label={label}
        align="stretch"
        wraps
        style={styles.grid}
      >
        {options.map((option, index) => {
          const isSelected = option.code === selectedCode;
          return (
            <View
              key={option.code}
              style={[styles.cell, { width: `${widthPercent}%` }]}
            >
              <Touchable
                role="radio"
                aria-checked={isSelected}
                onPress={() => onSelect(option.code)}
                style={[
                  styles.card,
                  {
                    borderColor: isSelected ? colors.link : colors.surface,
                    backgroundColor: isSelected
                      ? colors.linkBackground
                      : colors.surface,
                  },
                ]}
              >
                {renderOption(option, index)}
                {isSelected && (
                  <View
                    style={[
                      styles.checkmark,
                      { backgroundColor: colors.background },
                    ]}
                  >
                    <Icon name="checkCircleFilled" size={20} color="link" />
                  </View>
                )}
              </Touchable>
            </View>
          );
        })}
      </HStack>
    </VStack>
  );
}

const styles = StyleSheet.create({
  grid: { margin: -spacing.xs },
  cell: { padding: spacing.xs },
  card: {
    flexGrow: 1,
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.xs,
    paddingHorizontal: 2,
    paddingVertical: spacing.md,
    borderRadius: radii.field,
    borderWidth: 1.5,
  },
  checkmark: {
    position: "absolute",
    top: -6,
    right: -6,
    borderRadius: radii.pill,
  },
});
