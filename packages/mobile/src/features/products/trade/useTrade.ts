import type { PortfolioResponse } from "@canji/api-client";
import { useState } from "react";

import { useLiveQuote } from "@/features/money/quotes/useLiveQuote";
import { useBaseConversion } from "@/hooks/useBaseConversion";
import { getBalance } from "@/hooks/usePortfolio";
import type { RootParamList } from "@/routes";
import { FIAT_DECIMALS } from "@/utils/currencies";
import { Decimal, isPositive, parseKeypadText } from "@/utils/decimal";

import { createTradeForm, type TradeForm } from "./tradeForm";

export type Trade = ReturnType<typeof useTrade>;

export function useTrade(
  params: RootParamList["Trade"],
  portfolio: PortfolioResponse,
) {
  // A base-currency value converts at the prices of the last edit, so a refresh keeps the quote.
  const [{ form, editedPortfolio }, setState] = useState(() => ({
    form: createTradeForm(params, portfolio.balances),
    editedPortfolio: portfolio,
  }));
  const typedBalance = getBalance(editedPortfolio, form.assets[form.typedSide]);
  const conversion = useBaseConversion(typedBalance);
  const typedAmount = form.isTypedInBase
    ? (conversion?.convertFromBase(form.text) ?? "0")
    : parseKeypadText(form.text).toFixed();

  const liveQuote = useLiveQuote(
    isPositive(typedAmount)
      ? {
          type: form.type,
          fromAsset: form.assets.from,
          toAsset: form.assets.to,
          ...(form.typedSide === "from"
            ? { fromAmount: typedAmount }
            : { toAmount: typedAmount }),
        }
      : null,
  );

  const balances = {
    from: getBalance(portfolio, form.assets.from),
    to: getBalance(portfolio, form.assets.to),
  };
  const amounts = {
    from: liveQuote.quote?.fromAmount ?? "0",
    to: liveQuote.quote?.toAmount ?? "0",
    [form.typedSide]: typedAmount,
  };

  return {
    form,
    setForm: (nextForm: TradeForm) =>
      setState({ form: nextForm, editedPortfolio: portfolio }),
    baseCurrency: editedPortfolio.baseCurrency,
    balances,
    amounts,
    typedDecimals: form.isTypedInBase
      ? FIAT_DECIMALS
      : typedBalance.asset.decimals,
    hasEnoughFunds: Decimal(amounts.from).lte(balances.from.available),
    liveQuote,
  };
}
