import { useState } from "react";

import type { LiveQuote, TimedQuote } from "./useLiveQuote";

export type QuoteReview = {
  liveQuote: LiveQuote;
  /** The quote that the user chose to review. Only `openReview` replaces it. */
  reviewedQuote: TimedQuote | undefined;
  isOpen: boolean;
  openReview: () => void;
  closeReview: () => void;
};

/** The state of a `ConfirmQuoteSheet`. */
export function useQuoteReview(liveQuote: LiveQuote): QuoteReview {
  const [reviewedQuote, setReviewedQuote] = useState<TimedQuote>();
  const [isOpen, setIsOpen] = useState(false);

  function openReview() {
    setReviewedQuote(liveQuote.quote);
    setIsOpen(true);
  }

  return {
    liveQuote,
    reviewedQuote,
    isOpen,
    openReview,
    closeReview: () => setIsOpen(false),
  };
}
