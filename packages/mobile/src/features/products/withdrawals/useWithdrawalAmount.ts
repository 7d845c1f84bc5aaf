import {
  hasErrorCode,
  type AssetCode,
  type BalanceResponse,
  type PortfolioResponse,
  type QuoteRequest,
  type QuoteResponse,
} from "@canji/api-client";
import { useState } from "react";

import { useAmountEntry } from "@/features/money/amounts/useAmountEntry";
import type { DailyLimit } from "@/features/money/amounts/useDailyLimit";
import {
  getMaximumAmount,
  validateAmount,
} from "@/features/money/amounts/validateAmount";
import { useLiveQuote } from "@/features/money/quotes/useLiveQuote";
import { isCoin } from "@/utils/currencies";
import { Decimal, isPositive } from "@/utils/decimal";

type WithdrawalAmountOptions = {
  portfolio: PortfolioResponse;
  source: BalanceResponse;
  limit: DailyLimit | undefined;
  initialAmount: string | undefined;
  /** A repeat is not checked against today's balance and remaining limit. */
  isRepeat: boolean;
};

/** A press of Max for a cash-out of `assetCode`. Any edit clears it. */
type CashOutMaximum = { assetCode: AssetCode; bound: "limit" | "balance" };

export type WithdrawalAmount = ReturnType<typeof useWithdrawalAmount>;

/** The Naira amount to withdraw and, unless `source` is Naira, the quote that pays for it. */
export function useWithdrawalAmount({
  portfolio,
  source,
  limit,
  initialAmount,
  isRepeat,
}: WithdrawalAmountOptions) {
  const { assetCode, available, enabled } = source;
  const entry = useAmountEntry(portfolio, "NGN", { initialAmount });
  const [maximum, setMaximum] = useState<CashOutMaximum>();
  const bound = maximum?.assetCode === assetCode ? maximum.bound : undefined;
  const sellsWholeBalance = bound === "balance" && isPositive(available);
  const isCashOut = assetCode !== "NGN";
  const meetsMinimum =
    limit !== undefined &&
    Decimal(entry.amount).gte(limit.minimumWithdrawalNgn);

  const quoteRequest: QuoteRequest = {
    type: isCoin(assetCode) ? "sell" : "swap",
    fromAsset: assetCode,
    toAsset: "NGN",
    ...(sellsWholeBalance
      ? { fromAmount: available }
      : { toAmount: entry.amount }),
  };
  const needsQuote =
    isCashOut && enabled && (meetsMinimum || sellsWholeBalance);
  const liveQuote = useLiveQuote(needsQuote ? quoteRequest : null);
  const { quote } = liveQuote;
  const error = isRepeat
    ? undefined
    : validateAmount(entry, {
        dailyLimit: limit,
        limitVerb: "withdraw",
        source,
        cost: isCashOut ? (quote?.fromAmount ?? "0") : undefined,
      });

  const cannotCoverAmount =
    error?.code === "insufficient_funds" ||
    hasErrorCode(liveQuote.error, "liquidity_unavailable");

  if (bound === "limit" && cannotCoverAmount) {
    setMaximum({ assetCode, bound: "balance" });
  } else if (
    quote &&
    sellsWholeBalance &&
    !Decimal(entry.amount).eq(quote.toAmount)
  ) {
    entry.setAmount(quote.toAmount);
  }

  /** A cash-out first tries the whole limit, because only a quote can tell what it costs. */
  function enterMaximum(dailyLimit: DailyLimit) {
    setMaximum(isCashOut ? { assetCode, bound: "limit" } : undefined);
    entry.setAmount(
      isCashOut
        ? dailyLimit.remainingNgn
        : getMaximumAmount(source, dailyLimit),
    );
  }

  function enterAmount(amountNgn: string) {
    setMaximum(undefined);
    entry.setAmount(amountNgn);
  }

  function changeText(text: string) {
    setMaximum(undefined);
    entry.changeText(text);
  }

  return {
    text: entry.text,
    changeText,
    enterAmount,
    enterMaximum,
    amountNgn: entry.amount,
    /** A typed amount is paid exactly, and the quote's rounding remainder stays in the wallet. */
    getPayoutAmount: (reviewedQuote: QuoteResponse) =>
      sellsWholeBalance ? reviewedQuote.toAmount : entry.amount,
    isCashOut,
    meetsMinimum,
    error,
    liveQuote,
  };
}
