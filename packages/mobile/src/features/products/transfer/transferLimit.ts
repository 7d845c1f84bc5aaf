import type { BalanceResponse, DailyLimitResponse } from "@canji/api-client";

import type { AmountEntry } from "@/features/money/amounts/useAmountEntry";
import { Decimal } from "@/utils/decimal";

/** The whole balance or, for Naira, as much of it as `limit` allows. */
export function getMaximumAmount(
  { assetCode, available }: BalanceResponse,
  limit: DailyLimitResponse | undefined,
): string {
  return assetCode === "NGN" &&
    limit &&
    Decimal(limit.remainingNgn).lt(available)
    ? limit.remainingNgn
    : available;
}

/** False if the app has no Naira value for `entry`. The server then refuses it on the review sheet. */
export function exceedsDailyLimit(
  entry: AmountEntry,
  limit: DailyLimitResponse | undefined,
): boolean {
  const valueNgn = getNairaValue(entry);
  return (
    limit !== undefined &&
    valueNgn !== undefined &&
    Decimal(valueNgn).gt(limit.remainingNgn)
  );
}

function getNairaValue(entry: AmountEntry): string | undefined {
  if (entry.balance.assetCode === "NGN") {
    return entry.amount;
  }
  return entry.baseCurrency === "NGN" ? entry.baseValue : undefined;
}
