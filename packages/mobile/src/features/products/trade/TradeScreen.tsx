import type { PortfolioResponse, QuoteResponse } from "@canji/api-client";

import { AmountKeypad } from "@/components/AmountKeypad";
import { Banner } from "@/components/Banner";
import { Button } from "@/components/Button";
import { PortfolioGate } from "@/components/PortfolioGate";
import { Screen } from "@/components/Screen";
import { SegmentedControl } from "@/components/SegmentedControl";
import { useCanUsePasskey } from "@/features/account/passkeys/useCanUsePasskey";
import { AmountErrorBanner } from "@/features/money/amounts/AmountErrorBanner";
import { PaymentBlockerBanner } from "@/features/money/payments/PaymentBlockerBanner";
import { usePaymentBlocker } from "@/features/money/payments/usePaymentBlocker";
import { ConfirmQuoteSheet } from "@/features/money/quotes/ConfirmQuoteSheet";
import { LiveQuoteTerms } from "@/features/money/quotes/LiveQuoteTerms";
import { QuoteErrorBanner } from "@/features/money/quotes/QuoteErrorBanner";
import { useQuoteReview } from "@/features/money/quotes/useQuoteReview";
import { useIsCompactHeight } from "@/hooks/useIsCompactHeight";
import type { RootParamList, ScreenProps } from "@/routes";
import type { Payment } from "@/store/paymentSlice";
import { formatAmount } from "@/utils/formatAmount";

import { BalanceShortcuts, MaxButton } from "./BalanceShortcuts";
import { QuotePasskeyButton } from "./QuotePasskeyButton";
import { TimedTradeButton } from "./TimedTradeButton";
import { TimedTradeTerms } from "./TimedTradeTerms";
import { TradeAmounts } from "./TradeAmounts";
import { changeType } from "./tradeForm";
import { TradeWhenRow } from "./TradeWhenRow";
import { useTrade } from "./useTrade";

const TYPE_SEGMENTS = [
  { value: "buy", label: "Buy" },
  { value: "sell", label: "Sell" },
  { value: "swap", label: "Swap" },
] as const;

const TRADE_NOUNS = { buy: "purchase", sell: "sale", swap: "swap" };

export function TradeScreen({ route }: ScreenProps<"Trade">) {
  return (
    <PortfolioGate kind="close">
      {(portfolio) => (
        <TradeEntry params={route.params} portfolio={portfolio} />
      )}
    </PortfolioGate>
  );
}

function TradeEntry({
  params,
  portfolio,
}: {
  params: RootParamList["Trade"];
  portfolio: PortfolioResponse;
}) {
  const isCompact = useIsCompactHeight();
  const trade = useTrade(params, portfolio);
  const { form, changeForm, entry, amountError, liveQuote, timing } = trade;
  const requirements = { assetCodes: [form.assets.from, form.assets.to] };
  const blocker = usePaymentBlocker(requirements);
  const review = useQuoteReview(liveQuote);
  const canUsePasskey = useCanUsePasskey();

  function renderErrorBanner() {
    if (blocker) {
      return <PaymentBlockerBanner blocker={blocker} />;
    }
    if (amountError) {
      return <AmountErrorBanner error={amountError} />;
    }
    if (trade.isUntradableRemainder) {
      return (
        <Banner
          tone="warning"
          message="What’s left of this balance is worth too little to trade."
        />
      );
    }
    return liveQuote.error && !timing ? (
      <QuoteErrorBanner
        liveQuote={liveQuote}
        onUseAvailable={({ fromAmount }) =>
          trade.enterAmount("from", fromAmount)
        }
      />
    ) : undefined;
  }

  const errorBanner = renderErrorBanner();
  const terms = timing ? (
    <TimedTradeTerms trade={trade} />
  ) : (
    <LiveQuoteTerms liveQuote={liveQuote} />
  );
  // At a compact height, the terms take the space of the shortcuts, and Max moves to the header.
  const showsTerms = !isCompact || entry.hasAmount || Boolean(errorBanner);
  const showsShortcuts = !isCompact || !showsTerms;

  return (
    <Screen
      kind="close"
      gap={isCompact ? "sm" : "md"}
      title={
        <SegmentedControl
          segments={TYPE_SEGMENTS}
          value={form.type}
          onChange={(type) =>
            changeForm(changeType(form, type, portfolio.balances))
          }
        />
      }
      headerAction={!showsShortcuts && <MaxButton trade={trade} />}
      terms={showsTerms && (errorBanner ?? terms)}
      footer={
        <>
          {showsShortcuts && <BalanceShortcuts trade={trade} />}
          <AmountKeypad
            text={entry.text}
            decimals={entry.decimals}
            onChangeText={entry.changeText}
          />
          {timing ? (
            <TimedTradeButton
              trade={trade}
              timing={timing}
              disabled={Boolean(errorBanner)}
            />
          ) : (
            <Button
              label={`Review ${TRADE_NOUNS[form.type]}`}
              disabled={!liveQuote.quote || Boolean(errorBanner)}
              onPress={review.openReview}
            />
          )}
        </>
      }
    >
      <TradeAmounts trade={trade} balances={portfolio.balances} />
      <TradeWhenRow trade={trade} />
      <ConfirmQuoteSheet
        title={`Confirm ${TRADE_NOUNS[form.type]}`}
        review={review}
        requirements={requirements}
        buildPayment={buildTradePayment}
        renderPasskeyButton={(props) =>
          canUsePasskey &&
          review.reviewedQuote && (
            <QuotePasskeyButton quoteId={review.reviewedQuote.id} {...props} />
          )
        }
      />
    </Screen>
  );
}

function buildTradePayment(quote: QuoteResponse): Payment {
  return {
    path: `/v1/quotes/${quote.id}/confirm`,
    body: {},
    resourceType: "transaction",
    description: `${formatAmount(quote.fromAmount, quote.fromAsset)} for ${formatAmount(quote.toAmount, quote.toAsset)}`,
  };
}
