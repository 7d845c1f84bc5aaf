import { useTheme } from "@ui-kitten/components";

import type { Colors } from "./colors";

export function useColors(): Colors {
  return useTheme() as Colors; // ThemeProvider passes a Colors object; UI Kitten types it as a string map.
}
