import type {
  AssetCode,
  BalanceResponse,
  PortfolioResponse,
} from "@canji/api-client";

import { AssetField } from "@/components/AssetField";

import { formatNetwork, listCoinBalances } from "./coins";

type NetworkFieldProps = {
  portfolio: PortfolioResponse;
  coin: BalanceResponse;
  onSelect: (assetCode: AssetCode) => void;
};

/** Each coin is on one network, so choosing the coin chooses its network. */
export function NetworkField({ portfolio, coin, onSelect }: NetworkFieldProps) {
  return (
    <AssetField
      label="Network"
      sheetTitle="Choose a coin"
      text={formatNetwork(coin)}
      balances={listCoinBalances(portfolio)}
      value={coin.assetCode}
      onSelect={onSelect}
    />
  );
}
