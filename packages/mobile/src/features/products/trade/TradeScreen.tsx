import type { PortfolioResponse, QuoteResponse } from "@canji/api-client";

import { AmountKeypad } from "@/components/AmountKeypad";
import { Button } from "@/components/Button";
import { PortfolioGate } from "@/components/PortfolioGate";
import { Screen } from "@/components/Screen";
import { SegmentedControl } from "@/components/SegmentedControl";
import { InsufficientFundsBanner } from "@/features/money/payments/InsufficientFundsBanner";
import { PaymentsPausedBanner } from "@/features/money/payments/PaymentsPausedBanner";
import { useCanPay } from "@/features/money/payments/useCanPay";
import { ConfirmQuoteSheet } from "@/features/money/quotes/ConfirmQuoteSheet";
import { LiveQuoteTerms } from "@/features/money/quotes/LiveQuoteTerms";
import { QuoteErrorBanner } from "@/features/money/quotes/QuoteErrorBanner";
import { useQuoteReview } from "@/features/money/quotes/useQuoteReview";
import { useIsCompactHeight } from "@/hooks/useIsCompactHeight";
import type { RootParamList, ScreenProps } from "@/routes";
import type { Payment } from "@/store/paymentSlice";
import { formatAmount } from "@/utils/formatAmount";

import { BalanceShortcuts } from "./BalanceShortcuts";
import { QuotePasskeyButton } from "./QuotePasskeyButton";
import { TradeAmounts } from "./TradeAmounts";
import { changeType } from "./tradeForm";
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
  const canPay = useCanPay();
  const isCompact = useIsCompactHeight();
  const trade = useTrade(params, portfolio);
  const { form, setForm, liveQuote, hasEnoughFunds } = trade;
  const review = useQuoteReview(liveQuote);

  /** Returns the reason why the trade cannot be reviewed. */
  function renderRefusal() {
    if (!canPay) {
      return <PaymentsPausedBanner />;
    }
    if (!hasEnoughFunds) {
      return <InsufficientFundsBanner assetCode={form.assets.from} />;
    }
    return liveQuote.error && <QuoteErrorBanner liveQuote={liveQuote} />;
  }

  const refusal = renderRefusal();
  const showsShortcuts = !isCompact || !refusal;

  return (
    <Screen
      kind="close"
      gap={isCompact ? "sm" : "md"}
      title={
        <SegmentedControl
          segments={TYPE_SEGMENTS}
          value={form.type}
          onChange={(type) => setForm(changeType(form, type))}
        />
      }
      footer={
        <>
          {showsShortcuts && <BalanceShortcuts trade={trade} />}
          <AmountKeypad
            text={form.text}
            decimals={trade.typedDecimals}
            onChangeText={(text) => setForm({ ...form, text })}
          />
          <Button
            label={`Review ${TRADE_NOUNS[form.type]}`}
            disabled={!liveQuote.quote || Boolean(refusal)}
            onPress={review.openReview}
          />
        </>
      }
    >
      <TradeAmounts trade={trade} balances={portfolio.balances} />
      {refusal ?? <LiveQuoteTerms liveQuote={liveQuote} />}
      <ConfirmQuoteSheet
        title={`Confirm ${TRADE_NOUNS[form.type]}`}
        review={review}
        buildPayment={buildTradePayment}
        renderPasskeyButton={(props) =>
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
