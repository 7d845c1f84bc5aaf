import Svg, { Path } from "react-native-svg";

import { useColors, type ColorName } from "@/theme";

import { buildLinePath, createVerticalScale } from "./chartGeometry";

const WIDTH = 60;
const HEIGHT = 24;
const STROKE_WIDTH = 1.75;

type SparklineProps = {
  /** The prices are evenly spaced in time, oldest first. */
  prices: string[];
  color: ColorName;
};

export function Sparkline({ prices, color }: SparklineProps) {
  const colors = useColors();
  const getY = createVerticalScale(prices, prices[0] ?? "0", {
    top: STROKE_WIDTH,
    bottom: HEIGHT - STROKE_WIDTH,
  });
  const points = prices.map((price, index) => ({
    x: (WIDTH * index) / (prices.length - 1),
    y: getY(price),
  }));

  return (
    <Svg width={WIDTH} height={HEIGHT}>
      {prices.length > 1 && (
        <Path
          d={buildLinePath(points)}
          fill="none"
          stroke={colors[color]}
          strokeWidth={STROKE_WIDTH}
          strokeLinejoin="round"
        />
      )}
    </Svg>
  );
}
