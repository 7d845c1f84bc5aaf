import type { BalanceResponse } from "@canji/api-client";

import { Decimal } from "./decimal";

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
