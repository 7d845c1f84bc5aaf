import { selectionAsync } from "expo-haptics";
import { memo, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import useLatestCallback from "use-latest-callback";

import { useIsCompactHeight } from "@/hooks/useIsCompactHeight";
import { radii, sizes, spacing, useColors } from "@/theme";

import { Icon } from "./Icon";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

const KEY_ROWS = [
  ["1", "2", "3"],
  ["4", "5", "6"],
  ["7", "8", "9"],
  [".", "0", "backspace"],
];
const KEY_LABELS: Record<string, string> = {
  ".": "Decimal point",
  backspace: "Delete digit",
};

type KeypadProps = {
  /** `key` is a digit, "." or "backspace", or "clear" for a long press on backspace. */
  onKeyPress: (key: string) => void;
  /** Replaces the decimal point key. */
  cornerContent?: ReactNode;
  shape?: "flat" | "round";
  disabled?: boolean;
};

export function Keypad({
  onKeyPress,
  cornerContent,
  shape = "flat",
  disabled = false,
}: KeypadProps) {
  // A stable callback lets the keys skip the render that each press causes.
  const handleKeyPress = useLatestCallback((key: string) => {
    void selectionAsync();
    onKeyPress(key);
  });
  const isRound = shape === "round";

  return (
    <View style={isRound && styles.roundKeypad}>
      {KEY_ROWS.map((keys) => (
        <View key={keys[0]} style={styles.row}>
          {keys.map((key) => (
            <View key={key} style={styles.cell}>
              {key === "." && cornerContent !== undefined ? (
                cornerContent
              ) : (
                <Key
                  value={key}
                  isRound={isRound}
                  disabled={disabled}
                  onKeyPress={handleKeyPress}
                />
              )}
            </View>
          ))}
        </View>
      ))}
    </View>
  );
}

type KeyProps = {
  value: string;
  isRound: boolean;
  disabled: boolean;
  onKeyPress: (key: string) => void;
};

const Key = memo(function Key({
  value,
  isRound,
  disabled,
  onKeyPress,
}: KeyProps) {
  const colors = useColors();
  const isCompact = useIsCompactHeight();
  const isBackspace = value === "backspace";
  const diameter = isCompact ? 60 : 72;
  const keyStyle = isRound
    ? {
        width: diameter,
        height: diameter,
        borderRadius: radii.pill,
        backgroundColor: isBackspace ? colors.transparent : colors.surface,
      }
    : [styles.flatKey, { height: isCompact ? sizes.touchTarget : 52 }];

  return (
    <Touchable
      aria-label={KEY_LABELS[value] ?? value}
      disabled={disabled}
      style={[styles.key, keyStyle, disabled && styles.dimmed]}
      onPress={() => onKeyPress(value)}
      onLongPress={isBackspace ? () => onKeyPress("clear") : undefined}
    >
      {isBackspace ? (
        <Icon name="backspace" size={26} />
      ) : (
        <Text variant="amount" allowFontScaling={false} style={styles.digit}>
          {value}
        </Text>
      )}
    </Touchable>
  );
});

const styles = StyleSheet.create({
  roundKeypad: { width: 300, alignSelf: "center", gap: spacing.md },
  row: { flexDirection: "row" },
  cell: { flex: 1, alignItems: "center", justifyContent: "center" },
  key: { alignItems: "center", justifyContent: "center" },
  flatKey: { alignSelf: "stretch" },
  digit: { fontSize: 26 },
  dimmed: { opacity: 0.35 },
});
