import { StyleSheet, TextInput } from "react-native";

import { estimateWidth, useFittedFontSize } from "@/components/FittedText";
import { Row } from "@/components/Stack";
import { Text } from "@/components/Text";
import { fontFamilies, sizes, useColors } from "@/theme";
import { FIAT_CURRENCIES, isFiat, type CurrencyCode } from "@/utils/currencies";
import { groupDigits } from "@/utils/formatAmount";

type AmountTextInputProps = {
  text: string;
  code: CurrencyCode;
  isFocused: boolean;
  onChangeText: (text: string) => void;
  onFocusChange: (isFocused: boolean) => void;
};

/** Editable digits with their unit, in a font size that shrinks to fit. */
export function AmountTextInput({
  text,
  code,
  isFocused,
  onChangeText,
  onFocusChange,
}: AmountTextInputProps) {
  const colors = useColors();
  // A comma is a decimal key on some keyboards, so digits are not grouped during an edit.
  const value = isFocused ? text : groupDigits(text);
  const { fontSize, onLayout } = useFittedFontSize("amount", value, ` ${code}`);
  const unitStyle = {
    left: estimateWidth(value || "0") * fontSize,
    fontSize: fontSize * 0.6,
  };

  return (
    <Row onLayout={onLayout}>
      {isFiat(code) && (
        <Text
          aria-hidden
          variant="amount"
          allowFontScaling={false}
          style={[styles.symbol, { fontSize: fontSize * 0.9 }]}
        >
          {FIAT_CURRENCIES[code].symbol}
        </Text>
      )}
      <TextInput
        aria-label={`Amount in ${code}`}
        value={value}
        placeholder="0"
        inputMode="decimal"
        autoComplete="off"
        allowFontScaling={false}
        placeholderTextColor={colors.textMuted}
        selectionColor={colors.link}
        style={[styles.input, { fontSize, color: colors.text }]}
        onChangeText={onChangeText}
        onFocus={() => onFocusChange(true)}
        onBlur={() => onFocusChange(false)}
      />
      {!isFiat(code) && (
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
    </Row>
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
