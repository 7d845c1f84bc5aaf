import {
  useGetDepositAddressQuery,
  type AssetCode,
  type BalanceResponse,
  type PortfolioResponse,
} from "@canji/api-client";
import { useState } from "react";

import { AssetIcon } from "@/components/AssetIcon";
import { AssetSheet } from "@/components/AssetSheet";
import { Banner, OfflineBanner } from "@/components/Banner";
import { Button } from "@/components/Button";
import { Chip } from "@/components/Chip";
import { EmptyState } from "@/components/EmptyState";
import { PortfolioGate } from "@/components/PortfolioGate";
import { QueryView } from "@/components/QueryView";
import { Screen } from "@/components/Screen";
import { HStack } from "@/components/Stack";
import { Text } from "@/components/Text";
import {
  formatNetwork,
  getNetwork,
  listCoinBalances,
} from "@/features/money/addresses/coins";
import { usePauseMessage } from "@/features/money/pauses/usePauseMessage";
import { useCopyText } from "@/hooks/useCopyText";
import { useIsCompactHeight } from "@/hooks/useIsCompactHeight";
import { getBalance } from "@/hooks/usePortfolio";
import { useServices } from "@/hooks/useServices";
import type { ScreenProps } from "@/routes";
import { describeError } from "@/utils/describeError";

import {
  DepositAddressCard,
  DepositAddressSkeleton,
} from "./DepositAddressCard";
import { PendingDeposits } from "./PendingDeposits";

export function ReceiveScreen({ route }: ScreenProps<"Receive">) {
  return (
    <PortfolioGate title="Receive">
      {(portfolio) => (
        <ReceiveContent
          portfolio={portfolio}
          initialAsset={route.params?.assetCode ?? "BTC"}
        />
      )}
    </PortfolioGate>
  );
}

function ReceiveContent({
  portfolio,
  initialAsset,
}: {
  portfolio: PortfolioResponse;
  initialAsset: AssetCode;
}) {
  const isCompact = useIsCompactHeight();
  const [assetCode, setAssetCode] = useState(initialAsset);
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const coin = getBalance(portfolio, assetCode);
  // `data` would show the previous coin's address while this one's loads.
  const { currentData, ...query } = useGetDepositAddressQuery({ assetCode });
  const networkPauseMessage = usePauseMessage({ rail: getNetwork(coin) });
  const pauseMessage = coin.enabled
    ? networkPauseMessage
    : describeError({ code: "asset_disabled", details: { assetCode } });
  const coinChip = (
    <Chip
      label={isCompact ? `Receive ${coin.asset.name}` : coin.asset.name}
      accessibilityLabel={`Receive ${coin.asset.name}. Change coin`}
      leading={<AssetIcon code={assetCode} size={32} />}
      hasChevron
      onPress={() => setIsPickerOpen(true)}
    />
  );

  return (
    <Screen
      // On a short phone, a row for the chip would push the network warning out of view.
      title={isCompact ? coinChip : "Receive"}
      footer={
        pauseMessage === undefined &&
        currentData && <AddressActions address={currentData.address} />
      }
    >
      {!isCompact && <HStack justify="center">{coinChip}</HStack>}
      <PendingDeposits assetCode={assetCode} />
      {pauseMessage !== undefined ? (
        <EmptyState
          symbol="pending"
          title="Receiving is paused"
          message={pauseMessage}
        />
      ) : (
        <QueryView
          query={{ ...query, data: currentData }}
          subject="your address"
          skeleton={<DepositAddressSkeleton />}
        >
          {({ address }) => (
            <DepositInstructions coin={coin} address={address} />
          )}
        </QueryView>
      )}
      <AssetSheet
        title="Coin to receive"
        isOpen={isPickerOpen}
        balances={listCoinBalances(portfolio)}
        value={assetCode}
        onSelect={setAssetCode}
        onClose={() => setIsPickerOpen(false)}
      />
    </Screen>
  );
}

function DepositInstructions({
  coin,
  address,
}: {
  coin: BalanceResponse;
  address: string;
}) {
  const { depositConfirmations } = coin.asset;
  const creditCondition = depositConfirmations
    ? `after ${depositConfirmations} network confirmations`
    : "once the network makes them final";

  return (
    <>
      <DepositAddressCard
        label={`Your ${formatNetwork(coin)} address`}
        address={address}
      />
      <Banner
        tone="warning"
        message={`Send only ${coin.assetCode} on the ${formatNetwork(coin)} network to this address. Anything else may be lost.`}
      />
      <OfflineBanner message="This address still works." />
      <Text variant="caption" color="textMuted" align="center">
        {`This address is always yours. Coins reach your balance ${creditCondition}.`}
      </Text>
    </>
  );
}

function AddressActions({ address }: { address: string }) {
  const copyText = useCopyText();
  const { sharing } = useServices();
  return (
    <HStack gap="sm" align="stretch">
      {/* The message is the address alone, so that the sender can paste all of it. */}
      <Button
        label="Share"
        icon="share"
        variant="secondary"
        fillsRow
        onPress={() => sharing.shareText(address)}
      />
      <Button
        label="Copy"
        icon="copy"
        fillsRow
        onPress={() => copyText("Address", address)}
      />
    </HStack>
  );
}
