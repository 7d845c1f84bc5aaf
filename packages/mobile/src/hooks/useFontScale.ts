import { createContext, useContext } from "react";
import { useWindowDimensions } from "react-native";

import { maxFontScales } from "@/theme";

/** Limits the scale of nested text, and of a payment that shares the screen with a keypad. */
export const FontScaleLimitContext = createContext(maxFontScales.body);

export function useFontScale(): number {
  return Math.min(
    useWindowDimensions().fontScale,
    useContext(FontScaleLimitContext),
  );
}
