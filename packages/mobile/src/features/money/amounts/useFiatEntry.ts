import type { BaseCurrency } from "@canji/api-client";
import { useState } from "react";

import { FIAT_DECIMALS } from "@/utils/currencies";
import { isPositive, parseKeypadText } from "@/utils/decimal";
import { formatInputText } from "@/utils/formatAmount";

export type FiatEntry = ReturnType<typeof useFiatEntry>;

/** The keypad amount of money that the user will receive. Unlike `useAmountEntry`, it needs no portfolio. */
export function useFiatEntry(code: BaseCurrency, initialAmount?: string) {
  const [text, changeText] = useState(
    initialAmount ? formatInputText(initialAmount, code) : "",
  );

  return {
    text,
    code,
    decimals: FIAT_DECIMALS,
    amount: parseKeypadText(text).toFixed(),
    hasAmount: isPositive(text),
    changeText,
  };
}
