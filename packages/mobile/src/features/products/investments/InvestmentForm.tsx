import type {
  InvestmentPlanResponse,
  PortfolioResponse,
} from "@canji/api-client";

import { AmountKeypad } from "@/components/AmountKeypad";
import { ErrorBanner } from "@/components/Banner";
import { Button } from "@/components/Button";
import { AmountRow, DetailRow } from "@/components/DetailList";
import { KeepInView } from "@/components/KeepInView";
import { MenuGroup } from "@/components/Menu";
import { Screen } from "@/components/Screen";
import { Text } from "@/components/Text";
import { TextButton } from "@/components/TextButton";
import { AmountErrorBanner } from "@/features/money/amounts/AmountErrorBanner";
import { usePauseMessage } from "@/features/money/pauses/usePauseMessage";
import { ConfirmDisclosureSheet } from "@/features/money/payments/ConfirmDisclosureSheet";
import { PaymentBlockerBanner } from "@/features/money/payments/PaymentBlockerBanner";
import {
  usePaymentBlocker,
  type PaymentRequirements,
} from "@/features/money/payments/usePaymentBlocker";
import { useIsCompactHeight } from "@/hooks/useIsCompactHeight";
import { isPositive } from "@/utils/decimal";
import { formatCount, joinParts } from "@/utils/formatText";

import { Disclosure } from "./Disclosure";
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
  const isCompact = useIsCompactHeight();
  const form = useInvestmentForm(plan, portfolio);
  const { entry } = form;
  const requirements = {
    unavailableMessage: usePauseMessage({ assetCode: entry.assetCode }),
  };
  const blocker = usePaymentBlocker(requirements);

  return (
    <Screen
      title={isCompact ? describePlan(plan) : "New investment"}
      gap={isCompact ? "md" : "edge"}
      headerAction={
        <TextButton
          label="Max"
          disabled={!isPositive(entry.balance.available)}
          onPress={() => entry.setAmount(entry.balance.available)}
        />
      }
      terms={
        blocker ? (
          <PaymentBlockerBanner blocker={blocker} />
        ) : (
          <PayoutPreview form={form} />
        )
      }
      footer={
        <>
          <AmountKeypad
            text={entry.text}
            decimals={entry.decimals}
            onChangeText={entry.changeText}
          />
          <Button
            label="Review investment"
            disabled={blocker !== undefined || !form.isValid}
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
      <KeepInView>
        <PrincipalField form={form} portfolio={portfolio} />
      </KeepInView>
      <Text variant="caption" color="textMuted" align="center">
        You can withdraw early, without the interest.
      </Text>
      <ConfirmInvestmentSheet form={form} requirements={requirements} />
    </Screen>
  );
}

function PayoutPreview({ form }: { form: InvestmentFormState }) {
  if (form.planChangeError) {
    return <ErrorBanner error={form.planChangeError} />;
  }
  if (form.amountError?.code === "insufficient_funds") {
    return <AmountErrorBanner error={form.amountError} />;
  }
  return <PayoutCard order={form.order} />;
}

function ConfirmInvestmentSheet({
  form,
  requirements,
}: {
  form: InvestmentFormState;
  requirements: PaymentRequirements;
}) {
  const isCompact = useIsCompactHeight();
  const { order, isOpen } = form.review;
  return (
    <ConfirmDisclosureSheet
      title={`Invest for ${formatCount(order.plan.termDays, "day")}`}
      disclosureTitle="Before you invest"
      disclosure={<Disclosure terms={order.plan} />}
      isOpen={isOpen}
      payment={buildInvestmentPayment(order)}
      requirements={requirements}
      onClose={form.closeReview}
      onError={form.handleError}
    >
      <PayoutCard order={order}>
        {!isCompact && <DetailRow label="Plan" value={order.plan.name} />}
        <AmountRow
          label="You invest"
          amount={order.principal}
          code={order.currency}
          isAlwaysVisible
        />
      </PayoutCard>
    </ConfirmDisclosureSheet>
  );
}

function describePlan({ name, termDays }: InvestmentPlanResponse): string {
  return joinParts(name, formatCount(termDays, "day"));
}
