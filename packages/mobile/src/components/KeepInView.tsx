import {
  createContext,
  useContext,
  useEffect,
  useState,
  type PropsWithChildren,
} from "react";
import { View } from "react-native";

type Viewport = { height: number; scrollTo: (offset: number) => void };

export const ViewportContext = createContext<Viewport | null>(null);

/**
 * Scrolls its `Screen` just enough to show the bottom of `children` whenever the footer resizes.
 * Its parent must start at the top of the screen's content.
 */
export function KeepInView({
  isEnabled = true,
  children,
}: PropsWithChildren<{ isEnabled?: boolean }>) {
  const viewport = useContext(ViewportContext);
  const [bottom, setBottom] = useState(0);

  useEffect(() => {
    if (isEnabled && viewport) {
      viewport.scrollTo(Math.max(bottom - viewport.height, 0));
    }
  }, [bottom, isEnabled, viewport]);

  return (
    <View
      onLayout={({ nativeEvent: { layout } }) =>
        setBottom(layout.y + layout.height)
      }
    >
      {children}
    </View>
  );
}
