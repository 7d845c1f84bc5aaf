import type { ReactNode, Ref } from "react";
import {
  Dimensions,
  StyleSheet,
  Text,
  TextInput,
  type TextProps,
} from "react-native";

const SCALE_PROPERTY = "--font-scale";

/** React Native Web builds `Text` and `TextInput` with `forwardRef`, whose result has this shape. */
type WebComponent = { render: (props: object, ref: Ref<unknown>) => ReactNode };

/** Imitates a phone's text size setting, which React Native Web does not have. */
export function simulateFontScale(fontScale: number): void {
  Dimensions.get("window").fontScale = fontScale;
  Dimensions.addEventListener("change", ({ window }) => {
    window.fontScale = fontScale;
  });
  document.documentElement.style.setProperty(SCALE_PROPERTY, String(fontScale));

  const components = [Text, TextInput] as unknown as WebComponent[]; // Their types describe the native components.
  for (const component of components) {
    const renderUnscaled = component.render;
    component.render = (props: TextProps, ref) =>
      renderUnscaled(
        { ...props, style: [props.style, createScaledStyle(props, fontScale)] },
        ref,
      );
  }
}

/** The scale is a CSS variable, so nested text inherits its parent's limit, as it does on a phone. */
function createScaledStyle(
  { style, allowFontScaling = true, maxFontSizeMultiplier }: TextProps,
  fontScale: number,
) {
  const { fontSize, lineHeight } = StyleSheet.flatten(style);
  const limit = allowFontScaling ? maxFontSizeMultiplier : 1;
  const scaleLength = (length?: number) =>
    length && `calc(${length}px * var(${SCALE_PROPERTY}))`;
  return {
    fontSize: scaleLength(fontSize),
    lineHeight: scaleLength(lineHeight),
    ...(limit && { [SCALE_PROPERTY]: String(Math.min(fontScale, limit)) }),
  };
}
