import type {
  AssetCode,
  BaseCurrency,
  OrderResponse,
  PortfolioResponse,
  PriceCondition,
  TriggerRequest,
} from "@canji/api-client";
import Big from "big.js";

import { FIAT_CURRENCIES, FIAT_DECIMALS } from "@/utils/currencies";
import { Decimal, divideByRate, truncateDecimal } from "@/utils/decimal";
import { formatPercent, groupDigits } from "@/utils/formatAmount";

// Under this price, such as Tether's in dollars, one cent is too coarse a step.
const SMALL_PRICE_LIMIT = 10;
const SMALL_PRICE_DECIMALS = 4;
const WHOLE_PRICE_MINIMUM = 10_000;

/** New triggers are in the base currency, unless that is the asset itself. */
export function getTriggerCurrency(
  baseCurrency: BaseCurrency,
  assetCode: AssetCode,
): BaseCurrency {
  return baseCurrency === assetCode ? "NGN" : baseCurrency;
}

/** Returns null without a price, or if `currency` is neither the base currency nor an asset. */
export function findCurrentPrice(
  { balances, baseCurrency }: PortfolioResponse,
  { assetCode, currency }: Pick<TriggerRequest, "assetCode" | "currency">,
): string | null {
  const findPrice = (code: string) =>
    balances.find((balance) => balance.assetCode === code)?.price;
  const assetPrice = findPrice(assetCode);
  const currencyPrice = currency === baseCurrency ? "1" : findPrice(currency);
  return assetPrice && currencyPrice
    ? divideByRate(assetPrice, currencyPrice).toFixed()
    : null;
}

export function getPriceDecimals(price: string): number {
  return Decimal(price).lt(SMALL_PRICE_LIMIT)
    ? SMALL_PRICE_DECIMALS
    : FIAT_DECIMALS;
}

/** Returns `price` moved by a signed `percent`, without digits that nobody would type. */
export function offsetPrice(price: string, percent: number): string {
  return truncateDecimal(
    Decimal(price)
      .times(100 + percent)
      .div(100),
    Decimal(price).gte(WHOLE_PRICE_MINIMUM) ? 0 : getPriceDecimals(price),
  );
}

/** "₦141,949,000", "$38.20" or "$0.995" */
export function formatPrice(price: string, currency: BaseCurrency): string {
  const digits = truncateDecimal(price, getPriceDecimals(price));
  const symbol = FIAT_CURRENCIES[currency]?.symbol ?? `${currency} `;
  return symbol + groupDigits(digits.replace(/\.\d$/, "$&0"));
}

/** Unlike a trigger, a large market price needs no decimals. */
export function formatMarketPrice(
  price: string,
  currency: BaseCurrency,
): string {
  return formatPrice(offsetPrice(price, 0), currency);
}

export function isFalling(condition: PriceCondition): boolean {
  return condition === "at_or_below";
}

/** "5%" or "0.4%" */
export function formatDistance(
  triggerPrice: string,
  currentPrice: string,
): string {
  const percent = Decimal(triggerPrice)
    .div(currentPrice)
    .minus(1)
    .times(100)
    .abs();
  return formatPercent(
    percent.round(percent.lt(1) ? 2 : 1, Big.roundHalfUp).toFixed(),
  );
}

export function describeDistance(
  { condition, triggerPrice }: TriggerRequest,
  currentPrice: string,
): string {
  const isMet = isFalling(condition)
    ? Decimal(currentPrice).lte(triggerPrice)
    : Decimal(currentPrice).gte(triggerPrice);
  return isMet
    ? "Price reached"
    : `${formatDistance(triggerPrice, currentPrice)} away`;
}

/** Returns 0.5 at the price that the order was placed at, 1 at its trigger, and less than 0.5 further away. */
export function getTriggerProgress(
  { initialPrice, triggerPrice }: OrderResponse,
  currentPrice: string,
): number {
  const movedFraction = Decimal(currentPrice)
    .minus(initialPrice)
    .div(Decimal(triggerPrice).minus(initialPrice));
  return (1 + movedFraction.toNumber()) / 2;
}
