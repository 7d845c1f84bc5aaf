import type {
  AddressBookEntryResponse,
  AssetCode,
  Network,
} from "@canji/api-client";
import { useState } from "react";

import { getBalance } from "@/hooks/usePortfolio";

import { listCoinNetworks } from "./coins";
import type { CoinCatalogue } from "./CoinsGate";
import { useAddressCheck } from "./useAddressCheck";

/** `address` is any text that holds an address or a payment URI. */
export type DestinationInput = {
  assetCode: AssetCode;
  address: string;
  network?: Network;
};

export type Destination = ReturnType<typeof useDestination>;

/** The coin, address and network of a form. `network` is undefined until the address or the user sets it. */
export function useDestination(
  catalogue: CoinCatalogue,
  initialInput: DestinationInput,
) {
  const [assetCode, setAssetCode] = useState(initialInput.assetCode);
  const [text, setText] = useState(initialInput.address);
  const [choice, setChoice] = useState<{ network?: Network; address?: string }>(
    initialInput,
  );
  const [acknowledgedAddress, setAcknowledgedAddress] = useState<string>();
  const networks = listCoinNetworks(catalogue.networks, assetCode);
  const check = useAddressCheck({
    assetCode,
    networks,
    text,
    chosenNetwork: choice.network,
  });
  const { result, matchingNetworks } = check;
  const networkOptions = networks.filter(
    ({ network }) => matchingNetworks?.includes(network) ?? true,
  );
  const isToken = networks.some(({ tokenStandard }) => tokenStandard !== null);
  const network = isToken
    ? networkOptions.find(
        (option) => option.network === (result?.network ?? choice.network),
      )
    : networks[0];
  const isAcknowledged =
    result !== undefined && result.address === acknowledgedAddress;

  function changeText(newText: string) {
    setText(newText);
    // A network is chosen for one address. Chosen in an empty form, it is for the first valid one.
    if (choice.address !== "" || matchingNetworks) {
      setChoice({});
    }
  }

  function selectEntry(entry: AddressBookEntryResponse) {
    setAssetCode(entry.assetCode);
    setText(entry.address);
    setChoice(entry);
  }

  function selectCoin(newAssetCode: AssetCode) {
    if (newAssetCode !== assetCode) {
      setAssetCode(newAssetCode);
      setChoice({});
    }
  }

  return {
    coin: getBalance(catalogue.portfolio, assetCode),
    isToken,
    text,
    check,
    network,
    networkOptions,
    isAcknowledged,
    isComplete:
      result !== undefined &&
      network !== undefined &&
      (result.lookalikeAddress === null || isAcknowledged),
    changeText,
    selectEntry,
    selectCoin,
    selectNetwork: (selected: Network) =>
      setChoice({ network: selected, address: text }),
    setIsAcknowledged: (value: boolean) =>
      setAcknowledgedAddress(value ? result?.address : undefined),
  };
}
