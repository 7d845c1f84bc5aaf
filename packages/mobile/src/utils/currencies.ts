import type { AssetCode, BaseCurrency, Network } from "@canji/api-client";

import { formatUnknownValue } from "./formatText";

export type CurrencyCode = AssetCode | BaseCurrency;
export type CoinCode = Exclude<AssetCode, BaseCurrency>;

export const FIAT_DECIMALS = 2;

export const BASE_CURRENCIES: BaseCurrency[] = [
  "NGN",
  "USD",
  "GBP",
  "EUR",
  "GHS",
  "KES",
];

export const FIAT_CURRENCIES: Record<
  BaseCurrency,
  { name: string; symbol: string }
> = {
  NGN: { name: "Nigerian Naira", symbol: "₦" },
  USD: { name: "US Dollar", symbol: "$" },
  GBP: { name: "British Pound", symbol: "£" },
  EUR: { name: "Euro", symbol: "€" },
  GHS: { name: "Ghanaian Cedi", symbol: "GH₵" },
  KES: { name: "Kenyan Shilling", symbol: "KSh " },
};

export const ASSET_NAMES: Record<AssetCode, string> = {
  NGN: "Naira",
  USD: "US Dollar",
  BTC: "Bitcoin",
  ETH: "Ethereum",
  USDT: "Tether",
  DASH: "Dash",
  LTC: "Litecoin",
};

const NETWORK_NAMES: Record<Network, string> = {
  bitcoin: "Bitcoin",
  ethereum: "Ethereum",
  dash: "Dash",
  litecoin: "Litecoin",
  tron: "Tron",
  bsc: "BNB Smart Chain",
};

/** An asset that only a newer server knows is named by its code. */
export function getAssetName(assetCode: AssetCode): string {
  return ASSET_NAMES[assetCode] ?? assetCode;
}

export function getNetworkName(network: Network): string {
  return NETWORK_NAMES[network] ?? formatUnknownValue(network);
}

export function isFiat(code: CurrencyCode): code is BaseCurrency {
  return code in FIAT_CURRENCIES;
}

export function isCoin(code: CurrencyCode): code is CoinCode {
  return !isFiat(code);
}
