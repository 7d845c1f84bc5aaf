import { useState, type ReactNode } from "react";
import {
  StyleSheet,
  Text as NativeText,
  useWindowDimensions,
  View,
  type LayoutChangeEvent,
} from "react-native";

import { useFontScale } from "@/hooks/useFontScale";
import {
  fontFamilies,
  maxFontScales,
  textVariants,
  type ColorName,
  type TextVariant,
} from "@/theme";

import { Text } from "./Text";

// The constants are upper bounds on the display font's advance widths, in ems.
const GLYPH_WIDTH = 0.63;
const PUNCTUATION_WIDTH = 0.25;

type FittedTextProps = {
  text: string;
  /** The suffix, an amount's decimals or unit, is drawn smaller and lighter than `text`. */
  suffix?: string;
  variant: TextVariant;
  color?: ColorName;
  align?: "left" | "center" | "right";
  accessibilityLabel?: string;
  trailing?: ReactNode;
};

/** One line of display text that shrinks to the width of its parent. */
export function FittedText({
  text,
  suffix = "",
  variant,
  color = "text",
  align = "left",
  accessibilityLabel,
  trailing,
}: FittedTextProps) {
  const { fontSize, lineHeight, onLayout } = useFittedFontSize(
    variant,
    text,
    suffix,
  );
  const [beforeNaira, afterNaira] = text.split("₦");
  // Dimming any other colour would take its contrast ratio below 4.5.
  const dimsSuffix = color === "text" || color === "white";

  return (
    <View style={[styles.line, styles[align]]} onLayout={onLayout}>
      <Text
        aria-label={accessibilityLabel}
        variant={variant}
        color={color}
        numberOfLines={1}
        allowFontScaling={false}
        style={{ fontSize, lineHeight }}
      >
        {beforeNaira}
        {/* The bars of Bricolage's ₦ run into the next digit. */}
        {afterNaira !== undefined && (
          <NativeText style={[styles.nairaSign, { fontSize: fontSize * 0.9 }]}>
            ₦
          </NativeText>
        )}
        {afterNaira}
        {suffix !== "" && (
          <NativeText
            style={[dimsSuffix && styles.dimmed, { fontSize: fontSize * 0.62 }]}
          >
            {suffix}
          </NativeText>
        )}
      </Text>
      {trailing}
    </View>
  );
}

/** The size at which `text` and `suffix` fit the view that takes `onLayout`. */
export function useFittedFontSize(
  variant: TextVariant,
  text: string,
  suffix: string,
) {
  const { width: windowWidth } = useWindowDimensions();
  const [availableWidth, setAvailableWidth] = useState(windowWidth);
  const scale = Math.min(useFontScale(), maxFontScales.prominent);
  const widthInEms =
    estimateWidth(text) + estimateWidth(suffix) * 0.62 + PUNCTUATION_WIDTH;
  const fontSize = Math.min(
    textVariants[variant].fontSize * scale,
    availableWidth / widthInEms,
  );

  return {
    fontSize,
    lineHeight: textVariants[variant].lineHeight * scale,
    onLayout: (event: LayoutChangeEvent) =>
      setAvailableWidth(event.nativeEvent.layout.width || windowWidth),
  };
}

/** Returns an upper bound on the width of `text`, in ems of the display font. */
export function estimateWidth(text: string): number {
  const glyphCount = text.replace(/[., ]/g, "").length;
  return (
    glyphCount * GLYPH_WIDTH + (text.length - glyphCount) * PUNCTUATION_WIDTH
  );
}

const styles = StyleSheet.create({
  line: { alignSelf: "stretch", flexDirection: "row", alignItems: "center" },
  left: { justifyContent: "flex-start" },
  center: { justifyContent: "center" },
  right: { justifyContent: "flex-end" },
  nairaSign: { fontFamily: fontFamilies.semiBold, letterSpacing: 0.5 },
  dimmed: { opacity: 0.65 },
});
