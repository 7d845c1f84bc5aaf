import type { AssetNetworkResponse } from "@canji/api-client";

import { Banner, OfflineBanner } from "@/components/Banner";
import { Chip } from "@/components/Chip";
import { Text } from "@/components/Text";
import { formatNetwork } from "@/features/money/addresses/coins";
import { NetworkIcon } from "@/features/money/addresses/NetworkIcon";

import { DepositAddressCard } from "./DepositAddressCard";

type DepositInstructionsProps = {
  network: AssetNetworkResponse;
  address: string;
  /** The callback is undefined for a coin with one network. */
  onChangeNetwork?: () => void;
};

export function DepositInstructions({
  network,
  address,
  onChangeNetwork,
}: DepositInstructionsProps) {
  const networkName = formatNetwork(network);
  const creditCondition = network.depositConfirmations
    ? `after ${network.depositConfirmations} network confirmations`
    : "once the network makes them final";

  return (
    <>
      <DepositAddressCard address={address}>
        {onChangeNetwork ? (
          <Chip
            label={networkName}
            accessibilityLabel={`${networkName}. Change network`}
            leading={<NetworkIcon network={network.network} size={24} />}
            background="surfaceRaised"
            hasChevron
            onPress={onChangeNetwork}
          />
        ) : (
          <Text variant="label" color="textMuted" align="center">
            {`Your ${networkName} address`}
          </Text>
        )}
      </DepositAddressCard>
      <Banner
        tone="warning"
        message={`Send only ${network.assetCode} on the ${networkName} network to this address. Anything else may be lost.`}
      />
      <OfflineBanner message="This address still works." />
      <Text variant="caption" color="textMuted" align="center">
        {`This address is always yours. Coins reach your balance ${creditCondition}.`}
      </Text>
    </>
  );
}
