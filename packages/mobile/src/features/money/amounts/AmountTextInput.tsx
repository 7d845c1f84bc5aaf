import { StyleSheet, TextInput } from "react-native";

import { estimateWidth, useFittedFontSize } from "@/components/FittedText";
import { HStack } from "@/components/Stack";
import { Text } from "@/components/Text";
import { useSelectionColors } from "@/hooks/useSelectionColors";
import { fontFamilies, sizes, useColors } from "@/theme";
import { groupAmountText, ungroupEditedText } from "@/utils/amountGrouping";
import { FIAT_CURRENCIES, isFiat, type CurrencyCode } from "@/utils/currencies";

type AmountTextInputProps = {
  text: string;
  code: CurrencyCode;
  accessibilityLabel?: string;
  onChangeText: (text: string) => void;
  onFocusChange: (isFocused: boolean) => void;
};

/** Grouped digits that shrink to fit. `text` holds only what the user typed. */
export function AmountTextInput({
  text: typedText,
  code,
  accessibilityLabel = `Amount in ${code}`,
  onChangeText,
  onFocusChange,
}: AmountTextInputProps) {
  const text = groupAmountText(typedText);
  // Pasted text can name its own currency, as in "₦2,000".
  const showsUnit = /^[\d.,\s]*$/.test(text);
  const colors = useColors();
  const selectionColors = useSelectionColors();
  const { fontSize, onLayout } = useFittedFontSize("amount", text, ` ${code}`);
  const unitStyle = {
    left: estimateWidth(text || "0") * fontSize,
    fontSize: fontSize * 0.6,
  };

  return (
    <HStack onLayout={onLayout}>
      {showsUnit && isFiat(code) && (
        <Text
          aria-hidden
          variant="amount"
          color={text === "" ? "textMuted" : "text"}
          allowFontScaling={false}
          style={[styles.symbol, { fontSize: fontSize * 0.9 }]}
        >
          {FIAT_CURRENCIES[code].symbol}
        </Text>
      )}
      <TextInput
        aria-label={accessibilityLabel}
        value={text}
        placeholder="0"
        inputMode="decimal"
        autoComplete="off"
        allowFontScaling={false}
        placeholderTextColor={colors.textMuted}
        {...selectionColors}
        style={[styles.input, { fontSize, color: colors.text }]}
        onChangeText={(editedText) =>
          onChangeText(ungroupEditedText(typedText, editedText))
        }
        onFocus={() => onFocusChange(true)}
        onBlur={() => onFocusChange(false)}
      />
      {showsUnit && !isFiat(code) && (
        <Text
          aria-hidden
          variant="bodyMedium"
          color="textMuted"
          allowFontScaling={false}
          style={[styles.unit, unitStyle]}
        >
          {code}
        </Text>
      )}
    </HStack>
  );
}

const styles = StyleSheet.create({
  symbol: { fontFamily: fontFamilies.semiBold },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: sizes.touchTarget,
    padding: 0,
    fontFamily: fontFamilies.display,
    fontVariant: ["tabular-nums"],
    // Field draws the focus indicator.
    outlineStyle: "solid",
    outlineWidth: 0,
  },
  // The unit overlays the input, so that the whole row takes a tap.
  unit: { position: "absolute", marginLeft: 4, pointerEvents: "none" },
});
