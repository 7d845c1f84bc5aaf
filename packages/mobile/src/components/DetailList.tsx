import type { PropsWithChildren, ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { useCopyText } from "@/hooks/useCopyText";
import { spacing } from "@/theme";

import { AmountText, type AmountTextProps } from "./AmountText";
import { Card } from "./Card";
import { Icon } from "./Icon";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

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
  const content =
    typeof value === "string" ? (
      <Text variant="label" align="right" style={styles.text}>
        {value}
      </Text>
    ) : (
      value
    );

  return (
    <View style={styles.row}>
      <Text variant="caption" color="textMuted" style={styles.label}>
        {label}
      </Text>
      {copyText === undefined ? (
        <View style={styles.value}>{content}</View>
      ) : (
        <Touchable
          accessibilityHint={`Copies the ${label.toLowerCase()}`}
          hitSlop={spacing.md}
          onPress={() => copyToClipboard(label, copyText)}
          style={styles.value}
        >
          {content}
          <Icon name="copy" size={16} color="link" />
        </Touchable>
      )}
    </View>
  );
}

/** A `DetailRow` whose value is an amount at full precision. */
export function AmountRow({
  label,
  ...amountProps
}: AmountTextProps & { label: string }) {
  return (
    <DetailRow
      label={label}
      value={<AmountText variant="label" precision="full" {...amountProps} />}
    />
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: spacing.md },
  label: { maxWidth: "55%" },
  value: {
    flex: 1,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "flex-end",
    gap: 6,
  },
  text: { flexShrink: 1, minWidth: 0 },
});
