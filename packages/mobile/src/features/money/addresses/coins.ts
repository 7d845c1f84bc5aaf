import type {
  AssetCode,
  AssetNetworkResponse,
  BalanceResponse,
  Network,
  PortfolioResponse,
} from "@canji/api-client";

import { getAssetName, getNetworkName } from "@/utils/currencies";
import { isPositive } from "@/utils/decimal";

export function listCoinBalances(
  portfolio: PortfolioResponse,
): BalanceResponse[] {
  return portfolio.balances.filter(({ asset }) => asset.network !== null);
}

/** The first enabled coin that the user holds, or else the first enabled coin. */
export function getDefaultCoin(portfolio: PortfolioResponse): AssetCode {
  const coins = listCoinBalances(portfolio).filter(({ enabled }) => enabled);
  const coin = coins.find(({ available }) => isPositive(available)) ?? coins[0];
  return coin?.assetCode ?? "BTC";
}

export function listCoinNetworks(
  networks: AssetNetworkResponse[],
  assetCode: AssetCode,
): AssetNetworkResponse[] {
  return networks.filter((network) => network.assetCode === assetCode);
}

/** The hyphen is a no-break one. */
export function formatTokenStandard({ tokenStandard }: AssetNetworkResponse) {
  return tokenStandard?.replace("-", "\u2011");
}

/** Exchanges list a token's networks by token standard, so the name includes that. */
export function formatNetwork(network: AssetNetworkResponse): string {
  const standard = formatTokenStandard(network);
  return standard ? `${network.name} (${standard})` : network.name;
}

/** "BTC" on its own network, and "USDT on Tron" for a token. */
export function formatCoinOnNetwork(assetCode: AssetCode, network: Network) {
  const name = getNetworkName(network);
  return name === getAssetName(assetCode)
    ? assetCode
    : `${assetCode} on ${name}`;
}
