import type {
  InvestmentPlanResponse,
  PortfolioResponse,
} from "@canji/api-client";

import { AmountKeypad } from "@/components/AmountKeypad";
import { ErrorBanner, OfflineBanner } from "@/components/Banner";
import { Button } from "@/components/Button";
import { AmountRow, DetailList, DetailRow } from "@/components/DetailList";
import { Screen } from "@/components/Screen";
import { Text } from "@/components/Text";
import { TotalRow } from "@/components/TotalRow";
import { ConfirmPaymentSheet } from "@/features/payments/ConfirmPaymentSheet";
import { InsufficientFundsBanner } from "@/features/payments/InsufficientFundsBanner";
import { useIsOnline } from "@/hooks/useIsOnline";
import { FIAT_DECIMALS } from "@/utils/currencies";
import { formatPercent } from "@/utils/formatAmount";
import { formatDate } from "@/utils/formatDate";
import { formatCount, joinParts } from "@/utils/formatText";

import {
  buildInvestmentPayment,
  calculatePayout,
  type InvestmentOrder,
} from "./investmentOrder";
import { PrincipalField } from "./PrincipalField";
import { useInvestmentForm } from "./useInvestmentForm";

type InvestmentFormProps = {
  plan: InvestmentPlanResponse;
  portfolio: PortfolioResponse;
};

export function InvestmentForm({ plan, portfolio }: InvestmentFormProps) {
  const isOnline = useIsOnline();
  const form = useInvestmentForm(plan, portfolio);
  const reviewedOrder = form.review.order;

  return (
    <Screen
      title={joinParts(plan.name, formatCount(plan.termDays, "day"))}
      gap="md"
      footer={
        <>
          <AmountKeypad
            text={form.text}
            decimals={FIAT_DECIMALS}
            onChangeText={form.setText}
          />
          <Button
            label="Review investment"
            disabled={!isOnline || !form.isValid}
            onPress={form.openReview}
          />
        </>
      }
    >
      <PrincipalField form={form} portfolio={portfolio} />
      <OfflineBanner />
      <ErrorBanner error={form.planChangeError} />
      {form.hasEnoughFunds ? (
        <PayoutPreview order={form.order} />
      ) : (
        <InsufficientFundsBanner assetCode={form.order.currency} />
      )}
      <ConfirmPaymentSheet
        title="Confirm investment"
        isOpen={form.review.isOpen}
        payment={buildInvestmentPayment(reviewedOrder)}
        onClose={form.closeReview}
        onRefused={form.handleRefusal}
      >
        <OrderSummary order={reviewedOrder} />
      </ConfirmPaymentSheet>
    </Screen>
  );
}

function PayoutPreview({ order }: { order: InvestmentOrder }) {
  return (
    <>
      <DetailList>
        <PayoutRows order={order} />
      </DetailList>
      <Text variant="caption" color="textMuted" align="center">
        You can withdraw early, without the interest.
      </Text>
    </>
  );
}

function OrderSummary({ order }: { order: InvestmentOrder }) {
  const { plan, principal, currency } = order;
  return (
    <DetailList>
      <DetailRow
        label="Plan"
        value={joinParts(plan.name, formatCount(plan.termDays, "day"))}
      />
      <AmountRow
        label="You invest"
        amount={principal}
        code={currency}
        isAlwaysVisible
      />
      <PayoutRows order={order} />
    </DetailList>
  );
}

function PayoutRows({ order }: { order: InvestmentOrder }) {
  const { plan, currency } = order;
  const { interest, total } = calculatePayout(order);
  return (
    <>
      <AmountRow
        label={`Interest (${formatPercent(plan.annualRatePct)} a year)`}
        amount={interest}
        code={currency}
        color="success"
        isSigned
        isAlwaysVisible
      />
      <TotalRow
        label={`You get on ${formatDate(plan.maturesAt)}`}
        amount={total}
        code={currency}
        isAlwaysVisible
      />
    </>
  );
}
