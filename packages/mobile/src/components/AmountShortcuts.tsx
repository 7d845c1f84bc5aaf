import { isPositive } from "@/utils/decimal";

import { Chip } from "./Chip";
import { HStack } from "./Stack";

export type AmountShortcut = { label: string; text: string };

type AmountShortcutsProps = {
  shortcuts: AmountShortcut[];
  text: string;
  onChangeText: (text: string) => void;
};

/** Chips above an `AmountKeypad` that replace its text. */
export function AmountShortcuts({
  shortcuts,
  text,
  onChangeText,
}: AmountShortcutsProps) {
  return (
    <HStack gap="sm">
      {shortcuts.map((shortcut) => (
        <Chip
          key={shortcut.label}
          label={shortcut.label}
          disabled={!isPositive(shortcut.text)}
          isSelected={isPositive(text) && text === shortcut.text}
          fillsRow
          onPress={() => onChangeText(shortcut.text)}
        />
      ))}
    </HStack>
  );
}
