import { Circle, G, Path } from "react-native-svg";

import { brandColors, illustrationColors } from "@/theme";

import { Coin } from "./Coin";
import type { CoinFace } from "./coinFaces";

const { white, accent, ink } = brandColors;
const { lilac, mint } = illustrationColors;
const DOTTED_STROKE = { strokeWidth: 2.6, strokeDasharray: [0.01, 6] };

type SceneProps = { coin: CoinFace & { edgeColor: string } };
type RaisedShapeProps = { path: string; fill: string; edgeColor: string };

/** A shape with the same offset edge as a coin. */
function RaisedShape({ path, fill, edgeColor }: RaisedShapeProps) {
  return (
    <>
      <Path d={path} fill={edgeColor} transform="translate(4 4)" />
      <Path d={path} fill={fill} />
    </>
  );
}

function BankScene({ coin }: SceneProps) {
  return (
    <>
      <G transform="rotate(-6 62 66)">
        <RaisedShape
          path="M29 52H95V94H29Z"
          fill={lilac}
          edgeColor={coin.edgeColor}
        />
        <Path d="M34 52V94H44V52M57 52V94H67V52M80 52V94H90V52" fill={white} />
        <RaisedShape
          path="M20 52L62 20 104 52Z"
          fill={accent}
          edgeColor={coin.edgeColor}
        />
        <Circle cx={62} cy={39} r={5} fill={white} />
        <RaisedShape
          path="M22 94H102V105H22Z"
          fill={accent}
          edgeColor={coin.edgeColor}
        />
      </G>
      <Coin x={101} y={99} radius={24} rotation={10} {...coin} />
    </>
  );
}

function ReceiptScene({ coin }: SceneProps) {
  return (
    <>
      <G transform="rotate(-8 60 64)">
        <RaisedShape
          path="M33 20H85q6 0 6 6V110l-8-6-8 6-8-6-8 6-8-6-8 6-8-6-8 6V26q0-6 6-6Z"
          fill={white}
          edgeColor={coin.edgeColor}
        />
        <Circle cx={59} cy={42} r={12} fill={mint} />
        <Path d="M53 42l4 5 8-9M38 77H62M38 88H54" strokeWidth={3} />
        <Path d="M38 65H81" {...DOTTED_STROKE} />
      </G>
      <Coin x={98} y={93} radius={27} rotation={10} {...coin} />
    </>
  );
}

function SproutScene({ coin }: SceneProps) {
  const stemPath = "M68 68Q66 56 71 44";
  return (
    <>
      <RaisedShape
        path="M66 52Q36 56 31 26 62 22 66 52Z"
        fill={mint}
        edgeColor={coin.edgeColor}
      />
      <RaisedShape
        path="M71 45Q70 10 106 13 106 47 71 45Z"
        fill={mint}
        edgeColor={coin.edgeColor}
      />
      <Path d="M66 52L45 36M71 45L93 25" />
      <Path d={stemPath} strokeWidth={8} />
      <Path d={stemPath} stroke={mint} strokeWidth={4} />
      <Coin x={68} y={93} radius={32} rotation={-8} {...coin} fill={accent} />
    </>
  );
}

function WalletScene({ coin }: SceneProps) {
  return (
    <G transform="rotate(-6 70 76)">
      <Path d="M24 76V67q0-9 9-9H100q7 0 7 7V76Z" fill={accent} />
      <Coin x={66} y={42} radius={28} rotation={12} {...coin} />
      <RaisedShape
        path="M24 66H103q10 0 10 10V104q0 10-10 10H34q-10 0-10-10Z"
        fill={lilac}
        edgeColor={coin.edgeColor}
      />
      <Path d="M33 106H104" {...DOTTED_STROKE} />
      <Path d="M117 79H96a10 10 0 0 0 0 20H117Z" fill={accent} />
      <Circle cx={97} cy={89} r={2.5} fill={ink} />
    </G>
  );
}

export const SCENES = {
  bank: BankScene,
  receipt: ReceiptScene,
  sprout: SproutScene,
  wallet: WalletScene,
};
