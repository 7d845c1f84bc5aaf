import { useWindowDimensions } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

const MIN_REGULAR_HEIGHT = 740;

/** True on a short phone or with large text, where a screen with a keypad needs tighter spacing. */
export function useIsCompactHeight(): boolean {
  const insets = useSafeAreaInsets();
  const { height, fontScale } = useWindowDimensions();
  return (
    height - insets.top - insets.bottom <
    MIN_REGULAR_HEIGHT * Math.max(fontScale, 1)
  );
}
