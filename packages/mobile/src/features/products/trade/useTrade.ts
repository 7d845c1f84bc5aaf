import { hasErrorCode, type PortfolioResponse } from "@canji/api-client";
import { useState } from "react";

import { useAmountEntry } from "@/features/money/amounts/useAmountEntry";
import { validateAmount } from "@/features/money/amounts/validateAmount";
import { useLiveQuote } from "@/features/money/quotes/useLiveQuote";
import {
  findNairaTrade,
  fitsTrade,
} from "@/features/products/automation/nairaTrade";
import { useOrderPreview } from "@/features/products/automation/useOrderPreview";
import { getBalance } from "@/hooks/usePortfolio";
import type { RootParamList } from "@/routes";
import { Decimal } from "@/utils/decimal";

import { createTradeForm, type TradeForm, type TradeSide } from "./tradeForm";

export type Trade = ReturnType<typeof useTrade>;

export function useTrade(
  params: RootParamList["Trade"],
  portfolio: PortfolioResponse,
) {
  const [form, setForm] = useState(() =>
    createTradeForm(params, portfolio.balances),
  );
  const { type, assets, typedSide } = form;
  // Rounding up keeps a typed ₦100 from falling below the minimum of ₦100.
  const entry = useAmountEntry(portfolio, assets[typedSide], {
    initialAmount: params.amount,
    roundsUp: true,
  });
  const balances = {
    from: getBalance(portfolio, assets.from),
    to: getBalance(portfolio, assets.to),
  };

  const nairaTrade = findNairaTrade(assets);
  const timing =
    typedSide === "from" && fitsTrade(params.timing, nairaTrade)
      ? params.timing
      : undefined;
  const trigger = timing?.kind === "order" ? timing.trigger : undefined;
  const orderQuery = useOrderPreview(trigger, entry.amount);

  const liveQuote = useLiveQuote(
    !trigger && entry.hasAmount && balances.from.enabled && balances.to.enabled
      ? {
          type,
          fromAsset: assets.from,
          toAsset: assets.to,
          ...(typedSide === "from"
            ? { fromAmount: entry.amount }
            : { toAmount: entry.amount }),
        }
      : null,
  );
  const amounts = {
    from: liveQuote.quote?.fromAmount ?? "0",
    to: (orderQuery.preview ?? liveQuote.quote)?.toAmount ?? "0",
    [typedSide]: entry.amount,
  };

  /** Moves the keypad to `side`, and fills that side with `amount` of its asset. */
  function enterAmount(side: TradeSide, amount: string, isInBase = false) {
    setForm({ ...form, typedSide: side });
    entry.setAmount(amount, { assetCode: assets[side], isInBase });
  }

  return {
    form,
    changeForm: (nextForm: TradeForm) =>
      setForm(entry.hasAmount ? nextForm : { ...nextForm, typedSide: "from" }),
    entry,
    enterAmount,
    balances,
    amounts,
    amountError: validateAmount(entry, {
      source: timing?.kind === "repeat" ? undefined : balances.from,
      cost: amounts.from,
    }),
    liveQuote,
    /** A whole balance is exempt from the minimum, unless its proceeds round to zero. */
    isUntradableRemainder:
      hasErrorCode(liveQuote.error, "below_minimum") &&
      typedSide === "from" &&
      Decimal(entry.amount).eq(balances.from.available),
    nairaTrade,
    timing,
    orderQuery,
  };
}
