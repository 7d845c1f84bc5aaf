// Formats from strings and never with Intl, because Hermes converts decimal strings to doubles.
import type { AssetCode } from "@canji/api-client";
import type Big from "big.js";

import {
  FIAT_CURRENCIES,
  FIAT_DECIMALS,
  isFiat,
  type CurrencyCode,
} from "./currencies";
import { Decimal, divideByRate, truncateDecimal } from "./decimal";

export const LIST_DECIMALS = 8;

export type AmountFormat = {
  /** `compact` drops a fiat ".00". */
  precision?: "compact";
  /** Prefixes "+" to a positive amount. A negative amount always has "−". */
  isSigned?: boolean;
};

export function groupDigits(digits: string): string {
  return digits.replace(/^\d+/, (integer) =>
    integer.replace(/\B(?=(\d{3})+$)/g, ","),
  );
}

/** Truncates, never rounds up, and shows only zero as zero: "₦1,500.00", "0.01 BTC", "<$0.01". */
export function formatAmount(
  amount: string,
  code: CurrencyCode,
  { precision, isSigned = false }: AmountFormat = {},
): string {
  const decimals = isFiat(code) ? FIAT_DECIMALS : LIST_DECIMALS;
  const isTiny = isBelowPrecision(amount, decimals);
  const magnitude = Decimal(isTiny ? `1e-${decimals}` : amount).abs();
  const prefix = getSign(amount, isSigned) + (isTiny ? "<" : "");
  if (isFiat(code)) {
    const digits = groupDigits(magnitude.toFixed(FIAT_DECIMALS));
    const text = `${prefix}${FIAT_CURRENCIES[code].symbol}${digits}`;
    return precision === "compact" ? text.replace(/\.00$/, "") : text;
  }
  const digits = truncateDecimal(magnitude, decimals);
  return `${prefix}${groupDigits(digits)} ${code}`;
}

/** True if `amount` is not zero, but truncates to zero at `decimals`. */
function isBelowPrecision(amount: string, decimals: number): boolean {
  return !Decimal(amount).eq(0) && Decimal(amount).round(decimals).eq(0);
}

/** Every decimal of a coin amount that `formatAmount` truncates. Returns undefined for any other. */
export function formatExactAmount(
  amount: string,
  code: AssetCode,
): string | undefined {
  return Decimal(amount).round(LIST_DECIMALS).eq(amount)
    ? undefined
    : `${groupDigits(Decimal(amount).toFixed())} ${code}`;
}

/** A limit or price in a sentence: "₦50,000", "$10". */
export function formatCompactAmount(
  amount: string,
  code: CurrencyCode,
): string {
  return formatAmount(amount, code, { precision: "compact" });
}

/** Drops the decimals of a price, or of a chart's label, that has five digits without them. */
export function truncatePrice(price: string): string {
  return Decimal(price).abs().gte(10_000) ? truncateDecimal(price, 0) : price;
}

export function formatNaira(amount: string): string {
  return formatCompactAmount(amount, "NGN");
}

/** The text of an amount input that is filled for the user: "8599.50", "20600", "0.01". */
export function formatInputText(
  amount: Big.BigSource,
  code: CurrencyCode,
): string {
  return isFiat(code)
    ? Decimal(amount).toFixed(FIAT_DECIMALS).replace(/\.00$/, "")
    : Decimal(amount).toFixed();
}

export function formatPercent(
  percent: string,
  { isSigned = false } = {},
): string {
  return `${getSign(percent, isSigned)}${Decimal(percent).abs().toFixed()}%`;
}

/** Prices the more valuable asset in the other, whichever way the trade goes. */
export function formatRate(
  rate: string,
  fromAsset: AssetCode,
  toAsset: AssetCode,
): string {
  if (Decimal(rate).gte(1)) {
    return `1 ${fromAsset} = ${formatAmount(rate, toAsset)}`;
  }
  const inverse = divideByRate(1, rate).toFixed();
  return `1 ${toAsset} = ${formatAmount(inverse, fromAsset)}`;
}

function getSign(value: string, isSigned: boolean): string {
  if (Decimal(value).lt(0)) {
    return "−";
  }
  return isSigned && Decimal(value).gt(0) ? "+" : "";
}
