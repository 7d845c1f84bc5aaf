import type { BalanceResponse } from "@canji/api-client";

import { Decimal } from "@/utils/decimal";

import { useServices } from "./useServices";

export type BaseConversion = {
  price: string;
  convertToBase: (assetAmount: string) => string;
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
    convertToBase: (assetAmount) => Decimal(assetAmount).times(price).toFixed(),
  };
}
