import { StyleSheet } from "react-native";

import { Text, type TextProps } from "@/components/Text";

/** A whole address in groups of four, so that it wraps at any text size and is easy to compare. */
export function AddressText({
  address,
  ...textProps
}: TextProps & { address: string }) {
  return (
    <Text variant="bodyMedium" style={styles.address} {...textProps}>
      {address.replace(/.{4}(?=.)/g, "$& ")}
    </Text>
  );
}

const styles = StyleSheet.create({
  // Inter would otherwise draw an x between digits as a multiplication sign.
  address: { fontVariant: ["no-contextual"] },
});
