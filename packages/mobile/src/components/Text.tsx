import { Text as KittenText } from "@ui-kitten/components";
import { useContext } from "react";
import type { TextProps as NativeTextProps, TextStyle } from "react-native";

import { FontScaleLimitContext } from "@/hooks/useFontScale";
import {
  fontFamilies,
  maxFontScales,
  textVariants,
  useColors,
  type ColorName,
  type TextVariant,
} from "@/theme";

// The natural line height of both fonts, in ems.
const NATURAL_LINE_HEIGHT = 1.2;

export type TextProps = NativeTextProps & {
  variant?: TextVariant;
  color?: ColorName;
  align?: TextStyle["textAlign"];
};

export function Text({
  variant = "body",
  color = "text",
  align,
  maxFontSizeMultiplier,
  style,
  children,
  ...props
}: TextProps) {
  const colors = useColors();
  const parentLimit = useContext(FontScaleLimitContext);
  const { fontFamily, fontSize, lineHeight } = textVariants[variant];
  const isDisplay = fontFamily === fontFamilies.display;
  const defaultLimit = isDisplay ? maxFontScales.prominent : maxFontScales.body;
  const fontScaleLimit = Math.min(
    maxFontSizeMultiplier ?? defaultLimit,
    parentLimit,
  );
  const letterSpacing = fontSize * (isDisplay ? -0.02 : -0.006);
  // A fixed lineHeight does not shrink with the font. If rounding makes the frame shorter than
  // it, no size fits, and the phone draws the text at 4 points.
  const lineStyle = props.adjustsFontSizeToFit
    ? {
        includeFontPadding: false,
        paddingVertical:
          (lineHeight - Math.round(fontSize * NATURAL_LINE_HEIGHT)) / 2,
      }
    : { lineHeight };

  return (
    <KittenText
      category={variant}
      maxFontSizeMultiplier={fontScaleLimit}
      style={[
        { color: colors[color], textAlign: align, letterSpacing },
        lineStyle,
        style,
      ]}
      {...props}
    >
      <FontScaleLimitContext value={fontScaleLimit}>
        {children}
      </FontScaleLimitContext>
    </KittenText>
  );
}
