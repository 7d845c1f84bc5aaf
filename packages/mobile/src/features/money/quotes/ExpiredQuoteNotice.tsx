import type { QuoteResponse } from "@canji/api-client";

import { Banner, OfflineBanner } from "@/components/Banner";
import { Button } from "@/components/Button";
import { AmountRow, DetailRow } from "@/components/DetailList";
import { Skeleton } from "@/components/Skeleton";
import { VStack } from "@/components/Stack";
import { Decimal } from "@/utils/decimal";

import { QuoteErrorBanner } from "./QuoteErrorBanner";
import { QuoteSummary } from "./QuoteSummary";
import type { LiveQuote } from "./useLiveQuote";

type ExpiredQuoteNoticeProps = {
  expiredQuote: QuoteResponse;
  liveQuote: LiveQuote;
  onAccept: () => void;
  onCancel: () => void;
};

export function ExpiredQuoteNotice({
  expiredQuote,
  liveQuote,
  onAccept,
  onCancel,
}: ExpiredQuoteNoticeProps) {
  const { quote, isLoading } = liveQuote;
  const explanation = `Prices are held for ${expiredQuote.expiresInSeconds} seconds. Nothing left your wallet.`;

  return (
    <>
      <Banner
        tone="warning"
        icon="clock"
        message={
          quote || isLoading
            ? `${explanation} Here is a new quote.`
            : explanation
        }
      />
      <OfflineBanner />
      <QuoteErrorBanner liveQuote={liveQuote} />
      {isLoading && <Skeleton height={202} />}
      {quote && (
        <QuoteSummary quote={quote}>
          <QuoteChangeRow previous={expiredQuote} current={quote} />
        </QuoteSummary>
      )}
      <VStack gap="sm">
        <Button label="Accept new quote" disabled={!quote} onPress={onAccept} />
        <Button label="Cancel" variant="secondary" onPress={onCancel} />
      </VStack>
    </>
  );
}

function QuoteChangeRow({
  previous,
  current,
}: {
  previous: QuoteResponse;
  current: QuoteResponse;
}) {
  const costChange = Decimal(current.fromAmount).minus(previous.fromAmount);
  const proceedsChange = Decimal(current.toAmount).minus(previous.toAmount);

  if (!costChange.eq(0)) {
    return (
      <AmountRow
        label="Change in cost"
        amount={costChange.toFixed()}
        code={current.fromAsset}
        color={costChange.gt(0) ? "danger" : "success"}
        isSigned
        isAlwaysVisible
      />
    );
  }
  if (!proceedsChange.eq(0)) {
    return (
      <AmountRow
        label="Change from last quote"
        amount={proceedsChange.toFixed()}
        code={current.toAsset}
        color={proceedsChange.lt(0) ? "danger" : "success"}
        isSigned
        isAlwaysVisible
      />
    );
  }
  return <DetailRow label="Change from last quote" value="None" />;
}
