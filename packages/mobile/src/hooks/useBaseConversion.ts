import type { BalanceResponse } from "@canji/api-client";

import { FIAT_DECIMALS } from "@/utils/currencies";
import { parseKeypadText, truncateDecimal } from "@/utils/decimal";
import { LIST_DECIMALS } from "@/utils/formatAmount";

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
      truncateDecimal(parseKeypadText(assetAmount).times(price), FIAT_DECIMALS),
    convertFromBase: (baseAmount) =>
      truncateDecimal(
        parseKeypadText(baseAmount).div(price),
        Math.min(balance.asset.decimals, LIST_DECIMALS),
      ),
  };
}
