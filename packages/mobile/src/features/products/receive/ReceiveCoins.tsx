import type { AssetCode, Network } from "@canji/api-client";
import { useState, type ReactNode } from "react";

import { AssetIcon } from "@/components/AssetIcon";
import { AssetSheet } from "@/components/AssetSheet";
import { Chip } from "@/components/Chip";
import { EmptyState } from "@/components/EmptyState";
import { QueryView } from "@/components/QueryView";
import { Screen } from "@/components/Screen";
import { HStack } from "@/components/Stack";
import {
  listCoinBalances,
  listCoinNetworks,
} from "@/features/money/addresses/coins";
import type { CoinCatalogue } from "@/features/money/addresses/CoinsGate";
import { NetworkSheet } from "@/features/money/addresses/NetworkSheet";
import { CashOutCard } from "@/features/products/automation/CashOutCard";
import { useIsCompactHeight } from "@/hooks/useIsCompactHeight";
import { getBalance } from "@/hooks/usePortfolio";

import { AddressActions } from "./AddressActions";
import { DepositAddressSkeleton } from "./DepositAddressCard";
import { DepositInstructions } from "./DepositInstructions";
import { FrozenAddress } from "./FrozenAddress";
import { IncomingDeposits } from "./IncomingDeposits";
import { useDepositAddress } from "./useDepositAddress";

type ReceiveCoinsProps = {
  catalogue: CoinCatalogue;
  initialAsset: AssetCode;
  methodControl: ReactNode;
};

export function ReceiveCoins({
  catalogue,
  initialAsset,
  methodControl,
}: ReceiveCoinsProps) {
  const isCompact = useIsCompactHeight();
  const [assetCode, setAssetCode] = useState(initialAsset);
  const [chosenNetwork, setChosenNetwork] = useState<Network>();
  const [isPickingCoin, setIsPickingCoin] = useState(false);
  const [isPickingNetwork, setIsPickingNetwork] = useState(true);
  const coin = getBalance(catalogue.portfolio, assetCode);
  const { name } = coin.asset;
  const networks = listCoinNetworks(catalogue.networks, assetCode);
  const network = networks.find(
    (option) => networks.length === 1 || option.network === chosenNetwork,
  );
  const query = useDepositAddress(coin, network);
  const hasChoice = coin.enabled && networks.length > 1;
  const networkAction = hasChoice
    ? { label: "Choose a network", onPress: () => setIsPickingNetwork(true) }
    : undefined;
  const coinChip = (
    <Chip
      label={isCompact ? `Receive ${name}` : name}
      accessibilityLabel={`Receive ${name}. Change coin`}
      leading={<AssetIcon code={assetCode} size={32} />}
      hasChevron
      onPress={() => setIsPickingCoin(true)}
    />
  );

  function selectCoin(newAssetCode: AssetCode) {
    setAssetCode(newAssetCode);
    setChosenNetwork(undefined);
    setIsPickingNetwork(true);
  }

  function renderAddress() {
    if (query.pauseMessage !== undefined) {
      return (
        <EmptyState
          symbol="pending"
          title="Receiving is paused"
          message={query.pauseMessage}
          action={networkAction}
        />
      );
    }
    if (network && query.isFrozen) {
      return <FrozenAddress network={network.network} action={networkAction} />;
    }
    if (!network) {
      return (
        <EmptyState
          symbol="globe"
          title={`${name} has several networks`}
          message="Your address depends on the one that the sender uses."
          action={networkAction}
        />
      );
    }
    return (
      <QueryView
        query={query}
        subject="your address"
        skeleton={<DepositAddressSkeleton />}
      >
        {({ address }) => (
          <DepositInstructions
            network={network}
            address={address}
            onChangeNetwork={networkAction?.onPress}
          />
        )}
      </QueryView>
    );
  }

  return (
    <Screen
      // On a short phone, a row for the chip would push the network warning out of view.
      title={isCompact ? coinChip : "Receive"}
      gap={isCompact ? "sm" : "md"}
      footer={query.data && <AddressActions address={query.data.address} />}
    >
      {methodControl}
      {!isCompact && <HStack justify="center">{coinChip}</HStack>}
      <IncomingDeposits key={assetCode} assetCode={assetCode} />
      {renderAddress()}
      {query.data && <CashOutCard assetCode={assetCode} />}
      <AssetSheet
        title="Coin to receive"
        isOpen={isPickingCoin}
        balances={listCoinBalances(catalogue.portfolio)}
        value={assetCode}
        onSelect={selectCoin}
        onClose={() => setIsPickingCoin(false)}
      />
      <NetworkSheet
        networks={networks}
        value={chosenNetwork}
        description={`Pick the one that the sender uses for ${name}.`}
        confirmLabel="Show my address"
        isOpen={isPickingNetwork && hasChoice}
        onSelect={setChosenNetwork}
        onClose={() => setIsPickingNetwork(false)}
      >
        <CashOutCard assetCode={assetCode} />
      </NetworkSheet>
    </Screen>
  );
}
