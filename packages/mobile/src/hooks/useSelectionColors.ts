import { Platform, type TextInputProps } from "react-native";

import { useColors } from "@/theme";

/** Returns the `TextInput` props that colour its caret and selection. */
export function useSelectionColors(): TextInputProps {
  const { link } = useColors();
  // iOS makes the highlight translucent by itself. Android's would hide the selected text.
  return Platform.OS === "android"
    ? {
        cursorColor: link,
        selectionHandleColor: link,
        selectionColor: `${link}4D`,
      }
    : { selectionColor: link };
}
