import type { BalanceResponse } from "@canji/api-client";

import { Decimal, isPositive } from "./decimal";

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
