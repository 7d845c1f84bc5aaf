import type { BalanceResponse } from "@canji/api-client";

import { FIAT_DECIMALS } from "@/utils/currencies";
import { Decimal, truncateDecimal } from "@/utils/decimal";

import { useServices } from "./useServices";

export type BaseConversion = {
  price: string;
  convertToBase: (assetAmount: string) => string;
  convertFromBase: (baseAmount: string) => string;
};

/** Mid-market estimates between an asset and the base currency, or null without a price. */
export function useBaseConversion(
  balance: BalanceResponse,
): BaseConversion | null {
  const price = useServices().priceSource.getPrice(balance);
  if (price === null) {
    return null;
  }
  return {
    price,
    convertToBase: (assetAmount) =>
      truncateDecimal(Decimal(assetAmount || 0).times(price), FIAT_DECIMALS),
    convertFromBase: (baseAmount) =>
      truncateDecimal(
        Decimal(baseAmount || 0).div(price),
        balance.asset.decimals,
      ),
  };
}
