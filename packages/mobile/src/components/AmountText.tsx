import { StyleSheet } from "react-native";

import { useAreBalancesHidden } from "@/hooks/useAreBalancesHidden";
import {
  fontFamilies,
  textVariants,
  type ColorName,
  type TextVariant,
} from "@/theme";
import { isFiat, type CurrencyCode } from "@/utils/currencies";
import { formatAmount, type AmountFormat } from "@/utils/formatAmount";

import { FittedText } from "./FittedText";
import { Text } from "./Text";

const HIDDEN_AMOUNT = "••••";
// The bullets of the display font touch unless they are spaced.
const HIDDEN_DISPLAY_AMOUNT = "• • • •";
// An amount as the server writes it: "₦1,500.00" or "0.01 BTC".
const AMOUNT_PATTERN =
  /[₦$£€₵][\d,.]*\d|KSh [\d,.]*\d|\b\d[\d,.]* [A-Z]{3,5}\b/g;

export type AmountTextProps = AmountFormat & {
  amount: string;
  code: CurrencyCode;
  /** A display-font variant takes its parent's width and shrinks to fit it. */
  variant?: TextVariant;
  color?: ColorName;
  align?: "left" | "center" | "right";
  /** Prices, limits and the payment being made stay visible while balances are hidden. */
  isAlwaysVisible?: boolean;
  isStruckThrough?: boolean;
};

/** The only renderer of money, and the only place that hides balances. */
export function AmountText({
  amount,
  code,
  variant = "bodyStrong",
  color,
  align,
  isAlwaysVisible = false,
  isStruckThrough = false,
  ...format
}: AmountTextProps) {
  const isHidden = useAreBalancesHidden() && !isAlwaysVisible;
  const text = isHidden ? HIDDEN_AMOUNT : formatAmount(amount, code, format);
  const textProps = {
    variant,
    color,
    align,
    accessibilityLabel: isHidden ? "Amount hidden" : undefined,
  };

  if (textVariants[variant].fontFamily === fontFamilies.display) {
    const suffixPattern = isFiat(code) ? /\.\d+$/ : / \w+$/;
    const suffix =
      variant === "display" ? (suffixPattern.exec(text)?.[0] ?? "") : "";
    return (
      <FittedText
        {...textProps}
        text={
          isHidden
            ? HIDDEN_DISPLAY_AMOUNT
            : text.slice(0, text.length - suffix.length)
        }
        suffix={suffix}
      />
    );
  }
  return (
    <Text
      {...textProps}
      numberOfLines={1}
      adjustsFontSizeToFit
      style={[styles.amount, isStruckThrough && styles.struckThrough]}
    >
      {text}
    </Text>
  );
}

/** Returns a sentence from the server, without its amounts while balances are hidden. */
export function useMaskedText(text: string): string {
  const isHidden = useAreBalancesHidden();
  return isHidden ? text.replace(AMOUNT_PATTERN, HIDDEN_AMOUNT) : text;
}

const styles = StyleSheet.create({
  amount: { flexShrink: 1 },
  struckThrough: { textDecorationLine: "line-through" },
});
