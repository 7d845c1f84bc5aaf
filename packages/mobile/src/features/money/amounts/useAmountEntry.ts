import type { BalanceResponse, BaseCurrency } from "@canji/api-client";
import { useState } from "react";

import { useBaseConversion } from "@/hooks/useBaseConversion";
import { parseAmountText } from "@/utils/amountInput";
import { FIAT_DECIMALS, type CurrencyCode } from "@/utils/currencies";
import { Decimal, isPositive } from "@/utils/decimal";
import { formatInputText } from "@/utils/formatAmount";

type AmountState = {
  text: string;
  isInBase: boolean;
  /** In the asset, at the price of the last edit, so that a price refresh never changes it. */
  amount: string;
  parseError?: string;
};

const EMPTY_STATE: AmountState = { text: "", isInBase: false, amount: "0" };

export type AmountEntry = ReturnType<typeof useAmountEntry>;

/** An amount of `balance`, typed in the asset or the base currency. Each asset keeps its own. */
export function useAmountEntry(
  balance: BalanceResponse,
  baseCurrency: BaseCurrency,
) {
  const { assetCode, asset, available } = balance;
  const conversion = useBaseConversion(balance);
  const [states, setStates] = useState<Record<string, AmountState>>({});
  const { text, isInBase, amount, parseError } =
    states[assetCode] ?? EMPTY_STATE;
  const setState = (state: AmountState) =>
    setStates({ ...states, [assetCode]: state });
  const code: CurrencyCode = isInBase ? baseCurrency : assetCode;
  const baseValue =
    assetCode === baseCurrency ? undefined : conversion?.convertToBase(amount);

  function changeText(nextText: string) {
    const isBlank = /^\s*[.,]?$/.test(nextText);
    const result = parseAmountText(
      isBlank ? "0" : nextText,
      code,
      isInBase ? FIAT_DECIMALS : asset.decimals,
    );
    if ("error" in result) {
      setState({
        text: nextText,
        isInBase,
        amount: "0",
        parseError: result.error,
      });
    } else {
      const assetAmount = isInBase
        ? (conversion?.convertFromBase(result.amount) ?? "0")
        : result.amount;
      setState({ text: nextText, isInBase, amount: assetAmount });
    }
  }

  function toggleUnit() {
    const nextText = isInBase
      ? formatInputText(amount, assetCode)
      : formatInputText(baseValue ?? 0, baseCurrency);
    setState({
      text: isPositive(amount) ? nextText : "",
      isInBase: !isInBase,
      amount,
    });
  }

  function setAmount(assetAmount: string) {
    const digits = formatInputText(assetAmount, assetCode);
    setState({ text: digits, isInBase: false, amount: digits });
  }

  const fundsError = Decimal(amount).gt(available)
    ? `That’s more than your ${asset.name} balance.`
    : undefined;

  return {
    balance,
    baseCurrency,
    text,
    code,
    isInBase,
    amount,
    baseValue,
    error: parseError ?? fundsError,
    changeText,
    toggleUnit,
    setAmount,
  };
}
