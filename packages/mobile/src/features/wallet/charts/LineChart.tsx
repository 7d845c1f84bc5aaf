import { useMemo, useState } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import Svg, { Circle, Line } from "react-native-svg";

import { FontScaleLimitContext } from "@/hooks/useFontScale";
import { useIsCompactHeight } from "@/hooks/useIsCompactHeight";
import { maxFontScales, spacing, useColors } from "@/theme";

import { AnimatedLine } from "./AnimatedLine";
import {
  findNearestPoint,
  plotPoints,
  type ChartPoint,
  type Coordinates,
} from "./chartGeometry";
import {
  CursorLabel,
  ExtremeLabels,
  LABEL_HEIGHT,
  TimeAxis,
  type AmountLabelProps,
} from "./ChartLabels";

const TIME_AXIS_HEIGHT = 20;
// The room for the dot at the end of the line.
const END_MARGIN = 10;

type LineChartProps = AmountLabelProps & {
  label: string;
  /** The array has two or more points, oldest first. Memoize it, because a new one animates the line. */
  points: ChartPoint[];
  /** The price or value that the line's changes are relative to. */
  referenceAmount: string;
  endsNow: boolean;
  /** Dims the line of the previous period while the next one loads. */
  isLoading: boolean;
};

export function useChartHeight(): number {
  return useIsCompactHeight() ? 170 : 200;
}

export function LineChart({
  label,
  points,
  referenceAmount,
  endsNow,
  isLoading,
  ...amountProps
}: LineChartProps) {
  const colors = useColors();
  const width = useWindowDimensions().width - 2 * spacing.edge - END_MARGIN;
  const chartHeight = useChartHeight();
  const height = chartHeight - TIME_AXIS_HEIGHT;
  const { touchX, scrubGesture } = useScrubGesture();
  const plottedPoints = useMemo(
    () =>
      plotPoints(points, referenceAmount, {
        width,
        top: LABEL_HEIGHT,
        bottom: height - LABEL_HEIGHT,
      }),
    [points, referenceAmount, width, height],
  );

  const start = findNearestPoint(plottedPoints, 0);
  const startMs = Date.parse(start.time);
  const spanMs =
    Date.parse(findNearestPoint(plottedPoints, width).time) - startMs;
  const cursor =
    touchX === null ? undefined : findNearestPoint(plottedPoints, touchX);
  const labelProps = { ...amountProps, width };

  return (
    <GestureDetector gesture={scrubGesture}>
      <View
        accessible
        role="img"
        aria-label={label}
        aria-busy={isLoading}
        style={{ minHeight: chartHeight }}
      >
        <Svg
          width={width + END_MARGIN}
          height={height}
          style={isLoading && styles.dimmed}
        >
          <Line
            x2={width}
            y1={start.y}
            y2={start.y}
            stroke={colors.textMuted}
            strokeOpacity={0.5}
            strokeDasharray={[2, 4]}
          />
          <AnimatedLine points={plottedPoints} width={width} height={height} />
          {cursor && <Cursor {...cursor} height={height} />}
        </Svg>
        <FontScaleLimitContext value={maxFontScales.inline}>
          {cursor ? (
            <CursorLabel {...labelProps} point={cursor} spanMs={spanMs} />
          ) : (
            <ExtremeLabels {...labelProps} points={plottedPoints} />
          )}
          <TimeAxis startMs={startMs} spanMs={spanMs} endsNow={endsNow} />
        </FontScaleLimitContext>
      </View>
    </GestureDetector>
  );
}

function Cursor({ x, y, height }: Coordinates & { height: number }) {
  const colors = useColors();
  return (
    <>
      <Line
        x1={x}
        x2={x}
        y1={LABEL_HEIGHT}
        y2={height}
        stroke={colors.textMuted}
        strokeDasharray={[2, 4]}
      />
      <Circle
        cx={x}
        cy={y}
        r={6.5}
        fill={colors.link}
        stroke={colors.background}
        strokeWidth={3}
      />
    </>
  );
}

function useScrubGesture() {
  const [touchX, setTouchX] = useState<number | null>(null);
  const [scrubGesture] = useState(() =>
    Gesture.Pan()
      .runOnJS(true)
      .activeOffsetX([-6, 6])
      .failOffsetY([-12, 12])
      .onBegin((event) => setTouchX(event.x))
      .onUpdate((event) => setTouchX(event.x))
      .onFinalize(() => setTouchX(null)),
  );
  return { touchX, scrubGesture };
}

const styles = StyleSheet.create({ dimmed: { opacity: 0.5 } });
