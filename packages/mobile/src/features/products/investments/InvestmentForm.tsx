import type {
  InvestmentPlanResponse,
  PortfolioResponse,
} from "@canji/api-client";

import { AmountKeypad } from "@/components/AmountKeypad";
import { ErrorBanner } from "@/components/Banner";
import { Button } from "@/components/Button";
import { AmountRow, DetailRow } from "@/components/DetailList";
import { MenuGroup } from "@/components/Menu";
import { Screen } from "@/components/Screen";
import { Text } from "@/components/Text";
import { TextButton } from "@/components/TextButton";
import { ConfirmPaymentSheet } from "@/features/money/payments/ConfirmPaymentSheet";
import { InsufficientFundsBanner } from "@/features/money/payments/InsufficientFundsBanner";
import { PaymentsPausedBanner } from "@/features/money/payments/PaymentsPausedBanner";
import { useCanPay } from "@/features/money/payments/useCanPay";
import { useIsCompactHeight } from "@/hooks/useIsCompactHeight";
import { FIAT_DECIMALS } from "@/utils/currencies";
import { isPositive } from "@/utils/decimal";
import { formatCount, joinParts } from "@/utils/formatText";

import { buildInvestmentPayment } from "./investmentOrder";
import { PayoutCard } from "./PayoutCard";
import { PlanRow } from "./PlanRow";
import { PrincipalField } from "./PrincipalField";
import {
  useInvestmentForm,
  type InvestmentFormState,
} from "./useInvestmentForm";

type InvestmentFormProps = {
  plan: InvestmentPlanResponse;
  portfolio: PortfolioResponse;
};

export function InvestmentForm({ plan, portfolio }: InvestmentFormProps) {
  const canPay = useCanPay();
  const isCompact = useIsCompactHeight();
  const form = useInvestmentForm(plan, portfolio);

  return (
    <Screen
      title={isCompact ? describePlan(plan) : "New investment"}
      gap={isCompact ? "md" : "edge"}
      headerAction={
        <TextButton
          label="Max"
          disabled={!isPositive(form.maximum)}
          onPress={() => form.setText(form.maximum)}
        />
      }
      footer={
        <>
          <AmountKeypad
            text={form.text}
            decimals={FIAT_DECIMALS}
            onChangeText={form.setText}
          />
          <Button
            label="Review investment"
            disabled={!canPay || !form.isValid}
            onPress={form.openReview}
          />
        </>
      }
    >
      {!isCompact && (
        <MenuGroup>
          <PlanRow plan={plan} />
        </MenuGroup>
      )}
      <PrincipalField form={form} portfolio={portfolio} />
      {canPay ? <PayoutPreview form={form} /> : <PaymentsPausedBanner />}
      <ConfirmInvestmentSheet form={form} />
    </Screen>
  );
}

function PayoutPreview({ form }: { form: InvestmentFormState }) {
  if (form.planChangeError) {
    return <ErrorBanner error={form.planChangeError} />;
  }
  return form.hasEnoughFunds ? (
    <>
      <PayoutCard order={form.order} />
      <Text variant="caption" color="textMuted" align="center">
        You can withdraw early, without the interest.
      </Text>
    </>
  ) : (
    <InsufficientFundsBanner assetCode={form.order.currency} />
  );
}

function ConfirmInvestmentSheet({ form }: { form: InvestmentFormState }) {
  const { order, isOpen } = form.review;
  return (
    <ConfirmPaymentSheet
      title="Confirm investment"
      isOpen={isOpen}
      payment={buildInvestmentPayment(order)}
      onClose={form.closeReview}
      onRefused={form.handleRefusal}
    >
      <PayoutCard order={order}>
        <DetailRow label="Plan" value={describePlan(order.plan)} />
        <AmountRow
          label="You invest"
          amount={order.principal}
          code={order.currency}
          isAlwaysVisible
        />
      </PayoutCard>
    </ConfirmPaymentSheet>
  );
}

function describePlan({ name, termDays }: InvestmentPlanResponse): string {
  return joinParts(name, formatCount(termDays, "day"));
}
