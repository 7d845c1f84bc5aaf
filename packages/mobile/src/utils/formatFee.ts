import type { BaseCurrency, QuoteResponse } from "@canji/api-client";

import { isCoin, isFiat } from "./currencies";
import { Decimal } from "./decimal";
import { formatAmount } from "./formatAmount";

export type TradeFee = Pick<
  QuoteResponse,
  "fromAsset" | "fromAmount" | "toAsset" | "feeAmount" | "feePct"
>;

export type FeeFormat = {
  baseCurrency: BaseCurrency;
  getPrice: (assetCode: TradeFee["toAsset"]) => string | null;
  /** A receipt outlives today's price, so it also states what was charged. */
  isReceipt?: boolean;
};

/** Returns "₦1,000.00" if the base currency is a side of the trade, and otherwise "≈ $0.64". */
export function formatFee(
  { fromAsset, fromAmount, toAsset, feeAmount, feePct }: TradeFee,
  { baseCurrency, getPrice, isReceipt = false }: FeeFormat,
): string {
  // The fee is the same share of both sides, so it can be stated exactly in either.
  const usesSource =
    fromAsset === baseCurrency || (isFiat(fromAsset) && isCoin(toAsset));
  const code = usesSource ? fromAsset : toAsset;
  const amount = usesSource
    ? Decimal(fromAmount).times(feePct).div(100).toFixed()
    : feeAmount;
  const exactText = formatAmount(amount, code);
  const price = getPrice(code);
  if (code === baseCurrency || price === null) {
    return exactText;
  }
  const estimate = formatAmount(
    Decimal(amount).times(price).toFixed(),
    baseCurrency,
  );
  return isReceipt ? `${exactText} ≈ ${estimate}` : `≈ ${estimate}`;
}
