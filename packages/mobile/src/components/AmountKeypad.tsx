import { applyAmountKey } from "@/utils/amountInput";

import { Keypad } from "./Keypad";

type AmountKeypadProps = {
  text: string;
  decimals: number;
  onChangeText: (text: string) => void;
};

export function AmountKeypad({
  text,
  decimals,
  onChangeText,
}: AmountKeypadProps) {
  return (
    <Keypad
      onKeyPress={(key) => onChangeText(applyAmountKey(text, key, decimals))}
    />
  );
}
