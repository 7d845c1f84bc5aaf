import type { AssetCode, PortfolioResponse } from "@canji/api-client";
import { useState } from "react";

import { getBalance } from "@/hooks/usePortfolio";
import { useServices } from "@/hooks/useServices";
import { isPositive } from "@/utils/decimal";

import {
  convertToBase,
  createAmountState,
  getTypedUnit,
  parseAmountState,
  type AmountContext,
} from "./amountState";

type AmountEntryOptions = {
  initialAmount?: string;
  /** Makes a value typed in the base currency worth at least that value, instead of at most. */
  roundsUp?: boolean;
};

export type AmountEntry = ReturnType<typeof useAmountEntry>;

/**
 * The amount of every payment form, typed in `assetCode` or in the base currency.
 * It reads as empty while `assetCode` is not the asset that it was typed for.
 */
export function useAmountEntry(
  portfolio: PortfolioResponse,
  assetCode: AssetCode,
  { initialAmount = "0", roundsUp = false }: AmountEntryOptions = {},
) {
  const { priceSource } = useServices();

  function getContext(code: AssetCode): AmountContext {
    const balance = getBalance(portfolio, code);
    const price = priceSource.getPrice(balance);
    return { balance, baseCurrency: portfolio.baseCurrency, price, roundsUp };
  }

  const context = getContext(assetCode);
  const [latestState, setState] = useState(() =>
    createAmountState(initialAmount, false, context),
  );
  const state =
    latestState.assetCode === assetCode
      ? latestState
      : createAmountState("0", false, context);

  /** `unit.assetCode` is for a form that changes its asset in the same event. */
  function setAmount(amount: string, unit = { assetCode, isInBase: false }) {
    setState(
      createAmountState(amount, unit.isInBase, getContext(unit.assetCode)),
    );
  }

  return {
    ...state,
    ...getTypedUnit(context, state.isInBase),
    balance: context.balance,
    baseCurrency: context.baseCurrency,
    baseValue: convertToBase(state.amount, context),
    hasAmount: isPositive(state.amount),
    changeText: (text: string) =>
      setState(parseAmountState(text, state.isInBase, context)),
    setAmount,
    toggleUnit: () =>
      setAmount(state.amount, { assetCode, isInBase: !state.isInBase }),
  };
}
