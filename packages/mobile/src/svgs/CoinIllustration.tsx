import { useColors } from "@/theme";

import { Coin } from "./Coin";
import { COIN_SYMBOLS } from "./coinFaces";
import { IllustrationFrame } from "./IllustrationFrame";
import { SCENES } from "./scenes";

export type CoinSymbol = keyof typeof COIN_SYMBOLS;

export type Illustration = {
  symbol: CoinSymbol;
  /** Draws a smaller coin as part of a picture. */
  scene?: keyof typeof SCENES;
};

export function CoinIllustration({
  symbol,
  scene,
  size = 140,
}: Illustration & { size?: number }) {
  const colors = useColors();
  const coin = { ...COIN_SYMBOLS[symbol], edgeColor: colors.illustrationEdge };
  const Scene = scene && SCENES[scene];

  return (
    <IllustrationFrame size={size}>
      {Scene ? (
        <Scene coin={coin} />
      ) : (
        <Coin x={67} y={67} radius={44} rotation={-8} {...coin} />
      )}
    </IllustrationFrame>
  );
}
