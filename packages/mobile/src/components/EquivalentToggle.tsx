import { StyleSheet } from "react-native";

import { sizes } from "@/theme";
import type { CurrencyCode } from "@/utils/currencies";
import { formatAmount } from "@/utils/formatAmount";

import { AmountText } from "./AmountText";
import { Icon } from "./Icon";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

type EquivalentToggleProps = {
  amount: string;
  code: CurrencyCode;
  onPress: () => void;
};

/** Shows a typed amount in its other unit. A press switches typing to that unit. */
export function EquivalentToggle({
  amount,
  code,
  onPress,
}: EquivalentToggleProps) {
  return (
    <Touchable
      aria-label={`About ${formatAmount(amount, code)}. Type in ${code}`}
      hitSlop={sizes.lineHitSlop}
      onPress={onPress}
      style={styles.toggle}
    >
      <Text
        variant="caption"
        color="textMuted"
        numberOfLines={1}
        adjustsFontSizeToFit
        style={styles.amount}
      >
        ≈{" "}
        <AmountText
          amount={amount}
          code={code}
          variant="caption"
          color="textMuted"
          isAlwaysVisible
        />
      </Text>
      <Icon name="swap" size={14} color="link" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  toggle: {
    flexShrink: 1,
    maxWidth: "100%",
    alignSelf: "flex-start",
    flexDirection: "row",
    alignItems: "center",
    gap: 6,
  },
  amount: { flexShrink: 1 },
});
