import { selectionAsync } from "expo-haptics";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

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
  disabled,
}: KeypadProps) {
  const colors = useColors();
  const isCompact = useIsCompactHeight();
  const isRound = shape === "round";
  const diameter = isCompact ? 60 : 72;
  const keyStyle = isRound
    ? {
        width: diameter,
        height: diameter,
        borderRadius: radii.pill,
        backgroundColor: colors.surface,
      }
    : [styles.flatKey, { height: isCompact ? sizes.touchTarget : 52 }];

  function renderKey(key: string) {
    return (
      <Touchable
        aria-label={KEY_LABELS[key] ?? key}
        disabled={disabled}
        style={[styles.key, keyStyle, disabled && styles.dimmed]}
        onPress={() => {
          void selectionAsync();
          onKeyPress(key);
        }}
      >
        {key === "backspace" ? (
          <Icon name="backspace" size={26} />
        ) : (
          <Text variant="amount" allowFontScaling={false} style={styles.digit}>
            {key}
          </Text>
        )}
      </Touchable>
    );
  }

  return (
    <View style={isRound && styles.roundKeypad}>
      {KEY_ROWS.map((keys) => (
        <View key={keys[0]} style={styles.row}>
          {keys.map((key) => (
            <View key={key} style={styles.cell}>
              {key === "." && cornerContent !== undefined
                ? cornerContent
                : renderKey(key)}
            </View>
          ))}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  roundKeypad: { width: 300, alignSelf: "center", gap: spacing.md },
  row: { flexDirection: "row" },
  cell: { flex: 1, alignItems: "center", justifyContent: "center" },
  key: { alignItems: "center", justifyContent: "center" },
  flatKey: { alignSelf: "stretch" },
  digit: { fontSize: 26 },
  dimmed: { opacity: 0.35 },
});
