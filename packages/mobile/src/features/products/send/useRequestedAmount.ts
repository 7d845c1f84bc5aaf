import { useEffect, useEffectEvent } from "react";

import type { AmountEntry } from "@/features/money/amounts/useAmountEntry";
import { Decimal } from "@/utils/decimal";

/** Enters the amount of a payment URI, and clears it with that URI unless the user has typed another. */
export function useRequestedAmount(
  entry: AmountEntry,
  requestedAmount: string | undefined,
) {
  const enterAmount = useEffectEvent(entry.setAmount);
  const clearAmount = useEffectEvent((amount: string) => {
    // After a change of coin, entry reads as empty but still holds the other coin's amount.
    if (!entry.hasAmount || Decimal(entry.amount).eq(amount)) {
      entry.setAmount("0");
    }
  });

  useEffect(() => {
    if (requestedAmount !== undefined) {
      enterAmount(requestedAmount);
      return () => clearAmount(requestedAmount);
    }
  }, [requestedAmount]);
}
