import { Text as KittenText } from "@ui-kitten/components";
import type { TextProps as NativeTextProps, TextStyle } from "react-native";

import {
  fontFamilies,
  textVariants,
  useColors,
  type ColorName,
  type TextVariant,
} from "@/theme";

export type TextProps = NativeTextProps & {
  variant?: TextVariant;
  color?: ColorName;
  align?: TextStyle["textAlign"];
};

export function Text({
  variant = "body",
  color = "text",
  align,
  style,
  children,
  ...props
}: TextProps) {
  const colors = useColors();
  const { fontFamily, fontSize } = textVariants[variant];
  const isDisplay = fontFamily === fontFamilies.display;
  const letterSpacing = fontSize * (isDisplay ? -0.02 : -0.006);

  return (
    <KittenText
      category={variant}
      maxFontSizeMultiplier={isDisplay ? 1.5 : 2}
      style={[{ color: colors[color], textAlign: align, letterSpacing }, style]}
      {...props}
    >
      <>{children}</>
    </KittenText>
  );
}
