import { useEffect, useRef } from "react";
import Animated, {
  interpolate,
  useAnimatedProps,
  useDerivedValue,
  useSharedValue,
  withTiming,
} from "react-native-reanimated";
import { Circle, Defs, LinearGradient, Path, Stop } from "react-native-svg";

import { MOTION_DURATION_MS, useColors } from "@/theme";

import {
  buildLinePath,
  findNearestPoint,
  type Coordinates,
} from "./chartGeometry";

const AnimatedCircle = Animated.createAnimatedComponent(Circle);
const AnimatedPath = Animated.createAnimatedComponent(Path);

type AnimatedLineProps = {
  /** Each new array starts a transition, so it must be memoized. */
  points: Coordinates[];
  width: number;
  height: number;
};

/** A line with the area under it and a dot at its end, for use inside an `Svg`. */
export function AnimatedLine({ points, width, height }: AnimatedLineProps) {
  const colors = useColors();
  const animatedPoints = useAnimatedPoints(points);
  const path = useDerivedValue(() => buildLinePath(animatedPoints.get()));
  const lineProps = useAnimatedProps(() => ({ d: path.get() }));
  const areaProps = useAnimatedProps(() => ({
    d: `${path.get()}V${height}H0Z`,
  }));
  const dotProps = useAnimatedProps(() => ({
    cy: animatedPoints.get().at(-1)?.y,
  }));

  return (
    <>
      <Defs>
        <LinearGradient id="area" x1={0} y1={0} x2={0} y2={1}>
          <Stop offset={0} stopColor={colors.link} stopOpacity={0.2} />
          <Stop offset={1} stopColor={colors.link} stopOpacity={0} />
        </LinearGradient>
      </Defs>
      <AnimatedPath animatedProps={areaProps} fill="url(#area)" />
      <AnimatedPath
        animatedProps={lineProps}
        fill="none"
        stroke={colors.link}
        strokeWidth={2.25}
        strokeLinejoin="round"
      />
      <AnimatedCircle
        animatedProps={dotProps}
        cx={width}
        r={4.5}
        fill={colors.link}
        stroke={colors.link}
        strokeOpacity={0.2}
        strokeWidth={9}
      />
    </>
  );
}

/** Moves each point from the previous line's height. With reduced motion, `withTiming` jumps. */
function useAnimatedPoints(points: Coordinates[]) {
  const previousPoints = useRef(points);
  const progress = useSharedValue(1);
  const transitions = useSharedValue(listTransitions(points, points));

  useEffect(() => {
    if (points !== previousPoints.current) {
      transitions.set(listTransitions(previousPoints.current, points));
      progress.set(0);
      progress.set(withTiming(1, { duration: MOTION_DURATION_MS }));
      previousPoints.current = points;
    }
  }, [points, progress, transitions]);

  return useDerivedValue(() =>
    transitions.get().map(({ x, startY, endY }) => ({
      x,
      y: interpolate(progress.get(), [0, 1], [startY, endY]),
    })),
  );
}

function listTransitions(from: Coordinates[], to: Coordinates[]) {
  return to.map(({ x, y }) => ({
    x,
    startY: from === to ? y : findNearestPoint(from, x).y,
    endY: y,
  }));
}
