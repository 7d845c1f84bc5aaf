import { StyleSheet, Text as NativeText } from "react-native";

import { Text, type TextProps } from "@/components/Text";
import { fontFamilies } from "@/theme";

/** A whole address in groups of four, so that it wraps at any text size and is easy to compare. */
export function AddressText({
  address,
  ...textProps
}: TextProps & { address: string }) {
  const segments = address.replace(/.{4}(?=.)/g, "$& ").split(/(x)/);

  return (
    <Text variant="bodyMedium" {...textProps}>
      {segments.map((segment, index) =>
        segment === "x" ? (
          <NativeText key={index} style={styles.letterX}>
            x
          </NativeText>
        ) : (
          segment
        ),
      )}
    </Text>
  );
}

const styles = StyleSheet.create({
  // Inter draws an x between digits of the same font as a multiplication sign,
  // and React Native ignores the no-contextual font variant.
  letterX: { fontFamily: fontFamilies.regular },
});
