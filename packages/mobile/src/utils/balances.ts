import type { BalanceResponse, PortfolioResponse } from "@canji/api-client";

import { Decimal, isPositive, truncateDecimal } from "./decimal";
import { LIST_DECIMALS } from "./formatAmount";

export function getTotalAmount({ available, locked }: BalanceResponse): string {
  return Decimal(available).plus(locked).toFixed();
}

/** Sorts the most valuable balance first. */
export function compareBaseValues(
  left: BalanceResponse,
  right: BalanceResponse,
): number {
  return Decimal(right.baseValue ?? 0).cmp(left.baseValue ?? 0);
}

/** Returns the most valuable balance that has something to spend and is not paused. */
export function findLargestHolding(
  balances: BalanceResponse[],
): BalanceResponse | undefined {
  return balances
    .filter(({ enabled, available }) => enabled && isPositive(available))
    .sort(compareBaseValues)[0];
}

/** False for a remainder too small for a list to show, which is also too small to trade. */
export function isHeld(balance: BalanceResponse): boolean {
  return isPositive(truncateDecimal(getTotalAmount(balance), LIST_DECIMALS));
}

/** The server rounds `baseValue` down, so this recomputes a value that it rounded to zero. */
export function getDisplayedValue(balance: BalanceResponse): string | null {
  const { baseValue, price } = balance;
  return baseValue && price && !isPositive(baseValue)
    ? Decimal(getTotalAmount(balance)).times(price).toFixed()
    : baseValue;
}

/** Returns `totalValue`, recomputed if the server rounded it to zero. */
export function getDisplayedTotal({
  totalValue,
  balances,
}: PortfolioResponse): string {
  return isPositive(totalValue)
    ? totalValue
    : balances
        .filter(isHeld)
        .reduce(
          (sum, balance) => sum.plus(getDisplayedValue(balance) ?? 0),
          Decimal(0),
        )
        .toFixed();
}
