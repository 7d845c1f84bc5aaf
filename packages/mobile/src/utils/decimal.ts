import Big from "big.js";

const QUOTIENT_DIGITS = 15;

/** Exact arithmetic on amount strings. Division and `toFixed` truncate. */
export const Decimal = Big();
Decimal.DP = 36;
Decimal.RM = Big.roundDown;

/** Returns `value` in plain digits, truncated to `decimals` and without trailing zeros. */
export function truncateDecimal(
  value: Big.BigSource,
  decimals: number,
): string {
  return Decimal(value).round(decimals).toFixed();
}

/** A rate has 18 significant digits, so the later digits of a quotient are rounding error. */
export function divideByRate(value: Big.BigSource, rate: string): Big {
  return Decimal(value).div(rate).prec(QUOTIENT_DIGITS, Big.roundHalfUp);
}

/** Keypad text can be empty or end in a point. */
export function parseKeypadText(text: string): Big {
  return Decimal(text || 0);
}

/** Accepts keypad text too. */
export function isPositive(amount: string): boolean {
  return parseKeypadText(amount).gt(0);
}
