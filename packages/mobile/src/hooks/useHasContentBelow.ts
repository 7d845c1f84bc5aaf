import { useRef, useState } from "react";
import type { ScrollViewProps } from "react-native";

import { spacing } from "@/theme";

// The content's own bottom padding can be out of view.
const TOLERANCE = spacing.xs + 1;

/** Whether the scroll view that takes `scrollProps` has content beyond its bottom edge. */
export function useHasContentBelow() {
  const [hasContentBelow, setHasContentBelow] = useState(false);
  const [height, setHeight] = useState(Infinity);
  const metricsRef = useRef({
    contentHeight: 0,
    viewportHeight: Infinity,
    offset: 0,
  });

  function updateMetrics(change: Partial<typeof metricsRef.current>) {
    metricsRef.current = { ...metricsRef.current, ...change };
    const { contentHeight, viewportHeight, offset } = metricsRef.current;
    setHeight(viewportHeight);
    setHasContentBelow(contentHeight - viewportHeight - offset > TOLERANCE);
  }

  const scrollProps = {
    scrollEventThrottle: 16,
    onContentSizeChange: (_width, contentHeight) =>
      updateMetrics({ contentHeight }),
    onLayout: ({ nativeEvent }) =>
      updateMetrics({ viewportHeight: nativeEvent.layout.height }),
    onScroll: ({ nativeEvent }) =>
      updateMetrics({ offset: nativeEvent.contentOffset.y }),
  } satisfies ScrollViewProps;

  return { hasContentBelow, viewportHeight: height, scrollProps };
}
