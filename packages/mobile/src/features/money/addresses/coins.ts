import type {
  AssetCode,
  BalanceResponse,
  Network,
  PortfolioResponse,
} from "@canji/api-client";

import { getNetworkName } from "@/utils/currencies";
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

export function getNetwork({ assetCode, asset }: BalanceResponse): Network {
  if (!asset.network) {
    throw new Error(`assetCode=${assetCode} has no network`);
  }
  return asset.network;
}

/** Exchanges list Tether's networks by token standard, so its name includes that, with a no-break hyphen. */
export function formatNetwork(coin: BalanceResponse): string {
  const name = getNetworkName(getNetwork(coin));
  return coin.assetCode === "USDT" ? `${name} (ERC\u201120)` : name;
}
