import type { InstructionOverview, ScheduledPayment } from "@canji/api-client";

import { useDailyLimit } from "@/features/money/amounts/useDailyLimit";
import {
  validateAmount,
  type AmountError,
} from "@/features/money/amounts/validateAmount";
import { FIAT_DECIMALS } from "@/utils/currencies";
import { Decimal, truncateDecimal } from "@/utils/decimal";
import { formatNaira } from "@/utils/formatAmount";

import { getCost } from "./scheduledPayment";
import { useCurrentPrice } from "./useCurrentPrice";

/** Returns why `payment` could never run. Today's balance and remaining limit do not matter. */
export function useRepeatError(
  payment: ScheduledPayment,
  rules: InstructionOverview["rules"],
): AmountError | undefined {
  const { amount, code: assetCode } = getCost(payment);
  const limit = useDailyLimit("NGN").data;
  const dollarPrice = useCurrentPrice({ assetCode: "USD", currency: "NGN" });
  const assetPrice = useCurrentPrice({ assetCode, currency: "NGN" });

  if (payment.kind === "buy") {
    const maximum =
      dollarPrice &&
      truncateDecimal(
        Decimal(rules.maximumTradeUsd).times(dollarPrice),
        FIAT_DECIMALS,
      );
    return validateAmount(
      { amount, assetCode },
      { minimum: rules.minimumTradeNgn, maximum },
    );
  }
  if (payment.kind === "bill" || !limit) {
    return undefined;
  }
  if (
    Decimal(amount)
      .times(assetPrice ?? 0)
      .gt(limit.limitNgn)
  ) {
    return {
      code: "daily_limit_exceeded",
      message: `That’s over your daily limit of ${formatNaira(limit.limitNgn)}.`,
      hasHigherTier: limit.hasHigherTier,
    };
  }
  const minimum =
    payment.kind === "withdrawal" ? limit.minimumWithdrawalNgn : null;
  return validateAmount({ amount, assetCode }, { minimum });
}
