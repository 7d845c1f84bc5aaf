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

/** The daily limit and a cash-out's quote. At a compact height, the quote replaces the limit. */
export function WithdrawalTerms({ amount, limit }: WithdrawalTermsProps) {
  const isCompact = useIsCompactHeight();
  if (!limit) {
    return <Skeleton height={isCompact ? 29 : 66} />;
  }

  const quoteTerms = amount.isCashOut && amount.meetsMinimum && (
    <LiveQuoteTerms liveQuote={amount.liveQuote} />
  );
  return isCompact && quoteTerms ? (
    quoteTerms
  ) : (
    <>
      <DailyLimitCard limit={limit} amountNgn={amount.amountNgn} />
      {quoteTerms}
    </>
  );
}
