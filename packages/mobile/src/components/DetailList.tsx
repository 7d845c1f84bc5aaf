import type { PropsWithChildren, ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { useCopyText } from "@/hooks/useCopyText";
import { useFontScale } from "@/hooks/useFontScale";
import { useIsLargeText } from "@/hooks/useIsLargeText";
import { sizes, spacing } from "@/theme";

import { AmountText, type AmountTextProps } from "./AmountText";
import { Card } from "./Card";
import { Icon } from "./Icon";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

// Longer text, such as a coin address or a hash, goes under its label.
const MAX_INLINE_LENGTH = 33;
// An identifier has wider characters than prose, and shares its line with the copy icon.
const MAX_INLINE_COPYABLE_LENGTH = 20;

/** A card of `DetailRow`s. */
export function DetailList({ children }: PropsWithChildren) {
  return <Card gap="md">{children}</Card>;
}

type DetailRowProps = {
  label: string;
  value: ReactNode;
  /** Makes the value a button that copies this text. */
  copyText?: string;
};

export function DetailRow({ label, value, copyText }: DetailRowProps) {
  const copyToClipboard = useCopyText();
  const fontScale = useFontScale();
  const maxInlineLength =
    copyText === undefined ? MAX_INLINE_LENGTH : MAX_INLINE_COPYABLE_LENGTH;
  const isStacked =
    useIsLargeText() ||
    (typeof value === "string" && value.length * fontScale > maxInlineLength);
  const valueStyle = [
    styles.value,
    isStacked ? styles.stackedValue : styles.inlineValue,
  ];
  const content =
    typeof value === "string" ? (
      <Text
        variant="label"
        align={isStacked ? "left" : "right"}
        style={styles.text}
      >
        {value}
      </Text>
    ) : (
      value
    );

  return (
    <View style={!isStacked && styles.row}>
      <Text
        variant="caption"
        color="textMuted"
        style={!isStacked && styles.inlineLabel}
      >
        {label}
      </Text>
      {copyText === undefined ? (
        <View style={valueStyle}>{content}</View>
      ) : (
        <Touchable
          accessibilityHint={`Copies the ${label.toLowerCase()}`}
          hitSlop={sizes.lineHitSlop}
          onPress={() => copyToClipboard(label, copyText)}
          style={valueStyle}
        >
          {content}
          <Icon name="copy" size={16} color="link" />
        </Touchable>
      )}
    </View>
  );
}

/** A `DetailRow` whose value is an amount. */
export function AmountRow({
  label,
  ...amountProps
}: AmountTextProps & { label: string }) {
  return (
    <DetailRow
      label={label}
      value={<AmountText variant="label" {...amountProps} />}
    />
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: spacing.md },
  inlineLabel: { maxWidth: "55%" },
  value: { flexDirection: "row", alignItems: "center", gap: 6 },
  inlineValue: { flex: 1, justifyContent: "flex-end" },
  stackedValue: { justifyContent: "space-between" },
  text: { flexShrink: 1, minWidth: 0 },
});
