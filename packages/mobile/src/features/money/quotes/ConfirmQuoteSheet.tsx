import { hasErrorCode, type QuoteResponse } from "@canji/api-client";
import type { ReactNode } from "react";

import {
  ConfirmPaymentSheet,
  type ConfirmPaymentSheetProps,
} from "@/features/money/payments/ConfirmPaymentSheet";
import type { Payment } from "@/store/paymentSlice";

import { ExpiredQuoteNotice } from "./ExpiredQuoteNotice";
import { QuoteCountdown } from "./QuoteCountdown";
import { QuoteSummary } from "./QuoteSummary";
import type { QuoteReview } from "./useQuoteReview";

type ConfirmQuoteSheetProps = Pick<
  ConfirmPaymentSheetProps,
  "title" | "requirements" | "renderPasskeyButton"
> & {
  review: QuoteReview;
  buildPayment: (quote: QuoteResponse) => Payment;
  renderDetails?: (quote: QuoteResponse) => ReactNode;
};

/** Confirms a payment at a quote. Its numbers never change until the user accepts a new quote. */
export function ConfirmQuoteSheet({
  review,
  buildPayment,
  renderDetails,
  ...sheetProps
}: ConfirmQuoteSheetProps) {
  const { liveQuote, reviewedQuote, isOpen, openReview, closeReview } = review;
  if (!reviewedQuote) {
    return null;
  }

  const isExpired = liveQuote.quote?.id !== reviewedQuote.id;
  const expiryNotice = (
    <ExpiredQuoteNotice
      expiredQuote={reviewedQuote}
      liveQuote={liveQuote}
      onAccept={openReview}
      onCancel={closeReview}
    />
  );

  return (
    <ConfirmPaymentSheet
      {...sheetProps}
      isOpen={isOpen}
      titleAccessory={
        liveQuote.quote && (
          <QuoteCountdown key={liveQuote.quote.id} quote={liveQuote.quote} />
        )
      }
      payment={buildPayment(reviewedQuote)}
      interruption={
        isExpired
          ? { title: "Quote expired", content: expiryNotice }
          : undefined
      }
      onError={(error) => {
        if (hasErrorCode(error, "quote_expired", "liquidity_unavailable")) {
          liveQuote.renewQuote();
        }
        // The form behind the sheet offers the amount that is left.
        if (hasErrorCode(error, "liquidity_unavailable")) {
          closeReview();
        }
      }}
      onClose={closeReview}
    >
      <QuoteSummary quote={reviewedQuote}>
        {renderDetails?.(reviewedQuote)}
      </QuoteSummary>
    </ConfirmPaymentSheet>
  );
}
