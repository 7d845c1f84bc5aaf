import { maxFontScales } from "@/theme";

import { useFontScale } from "./useFontScale";

/** True if the phone's text size leaves no room for a label and its value on one line. */
export function useIsLargeText(): boolean {
  return useFontScale() > maxFontScales.inline;
}
