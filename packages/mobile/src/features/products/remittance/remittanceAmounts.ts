import type { RemittanceResponse } from "@canji/api-client";

import type { CurrencyCode } from "@/utils/currencies";
import { Decimal } from "@/utils/decimal";

/** The dollars after PayPal's fee, or what was sent if that is not known. */
export function getDisplayAmount(transfer: RemittanceResponse) {
  return {
    amount: transfer.usdAmount ?? transfer.grossAmount,
    code: transfer.currency as CurrencyCode, // An unlisted code is formatted as "50 CAD".
  };
}

/** Returns how much of `transfer` can still be converted to Naira, or null if none can. */
export function getConvertibleAmount(
  { status, usdAmount, chargedBackAmount, ngnAmount }: RemittanceResponse,
  availableUsd: string,
): string | null {
  if (status !== "credited" || usdAmount === null || ngnAmount !== null) {
    return null;
  }
  const remaining = Decimal(usdAmount).minus(chargedBackAmount);
  const amount = remaining.lt(availableUsd) ? remaining : Decimal(availableUsd);
  return amount.gt(0) ? amount.toFixed() : null;
}
