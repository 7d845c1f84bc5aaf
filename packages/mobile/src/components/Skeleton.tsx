import { useEffect, type ComponentProps } from "react";
import { StyleSheet, type DimensionValue } from "react-native";
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from "react-native-reanimated";

import { radii, sizes, useColors, type ColorName } from "@/theme";

import { VStack, HStack } from "./Stack";

const PULSE_DURATION_MS = 800;

type SkeletonProps = {
  height: number;
  width?: DimensionValue;
  color?: ColorName;
};

export function Skeleton({
  height,
  width = "100%",
  color = "border",
}: SkeletonProps) {
  const colors = useColors();
  const opacity = useSharedValue(0.8);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(() => {
    opacity.set(
      withRepeat(withTiming(0.45, { duration: PULSE_DURATION_MS }), -1, true),
    );
  }, [opacity]);

  return (
    <Animated.View
      style={[
        styles.block,
        { height, width, backgroundColor: colors[color] },
        width === height && styles.circle,
        pulseStyle,
      ]}
    />
  );
}

/** A stack of `Skeleton`s, which a screen reader announces as one loading indicator. */
export function SkeletonGroup(props: ComponentProps<typeof VStack>) {
  return (
    <VStack accessible role="progressbar" aria-label="Loading" {...props} />
  );
}

export function ListSkeleton({ rowCount = 5 }: { rowCount?: number }) {
  return (
    <SkeletonGroup>
      {Array.from({ length: rowCount }, (_, index) => (
        <HStack key={index} gap="md" style={styles.row}>
          <Skeleton width={sizes.badge} height={sizes.badge} />
          <VStack flex={1} gap="sm">
            <Skeleton width="60%" height={14} />
            <Skeleton width="35%" height={12} />
          </VStack>
          <Skeleton width={84} height={14} />
        </HStack>
      ))}
    </SkeletonGroup>
  );
}

export function CardListSkeleton({ cardHeight }: { cardHeight: number }) {
  return (
    <SkeletonGroup gap="md">
      <Skeleton height={cardHeight} />
      <Skeleton height={cardHeight} />
      <Skeleton height={cardHeight} />
    </SkeletonGroup>
  );
}

export function ResultSkeleton() {
  return (
    <SkeletonGroup align="center" gap="lg">
      <Skeleton width={132} height={132} />
      <Skeleton width={150} height={22} />
      <Skeleton width={240} height={44} />
      <Skeleton height={170} />
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({
  block: { borderRadius: radii.card },
  circle: { borderRadius: radii.pill },
  row: { height: sizes.row },
});
