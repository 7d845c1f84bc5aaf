import type { RemittanceResponse } from "@canji/api-client";

import type { CurrencyCode } from "@/utils/currencies";

/** Returns what the user gets or, for a failed transfer, lost. Before settlement only the gross is known. */
export function getDisplayAmount(transfer: RemittanceResponse) {
  const { status, grossAmount, usdAmount, remainingAmount } = transfer;
  const isSettled = status !== "failed" && usdAmount !== null;
  return {
    amount: isSettled ? remainingAmount : (usdAmount ?? grossAmount),
    code: transfer.currency as CurrencyCode, // An unlisted code is formatted as "50 CAD".
  };
}
