import Big from "big.js";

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

/** Keypad text can be empty or end in a point. */
export function parseKeypadText(text: string): Big {
  return Decimal(text || 0);
}

/** Accepts keypad text too. */
export function isPositive(amount: string): boolean {
  return parseKeypadText(amount).gt(0);
}
