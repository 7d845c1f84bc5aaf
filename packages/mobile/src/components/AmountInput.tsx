import { getStringAsync } from "expo-clipboard";
import { StyleSheet, View } from "react-native";

import { useToast } from "@/hooks/useToast";
import { sizes, textVariants, useColors } from "@/theme";
import { parseAmountText } from "@/utils/amountInput";
import { FIAT_CURRENCIES, isFiat, type CurrencyCode } from "@/utils/currencies";
import { groupDigits } from "@/utils/formatAmount";

import { FittedText } from "./FittedText";
import { Touchable } from "./Touchable";

type AmountInputProps = {
  label: string;
  /** Keypad text, which can be empty or end in a point. */
  text: string;
  code: CurrencyCode;
  decimals: number;
  onPaste: (amount: string) => void;
  onPress?: () => void;
  variant?: "display" | "amount";
  isActive?: boolean;
  hasError?: boolean;
};

/** Shows what `AmountKeypad` types. A long press pastes. */
export function AmountInput({
  label,
  text,
  code,
  decimals,
  onPaste,
  onPress,
  variant = "display",
  isActive = true,
  hasError = false,
}: AmountInputProps) {
  const colors = useColors();
  const showToast = useToast();
  const isDisplay = variant === "display";
  const digits = groupDigits(text || "0");
  const textColor = text === "" ? "textMuted" : "text";

  async function pasteAmount() {
    const result = parseAmountText(await getStringAsync(), code, decimals);
    if ("error" in result) {
      showToast(result.error);
    } else {
      onPaste(result.amount);
    }
  }

  return (
    <Touchable
      aria-label={`${label}: ${digits} ${code}`}
      accessibilityActions={[{ name: "longpress", label: "Paste" }]}
      onAccessibilityAction={() => void pasteAmount()}
      onPress={onPress}
      onLongPress={() => void pasteAmount()}
      style={styles.input}
    >
      <FittedText
        text={isFiat(code) ? FIAT_CURRENCIES[code].symbol + digits : digits}
        suffix={isDisplay && !isFiat(code) ? ` ${code}` : ""}
        variant={variant}
        color={hasError ? "danger" : textColor}
        align={isDisplay ? "center" : "left"}
        trailing={
          isActive && (
            <View
              style={[
                styles.caret,
                {
                  height: textVariants[variant].fontSize,
                  backgroundColor: colors.link,
                },
              ]}
            />
          )
        }
      />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  input: {
    alignSelf: "stretch",
    minHeight: sizes.touchTarget,
    justifyContent: "center",
  },
  caret: { width: 2, marginLeft: 3, borderRadius: 1 },
});
