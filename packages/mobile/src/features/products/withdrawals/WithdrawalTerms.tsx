import type { DailyLimitResponse } from "@canji/api-client";

import { Skeleton } from "@/components/Skeleton";
import { LiveQuoteTerms } from "@/features/money/quotes/LiveQuoteTerms";
import { useIsCompactHeight } from "@/hooks/useIsCompactHeight";

import { DailyLimitCard } from "./DailyLimitCard";
import type { WithdrawalAmount } from "./useWithdrawalAmount";

type WithdrawalTermsProps = {
  amount: WithdrawalAmount;
  limit: DailyLimitResponse | undefined;
};

/** A cash-out's quote, or else the daily limit. Both would not fit above the keypad. */
export function WithdrawalTerms({ amount, limit }: WithdrawalTermsProps) {
  const isCompact = useIsCompactHeight();
  if (!limit) {
    return <Skeleton height={isCompact ? 29 : 66} />;
  }

  return amount.isCashOut && amount.meetsMinimum ? (
    <LiveQuoteTerms liveQuote={amount.liveQuote} />
  ) : (
    <DailyLimitCard limit={limit} amountNgn={amount.amountNgn} />
  );
}
