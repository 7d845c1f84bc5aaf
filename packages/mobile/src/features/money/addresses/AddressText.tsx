import { StyleSheet, Text as NativeText } from "react-native";

import { Text, type TextProps } from "@/components/Text";
import { brandColors, fontFamilies } from "@/theme";

import { splitAddress } from "./splitAddress";

type AddressTextProps = TextProps & {
  address: string;
  /** The characters that differ from this address are marked. */
  comparedAddress?: string;
};

/** A whole address in groups of four, so that it wraps at any text size and is easy to compare. */
export function AddressText({
  address,
  comparedAddress,
  ...textProps
}: AddressTextProps) {
  return (
    <Text variant="bodyMedium" {...textProps}>
      {splitAddress(address, comparedAddress).map(
        ({ text, isDifferent }, index) =>
          isDifferent ? (
            <NativeText key={index} style={styles.difference}>
              {renderCharacters(text)}
            </NativeText>
          ) : (
            renderCharacters(text)
          ),
      )}
    </Text>
  );
}

function renderCharacters(text: string) {
  return text.split(/(x)/).map((part, index) =>
    part === "x" ? (
      <NativeText key={index} style={styles.letterX}>
        x
      </NativeText>
    ) : (
      part
    ),
  );
}

const styles = StyleSheet.create({
  difference: {
    color: brandColors.ink,
    backgroundColor: brandColors.accent,
    textDecorationLine: "underline",
  },
  // Inter draws an x between digits of the same font as a multiplication sign,
  // and React Native ignores the no-contextual font variant.
  letterX: { fontFamily: fontFamilies.regular },
});
