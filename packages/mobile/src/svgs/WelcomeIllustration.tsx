import { View } from "react-native";
import Svg, { Circle, G, Path } from "react-native-svg";

import { brandColors } from "@/theme";

import { Coin, Sparkle } from "./Coin";
import { COIN_SYMBOLS } from "./coinFaces";

const { ink, accent } = brandColors;

export function WelcomeIllustration({ size }: { size: number }) {
  return (
    <View aria-hidden>
      <Svg
        width={size}
        height={size}
        viewBox="0 0 350 350"
        fill="none"
        strokeLinecap="round"
        strokeLinejoin="round"
      >
        <Circle cx={175} cy={178} r={138} stroke={ink} strokeWidth={1.2} />
        <Circle
          cx={175}
          cy={178}
          r={114}
          stroke={ink}
          strokeWidth={3}
          strokeDasharray={[0.01, 11.18]}
        />
        <Coin x={170} y={173} radius={84} rotation={-8} {...COIN_SYMBOLS.NGN} />
        <Coin x={62} y={84} radius={46} rotation={-14} {...COIN_SYMBOLS.BTC} />
        <Coin x={292} y={108} radius={38} rotation={12} {...COIN_SYMBOLS.ETH} />
        <Coin
          x={252}
          y={290}
          radius={33}
          rotation={-6}
          {...COIN_SYMBOLS.DASH}
        />
        <G transform="translate(72 272)">
          <Circle r={26} fill={ink} />
          <Path
            d="M-11-5H11L5-11M11 5H-11L-5 11"
            stroke={accent}
            strokeWidth={3}
          />
        </G>
        <Sparkle x={196} y={16} scale={1.1} fill={ink} />
        <Sparkle x={334} y={214} scale={0.9} fill={ink} />
        <Sparkle x={14} y={196} scale={0.8} fill={ink} />
      </Svg>
    </View>
  );
}
