import { View } from "react-native";
import Svg, { Circle } from "react-native-svg";

import { darkColors, useColors } from "@/theme";

import { Coin, Sparkle } from "./Coin";

export const COIN_SYMBOLS = {
  naira: {
    fill: "#FFFFFF",
    glyphPath: "M-14 20V-20L14 20V-20M-23-5H23M-23 6H23",
  },
  success: { fill: "#8CE3B4", glyphPath: "M-18 1L-6 14 19-14" },
  pending: { fill: "#FFC247", glyphPath: "M0-21V0L14 10" },
  failure: { fill: "#FFA8B0", glyphPath: "M-14-14L14 14M14-14L-14 14" },
  returned: {
    fill: "#B0A9FF",
    glyphPath: "M-8-19L-19-8-8 3M-19-8H6a13 13 0 0 1 0 26H-4",
  },
  retry: { fill: "#B0A9FF", glyphPath: "M18 5A18 18 0 1 1 12-13M15-23V-11H3" },
  update: { fill: "#FFC247", glyphPath: "M0 9V-20M-13-7L0-20 13-7M-15 20H15" },
  search: {
    fill: "#8FD3FF",
    glyphPath: "M10-4A14 14 0 1 1-18-4 14 14 0 1 1 10-4M7 7L19 19",
  },
  bank: {
    fill: "#FFC247",
    glyphPath: "M-20-7L0-20 20-7ZM-13 1V11M0 1V11M13 1V11M-19 19H19",
  },
  bell: {
    fill: "#FFC247",
    glyphPath: "M-18 11H18L13 3V-7A13 13 0 0 0-13-7V3ZM-4 20H4",
  },
  bolt: { fill: "#8CE3B4", glyphPath: "M4-22L-14 4H-1L-4 22 14-4H1Z" },
  growth: { fill: "#8CE3B4", glyphPath: "M-21 12L-7-3 3 6 20-12M8-13H21V0" },
  message: {
    fill: "#8FD3FF",
    glyphPath: "M-19-15H19V10H-2L-12 19V10H-19ZM-8-3H8",
  },
  lock: {
    fill: "#B0A9FF",
    glyphPath: "M-15-3H15V19H-15ZM-9-3V-11A9 9 0 0 1 9-11V-3M0 6V10",
  },
  person: {
    fill: "#8FD3FF",
    glyphPath: "M9-10A9 9 0 1 1-9-10 9 9 0 1 1 9-10M-16 19A16 12 0 0 1 16 19",
  },
  globe: {
    fill: "#8FD3FF",
    glyphPath:
      "M21 0A21 21 0 1 1-21 0 21 21 0 1 1 21 0H-21M0-21Q-16 0 0 21 16 0 0-21",
  },
};

export type CoinSymbol = keyof typeof COIN_SYMBOLS;

export function CoinIllustration({
  symbol,
  size = 140,
}: {
  symbol: CoinSymbol;
  size?: number;
}) {
  const colors = useColors();
  const isDark = colors.background === darkColors.background;
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 140 140">
        <Circle
          cx={70}
          cy={70}
          r={66}
          fill={isDark ? colors.surface : colors.accentBackground}
        />
        <Coin
          x={67}
          y={67}
          radius={44}
          rotation={-8}
          edgeColor={isDark ? "#5B55A8" : colors.ink}
          {...COIN_SYMBOLS[symbol]}
        />
        <Sparkle x={127} y={22} scale={1} fill={colors.text} />
        <Sparkle x={9} y={113} scale={0.75} fill={colors.text} />
      </Svg>
    </View>
  );
}
