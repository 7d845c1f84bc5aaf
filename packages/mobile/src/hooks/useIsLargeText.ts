import { useWindowDimensions } from "react-native";

import { maxFontScales } from "@/theme";

/** True if the phone's text size leaves no room for a label and its value on one line. */
export function useIsLargeText(): boolean {
  return useWindowDimensions().fontScale > maxFontScales.inline;
}
