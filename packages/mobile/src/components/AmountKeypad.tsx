import { useKeyboardState } from "react-native-keyboard-controller";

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
  // A footer rides above the system keyboard, where the keypad would cover the focused field.
  const isKeyboardVisible = useKeyboardState((state) => state.isVisible);
  return isKeyboardVisible ? null : (
    <Keypad
      onKeyPress={(key) => onChangeText(applyAmountKey(text, key, decimals))}
    />
  );
}
