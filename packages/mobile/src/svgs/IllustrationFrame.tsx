import type { PropsWithChildren } from "react";
import { View } from "react-native";
import Svg, { Circle, G } from "react-native-svg";

import { useColors } from "@/theme";

import { Sparkle } from "./Coin";

/** The disc and sparkles of an illustration. `children` draw on a 140 × 140 grid, outlined in ink. */
export function IllustrationFrame({
  size,
  children,
}: PropsWithChildren<{ size: number }>) {
  const colors = useColors();
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 140 140">
        <Circle cx={70} cy={70} r={66} fill={colors.illustrationBackground} />
        <G
          fill="none"
          stroke={colors.ink}
          strokeWidth={2}
          strokeLinecap="round"
          strokeLinejoin="round"
        >
          {children}
        </G>
        <Sparkle x={127} y={22} scale={1} fill={colors.text} />
        <Sparkle x={9} y={113} scale={0.75} fill={colors.text} />
      </Svg>
    </View>
  );
}
