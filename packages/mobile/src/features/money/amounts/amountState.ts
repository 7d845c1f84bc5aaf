import type {
  AssetCode,
  BalanceResponse,
  BaseCurrency,
} from "@canji/api-client";
import Big from "big.js";

import { parseAmountText } from "@/utils/amountInput";
import { FIAT_DECIMALS, type CurrencyCode } from "@/utils/currencies";
import {
  Decimal,
  divideByRate,
  isPositive,
  truncateDecimal,
} from "@/utils/decimal";
import { formatInputText, LIST_DECIMALS } from "@/utils/formatAmount";

export type AmountState = {
  assetCode: AssetCode;
  /** The text is in the base currency if `isInBase`, and otherwise in the asset. */
  text: string;
  isInBase: boolean;
  /** The amount is in the asset. It is converted at each edit, so a price refresh never changes it. */
  amount: string;
  parseError?: string;
};

export type AmountContext = {
  balance: BalanceResponse;
  baseCurrency: BaseCurrency;
  /** The price is of one unit of the asset, in the base currency. */
  price: string | null;
  roundsUp: boolean;
};

export function getTypedUnit(
  { balance, baseCurrency }: AmountContext,
  isInBase: boolean,
): { code: CurrencyCode; decimals: number } {
  return isInBase
    ? { code: baseCurrency, decimals: FIAT_DECIMALS }
    : { code: balance.assetCode, decimals: balance.asset.decimals };
}

/** Returns the unrounded value, or undefined if the asset is the base currency or has no price. */
export function convertToBase(
  amount: string,
  { balance, baseCurrency, price }: AmountContext,
): string | undefined {
  return price === null || balance.assetCode === baseCurrency
    ? undefined
    : Decimal(amount).times(price).toFixed();
}

/** Returns the state that holds exactly `amount`, even where its text is truncated or a rounded base value. */
export function createAmountState(
  amount: string,
  isInBase: boolean,
  context: AmountContext,
): AmountState {
  const truncatedAmount = truncateDecimal(amount, LIST_DECIMALS);
  const displayedAmount = isPositive(truncatedAmount)
    ? truncatedAmount
    : amount;
  const text = formatInputText(
    isInBase ? (convertToBase(amount, context) ?? 0) : displayedAmount,
    getTypedUnit(context, isInBase).code,
  );
  return {
    assetCode: context.balance.assetCode,
    text: isPositive(amount) ? text : "",
    isInBase,
    amount: Decimal(amount).toFixed(),
  };
}

export function parseAmountState(
  text: string,
  isInBase: boolean,
  context: AmountContext,
): AmountState {
  const { code, decimals } = getTypedUnit(context, isInBase);
  const isBlank = /^\s*[.,]?$/.test(text);
  const result = parseAmountText(isBlank ? "0" : text, code, decimals);
  const state = { assetCode: context.balance.assetCode, text, isInBase };

  if ("error" in result) {
    return { ...state, amount: "0", parseError: result.error };
  }
  if (isDisplayedBalance(result.amount, isInBase, context)) {
    return { ...state, amount: Decimal(context.balance.available).toFixed() };
  }
  return {
    ...state,
    amount: isInBase ? convertFromBase(result.amount, context) : result.amount,
  };
}

/** Balances are displayed truncated, so spending the displayed figure would leave a remainder. */
function isDisplayedBalance(
  typedAmount: string,
  isInBase: boolean,
  context: AmountContext,
): boolean {
  const { available } = context.balance;
  const displayedAmount = isInBase
    ? truncateDecimal(convertToBase(available, context) ?? 0, FIAT_DECIMALS)
    : truncateDecimal(available, LIST_DECIMALS);
  return isPositive(typedAmount) && typedAmount === displayedAmount;
}

function convertFromBase(
  baseValue: string,
  { balance, price, roundsUp }: AmountContext,
): string {
  if (price === null) {
    return "0";
  }
  const exactAmount = divideByRate(baseValue, price);
  const amount = exactAmount.round(
    Math.min(balance.asset.decimals, LIST_DECIMALS),
    roundsUp ? Big.roundUp : Big.roundDown,
  );
  const isRoundedPastBalance =
    exactAmount.lte(balance.available) && amount.gt(balance.available);
  return Decimal(isRoundedPastBalance ? balance.available : amount).toFixed();
}
