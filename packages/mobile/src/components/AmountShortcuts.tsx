import { isPositive } from "@/utils/decimal";

import { Chip } from "./Chip";
import { Row } from "./Stack";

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
    <Row gap="sm">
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
    </Row>
  );
}
