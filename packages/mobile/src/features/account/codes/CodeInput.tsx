import { useState } from "react";
import { StyleSheet, TextInput, View } from "react-native";

import { HStack } from "@/components/Stack";
import { Text } from "@/components/Text";
import { radii, useColors } from "@/theme";

type CodeInputProps = {
  digitCount: number;
  value: string;
  onChange: (digits: string) => void;
  hasError: boolean;
};

/** One cell per digit, under an invisible text input that takes typing, paste and autofill. */
export function CodeInput({
  digitCount,
  value,
  onChange,
  hasError,
}: CodeInputProps) {
  const colors = useColors();
  const [isFocused, setIsFocused] = useState(false);

  function renderCell(index: number) {
    const isActive = isFocused && index === value.length;
    const restingBorder = isActive ? colors.link : colors.surface;
    const cellColors = {
      borderColor: hasError ? colors.danger : restingBorder,
      backgroundColor: isActive ? colors.background : colors.surface,
    };
    return (
      <View key={index} style={[styles.cell, cellColors]}>
        {isActive ? (
          <View style={[styles.caret, { backgroundColor: colors.link }]} />
        ) : (
          <Text variant="amount">{value.charAt(index)}</Text>
        )}
      </View>
    );
  }

  return (
    <View>
      <HStack aria-hidden gap="sm" align="stretch">
        {Array.from({ length: digitCount }, (_, index) => renderCell(index))}
      </HStack>
      {/* maxLength is not set, because it would truncate a pasted "481 902". */}
      <TextInput
        aria-label={`${digitCount}-digit code`}
        autoFocus
        caretHidden
        autoComplete="one-time-code"
        inputMode="numeric"
        value={value}
        onChangeText={(text) =>
          onChange(text.replace(/\D/g, "").slice(0, digitCount))
        }
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        style={[StyleSheet.absoluteFill, styles.input]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  cell: {
    flex: 1,
    minHeight: 62,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radii.field,
    borderWidth: 1.5,
  },
  caret: { width: 1.5, height: 24 },
  input: {
    // iOS delivers no touches to a view with an opacity of 0.01 or less.
    opacity: 0.02,
    color: "transparent",
    // The active cell draws the focus indicator.
    outlineStyle: "solid",
    outlineWidth: 0,
  },
});
