import type {
  AssetCode,
  BaseCurrency,
  TriggerRequest,
} from "@canji/api-client";
import { useState } from "react";

import { applyAmountKey } from "@/utils/amountInput";
import { FIAT_DECIMALS } from "@/utils/currencies";
import { parseKeypadText } from "@/utils/decimal";
import { formatPercent } from "@/utils/formatAmount";

import { getPriceDecimals, offsetPrice } from "./triggerPrice";
import { useCurrentPrice } from "./useCurrentPrice";

const FALL_PERCENTS = [-1, -2, -5, -10];
const TWO_WAY_PERCENTS = [-10, -5, 5, 10];
export const DEFAULT_OFFSET_PERCENT = 5;

type PriceEntryOptions = {
  assetCode: AssetCode;
  currency: BaseCurrency;
  /** False for a purchase, which can wait only for a fall. */
  allowsRise: boolean;
  initialPrice?: string;
};

export type PriceEntry = ReturnType<typeof usePriceEntry>;

/** A trigger price. The side of the current price that it is on decides the condition. */
export function usePriceEntry({
  assetCode,
  currency,
  allowsRise,
  initialPrice,
}: PriceEntryOptions) {
  const currentPrice = useCurrentPrice({ assetCode, currency });
  const decimals = currentPrice
    ? getPriceDecimals(currentPrice)
    : FIAT_DECIMALS;
  const getOffsetText = (percent: number) =>
    currentPrice ? offsetPrice(currentPrice, percent) : "";
  const [text, setText] = useState(
    () =>
      initialPrice ??
      getOffsetText(
        allowsRise ? DEFAULT_OFFSET_PERCENT : -DEFAULT_OFFSET_PERCENT,
      ),
  );

  // The first digit replaces a price that was filled in, instead of multiplying it by ten.
  const [isTyped, setIsTyped] = useState(false);

  function fillText(filledText: string) {
    setText(filledText);
    setIsTyped(false);
  }

  function pressKey(key: string) {
    setText(
      applyAmountKey(isTyped || key === "backspace" ? text : "", key, decimals),
    );
    setIsTyped(true);
  }

  const price = parseKeypadText(text);
  const direction = price.cmp(currentPrice ?? price);
  const isRise = allowsRise && direction > 0;
  const trigger: TriggerRequest = {
    assetCode,
    currency,
    condition: isRise ? "at_or_above" : "at_or_below",
    triggerPrice: price.toFixed(),
  };
  const isMet = currentPrice !== null && direction >= 0 && !isRise;

  return {
    text,
    fillText,
    pressKey,
    decimals,
    shortcuts: (allowsRise ? TWO_WAY_PERCENTS : FALL_PERCENTS).map(
      (percent) => ({
        label: formatPercent(String(percent), { isSigned: true }),
        text: getOffsetText(percent),
      }),
    ),
    currentPrice,
    trigger,
    isMet,
    isValid: currentPrice !== null && price.gt(0) && !isMet,
  };
}
