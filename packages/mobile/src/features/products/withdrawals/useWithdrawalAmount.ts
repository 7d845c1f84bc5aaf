import type {
  AssetCode,
  BalanceResponse,
  QuoteRequest,
  QuoteResponse,
} from "@canji/api-client";
import { useState } from "react";

import { useLiveQuote } from "@/features/money/quotes/useLiveQuote";
import { isCoin } from "@/utils/currencies";
import { Decimal, isPositive, parseKeypadText } from "@/utils/decimal";
import { formatInputText } from "@/utils/formatAmount";

type WithdrawalEntry = {
  /** Keypad text, in Naira. */
  text: string;
  /** The source for which Max was pressed. Any edit clears it. */
  maximumAsset?: AssetCode;
  /** Set once a quote shows that the balance, not the daily limit, bounds Max. */
  isWholeBalance?: boolean;
};

export type WithdrawalAmount = ReturnType<typeof useWithdrawalAmount>;

/** The Naira amount to withdraw and, unless `source` is Naira, the quote that pays for it. */
export function useWithdrawalAmount(
  source: BalanceResponse,
  minimumNgn: string | undefined,
) {
  const { assetCode, available } = source;
  const [entry, setEntry] = useState<WithdrawalEntry>({ text: "" });
  const isCashOut = assetCode !== "NGN";
  const isMaximum = entry.maximumAsset === assetCode;
  const sellsWholeBalance = isMaximum && entry.isWholeBalance === true;
  const amountNgn = parseKeypadText(entry.text).toFixed();
  const meetsMinimum =
    minimumNgn !== undefined && Decimal(amountNgn).gte(minimumNgn);

  const quoteRequest: QuoteRequest = {
    type: isCoin(assetCode) ? "sell" : "swap",
    fromAsset: assetCode,
    toAsset: "NGN",
    ...(sellsWholeBalance
      ? { fromAmount: available }
      : { toAmount: amountNgn }),
  };
  const needsQuote =
    isCashOut && isPositive(available) && (meetsMinimum || sellsWholeBalance);
  const liveQuote = useLiveQuote(needsQuote ? quoteRequest : null);
  const { quote } = liveQuote;
  const cost = isCashOut && needsQuote ? (quote?.fromAmount ?? 0) : amountNgn;
  const exceedsBalance =
    (meetsMinimum || !isCashOut) && Decimal(cost).gt(available);

  if (quote && isMaximum && exceedsBalance) {
    setEntry({ ...entry, isWholeBalance: true });
  } else if (quote && sellsWholeBalance && entry.text !== quote.toAmount) {
    setEntry({ ...entry, text: quote.toAmount });
  }

  /** A cash-out first tries the whole limit, because only a quote can tell what it costs. */
  function enterMaximum(remainingLimitNgn: string) {
    const isBalanceLower =
      !isCashOut && Decimal(available).lt(remainingLimitNgn);
    const maximum = isBalanceLower ? available : remainingLimitNgn;
    setEntry({
      text: formatInputText(maximum, "NGN"),
      maximumAsset: assetCode,
    });
  }

  return {
    text: entry.text,
    setText: (text: string) => setEntry({ text }),
    enterMaximum,
    amountNgn,
    /** A typed amount is paid exactly, and the quote's rounding remainder stays in the wallet. */
    getPayoutAmount: (reviewedQuote: QuoteResponse) =>
      sellsWholeBalance ? reviewedQuote.toAmount : amountNgn,
    isCashOut,
    meetsMinimum,
    exceedsBalance,
    liveQuote,
  };
}
