import { createContext, useContext } from "react";
import { useWindowDimensions } from "react-native";

import { maxFontScales } from "@/theme";

/** Limits the text size of a part that has to stay in view together with a keypad. */
export const FontScaleLimitContext = createContext(maxFontScales.body);

export function useFontScale(): number {
  return Math.min(
    useWindowDimensions().fontScale,
    useContext(FontScaleLimitContext),
  );
}
