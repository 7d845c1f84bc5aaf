import { Circle, G, Path } from "react-native-svg";

import { brandColors } from "@/theme";

import type { CoinFace } from "./coinFaces";

const RIM_DOT_COUNT = 36;

type CoinProps = CoinFace & {
  x: number;
  y: number;
  radius: number;
  rotation: number;
  edgeColor?: string;
};

export function Coin({
  x,
  y,
  radius,
  rotation,
  fill,
  glyphPath,
  edgeColor = brandColors.ink,
}: CoinProps) {
  const rimRadius = radius * 0.8;
  return (
    <G
      transform={`translate(${x} ${y}) rotate(${rotation})`}
      fill="none"
      stroke={brandColors.ink}
      strokeWidth={2}
      strokeLinecap="round"
      strokeLinejoin="round"
    >
      <Circle
        cx={radius * 0.12}
        cy={radius * 0.12}
        r={radius}
        fill={edgeColor}
      />
      <Circle r={radius} fill={fill} />
      <Circle
        r={rimRadius}
        strokeWidth={Math.min(2.6, radius / 14)}
        strokeDasharray={[0.01, (2 * Math.PI * rimRadius) / RIM_DOT_COUNT]}
      />
      <Path d={glyphPath} transform={`scale(${radius / 50})`} strokeWidth={5} />
    </G>
  );
}

export function Sparkle({
  x,
  y,
  scale,
  fill,
}: {
  x: number;
  y: number;
  scale: number;
  fill: string;
}) {
  return (
    <Path
      transform={`translate(${x} ${y}) scale(${scale})`}
      d="M0-10Q1.5-1.5 10 0Q1.5 1.5 0 10Q-1.5 1.5-10 0Q-1.5-1.5 0-10Z"
      fill={fill}
    />
  );
}
