import { useEffect } from "react";
import { StyleSheet } from "react-native";
import Animated, {
  Easing,
  useAnimatedProps,
  useSharedValue,
  withTiming,
} from "react-native-reanimated";
import Svg, { Circle } from "react-native-svg";

import { HStack } from "@/components/Stack";
import { Text } from "@/components/Text";
import { useSecondsLeft } from "@/hooks/useSecondsLeft";
import { maxFontScales, useColors } from "@/theme";

import type { TimedQuote } from "./useLiveQuote";

const RADIUS = 7;
const CIRCUMFERENCE = 2 * Math.PI * RADIUS;

const AnimatedCircle = Animated.createAnimatedComponent(Circle);

/** Holds its own timer, so a tick re-renders nothing else. Give it `key={quote.id}`. */
export function QuoteCountdown({ quote }: { quote: TimedQuote }) {
  const colors = useColors();
  const secondsLeft = useSecondsLeft(quote.deadline);
  const elapsedFraction = 1 - secondsLeft / quote.expiresInSeconds;
  const progress = useSharedValue(elapsedFraction);
  const ringProps = useAnimatedProps(() => ({
    strokeDashoffset: CIRCUMFERENCE * progress.get(),
  }));

  useEffect(() => {
    progress.set(
      withTiming(elapsedFraction, { duration: 1000, easing: Easing.linear }),
    );
  }, [elapsedFraction, progress]);

  return (
    <HStack
      accessible
      role="timer"
      aria-label={`${secondsLeft} seconds left`}
      gap="xs"
    >
      <Svg
        width={18}
        height={18}
        viewBox="-9 -9 18 18"
        fill="none"
        strokeWidth={2.5}
      >
        <Circle r={RADIUS} stroke={colors.linkBackground} />
        <AnimatedCircle
          r={RADIUS}
          stroke={colors.link}
          strokeLinecap="round"
          strokeDasharray={CIRCUMFERENCE}
          transform="rotate(-90)"
          animatedProps={ringProps}
        />
      </Svg>
      <Text
        variant="labelStrong"
        color="link"
        align="right"
        maxFontSizeMultiplier={maxFontScales.inline}
        style={styles.seconds}
      >{`${secondsLeft}s`}</Text>
    </HStack>
  );
}

const styles = StyleSheet.create({
  seconds: { minWidth: 28, fontVariant: ["tabular-nums"] },
});
