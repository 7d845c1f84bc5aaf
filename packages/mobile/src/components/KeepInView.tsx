import {
  createContext,
  useCallback,
  useContext,
  useEffect,
  useRef,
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
  const viewRef = useRef<View>(null);

  const scrollIntoView = useCallback(() => {
    if (isEnabled && viewport) {
      viewRef.current?.measure((_x, y, _width, height) =>
        viewport.scrollTo(Math.max(y + height - viewport.height, 0)),
      );
    }
  }, [isEnabled, viewport]);

  useEffect(scrollIntoView, [scrollIntoView]);

  return (
    <View ref={viewRef} onLayout={scrollIntoView}>
      {children}
    </View>
  );
}
