import type { AssetCode, Network } from "@canji/api-client";
import bnbMark from "cryptocurrency-icons/128/color/bnb.png";
import trxMark from "cryptocurrency-icons/128/color/trx.png";
import { Image } from "expo-image";
import { View } from "react-native";

import { AssetIcon } from "@/components/AssetIcon";
import { Monogram } from "@/components/Badge";
import { sizes } from "@/theme";
import { getNetworkName } from "@/utils/currencies";

const NATIVE_COINS: Partial<Record<Network, AssetCode>> = {
  bitcoin: "BTC",
  dash: "DASH",
  ethereum: "ETH",
  litecoin: "LTC",
};

// The coins of these networks are not assets of the wallet.
const NETWORK_MARKS: Partial<Record<Network, number>> = {
  bsc: bnbMark,
  tron: trxMark,
};

export function NetworkIcon({
  network,
  size = sizes.badge,
}: {
  network: Network;
  size?: number;
}) {
  const nativeCoin = NATIVE_COINS[network];
  if (nativeCoin) {
    return <AssetIcon code={nativeCoin} size={size} />;
  }
  return network in NETWORK_MARKS ? (
    <View aria-hidden>
      <Image
        source={NETWORK_MARKS[network]}
        style={{ width: size, height: size }}
      />
    </View>
  ) : (
    <Monogram name={getNetworkName(network)} size={size} />
  );
}
