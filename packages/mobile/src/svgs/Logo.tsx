import Svg, { Circle, Path, Rect } from "react-native-svg";

import { brandColors, illustrationColors } from "@/theme";

export function Logo({ size }: { size: number }) {
  return (
    <Svg width={size} height={size} viewBox="0 0 64 64" fill="none">
      <Rect width={64} height={64} rx={18} fill={brandColors.header} />
      <Path
        d="M45.4 19.6A18 18 0 1 0 45.4 44.4"
        stroke={brandColors.accent}
        strokeWidth={8}
        strokeLinecap="round"
      />
      <Circle cx={32.4} cy={32} r={6} fill={brandColors.white} />
      <Circle cx={50} cy={32} r={3} fill={illustrationColors.lilac} />
    </Svg>
  );
}
