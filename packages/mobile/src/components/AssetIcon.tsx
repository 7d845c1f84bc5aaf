import type { BaseCurrency } from "@canji/api-client";
import btcMark from "cryptocurrency-icons/128/color/btc.png";
import dashMark from "cryptocurrency-icons/128/color/dash.png";
import ethMark from "cryptocurrency-icons/128/color/eth.png";
import usdtMark from "cryptocurrency-icons/128/color/usdt.png";
import ltcMark from "cryptocurrency-icons/128/white/ltc.png";
import { Image } from "expo-image";
import { StyleSheet, View } from "react-native";

import { brandColors, currencyColors, sizes } from "@/theme";
import { isFiat, type CoinCode, type CurrencyCode } from "@/utils/currencies";

import { Circle, Monogram } from "./Badge";
import { Text } from "./Text";

const COIN_MARKS: Record<CoinCode, number> = {
  BTC: btcMark,
  DASH: dashMark,
  ETH: ethMark,
  LTC: ltcMark,
  USDT: usdtMark,
};

const FIAT_MARKS: Record<BaseCurrency, string> = {
  NGN: "₦",
  USD: "$",
  GBP: "£",
  EUR: "€",
  GHS: "₵",
  KES: "K",
};

export function AssetIcon({
  code,
  size = sizes.badge,
}: {
  code: CurrencyCode;
  size?: number;
}) {
  if (code === "LTC") {
    // The colour mark is pale grey. This one is a disc with the letter cut out.
    return (
      <Circle size={size} backgroundColor={brandColors.transparent}>
        <Circle size={size * 0.8} backgroundColor={brandColors.white} />
        <Image
          source={COIN_MARKS.LTC}
          tintColor={currencyColors.LTC}
          style={StyleSheet.absoluteFill}
        />
      </Circle>
    );
  }
  if (!isFiat(code)) {
    return code in COIN_MARKS ? (
      <View aria-hidden>
        <Image
          source={COIN_MARKS[code]}
          style={{ width: size, height: size }}
        />
      </View>
    ) : (
      <Monogram name={code} size={size} />
    );
  }
  return (
    <Circle size={size} backgroundColor={currencyColors[code]}>
      <Text
        variant="bodyStrong"
        color="white"
        allowFontScaling={false}
        style={{ fontSize: size / 2, lineHeight: size * 0.7 }}
      >
        {FIAT_MARKS[code]}
      </Text>
    </Circle>
  );
}
