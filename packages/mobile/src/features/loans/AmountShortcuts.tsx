import { Chip } from "@/components/Chip";
import { Row } from "@/components/Stack";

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
          isSelected={text === shortcut.text}
          fillsRow
          onPress={() => onChangeText(shortcut.text)}
        />
      ))}
    </Row>
  );
}
