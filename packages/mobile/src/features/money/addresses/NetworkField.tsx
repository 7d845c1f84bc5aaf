import { useListAddressBookEntriesQuery } from "@canji/api-client";
import { useState } from "react";

import { SelectField } from "@/components/SelectField";
import { getNetworkName } from "@/utils/currencies";

import { formatNetwork } from "./coins";
import { NetworkIcon } from "./NetworkIcon";
import { NetworkSheet } from "./NetworkSheet";
import type { Destination } from "./useDestination";

/** Shows only for a token. Any other coin is its own network. */
export function NetworkField({ destination }: { destination: Destination }) {
  const [isOpen, setIsOpen] = useState(false);
  const helperText = useHelperText(destination);
  const { coin, isToken, network, networkOptions, selectNetwork } = destination;

  return isToken ? (
    <>
      <SelectField
        label="Network"
        placeholder="Choose a network"
        value={network && formatNetwork(network)}
        helperText={helperText}
        leading={network && <NetworkIcon network={network.network} size={28} />}
        onPress={() => setIsOpen(true)}
      />
      <NetworkSheet
        networks={networkOptions}
        value={network?.network}
        description={`Pick the one that the recipient uses for ${coin.asset.name}. Coins sent on another may be lost.`}
        confirmLabel="Use this network"
        isOpen={isOpen}
        onSelect={selectNetwork}
        onClose={() => setIsOpen(false)}
      />
    </>
  ) : null;
}

function useHelperText({
  coin,
  network,
  check: { result, detectedNetwork },
}: Destination) {
  const entries = useListAddressBookEntriesQuery().data?.items ?? [];
  const savedNetworks = entries
    .filter(
      ({ assetCode, address }) =>
        assetCode === coin.assetCode && address === result?.address,
    )
    .map((entry) => entry.network);

  if (!result) {
    return undefined;
  }
  if (
    savedNetworks.length > 0 &&
    !savedNetworks.some((saved) => saved === network?.network)
  ) {
    return `You saved this address for ${savedNetworks.map(getNetworkName).join(" and ")}.`;
  }
  if (!network) {
    return "This address fits more than one network. Ask the recipient which one they use.";
  }
  return detectedNetwork ? "Read from the address." : undefined;
}
