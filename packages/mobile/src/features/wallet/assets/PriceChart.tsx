import type { ChartPeriod, PricePoint } from "@canji/api-client";
import { useState } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import Svg, {
  Circle,
  Defs,
  Line,
  LinearGradient,
  Path,
  Stop,
} from "react-native-svg";

import { AmountText } from "@/components/AmountText";
import { Text } from "@/components/Text";
import { radii, spacing, useColors } from "@/theme";
import type { CurrencyCode } from "@/utils/currencies";
import { formatDate, formatTime } from "@/utils/formatDate";

import { findNearestPoint, plotPoints } from "./chartGeometry";

type PriceChartProps = {
  prices: PricePoint[];
  code: CurrencyCode;
  period: ChartPeriod;
  height: number;
};

export function PriceChart({ prices, code, period, height }: PriceChartProps) {
  const colors = useColors();
  const { width } = useWindowDimensions();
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

  const points = plotPoints(prices, {
    width,
    top: 40,
    bottom: height - 24,
  });
  const linePath = `M${points.map(({ x, y }) => `${x.toFixed(1)} ${y.toFixed(1)}`).join("L")}`;
  const cursor = touchX === null ? undefined : findNearestPoint(points, touchX);

  return (
    <GestureDetector gesture={scrubGesture}>
      <View accessible role="img" aria-label="Price chart" style={styles.chart}>
        <Svg width={width} height={height}>
          <Defs>
            <LinearGradient id="area" x1={0} y1={0} x2={0} y2={1}>
              <Stop offset={0} stopColor={colors.link} stopOpacity={0.2} />
              <Stop offset={1} stopColor={colors.link} stopOpacity={0} />
            </LinearGradient>
          </Defs>
          <Path d={`${linePath}V${height}H0Z`} fill="url(#area)" />
          <Path
            d={linePath}
            fill="none"
            stroke={colors.link}
            strokeWidth={2.5}
            strokeLinejoin="round"
          />
          {cursor && (
            <>
              <Line
                x1={cursor.x}
                x2={cursor.x}
                y1={28}
                y2={height}
                stroke={colors.textMuted}
                strokeDasharray={[2, 4]}
              />
              <Circle
                cx={cursor.x}
                cy={cursor.y}
                r={6.5}
                fill={colors.link}
                stroke={colors.background}
                strokeWidth={3}
              />
            </>
          )}
        </Svg>
        {cursor && (
          // The spacers keep the label near the cursor and inside the screen.
          <View style={styles.labelTrack}>
            <View style={{ flex: cursor.x }} />
            <View style={[styles.label, { backgroundColor: colors.text }]}>
              <Text variant="tag" color="background">
                <AmountText
                  amount={cursor.price}
                  code={code}
                  variant="tag"
                  color="background"
                  isAlwaysVisible
                />
                {` · ${period === "7d" ? `${formatDate(cursor.time)}, ` : ""}${formatTime(cursor.time)}`}
              </Text>
            </View>
            <View style={{ flex: width - cursor.x }} />
          </View>
        )}
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  chart: { marginHorizontal: -spacing.edge },
  labelTrack: {
    position: "absolute",
    top: 0,
    left: spacing.sm,
    right: spacing.sm,
    flexDirection: "row",
  },
  label: {
    paddingHorizontal: spacing.md,
    paddingVertical: 5,
    borderRadius: radii.pill,
  },
});
