import { StyleSheet } from "react-native";

import { Icon } from "@/components/Icon";
import { Text } from "@/components/Text";
import { Touchable } from "@/components/Touchable";
import { useCopyText } from "@/hooks/useCopyText";
import { sizes, spacing } from "@/theme";

/** Shows a reference under a `ResultHeader`, and copies it on a press. */
export function ReferenceButton({ reference }: { reference: string }) {
  const copyText = useCopyText();
  return (
    <Touchable
      accessibilityHint="Copies the reference"
      hitSlop={sizes.lineHitSlop}
      onPress={() => copyText("Reference", reference)}
      style={styles.button}
    >
      <Text variant="caption" color="textMuted">
        Reference
      </Text>
      <Text variant="label">{reference}</Text>
      <Icon name="copy" size={16} color="link" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "center",
    columnGap: 6,
    marginTop: -spacing.sm,
  },
});
