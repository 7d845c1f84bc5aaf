import {
  useListBillProvidersQuery,
  type PortfolioResponse,
  type ScheduledPayment,
} from "@canji/api-client";
import { skipToken } from "@reduxjs/toolkit/query";
import { useState } from "react";

import { Banner, ErrorBanner } from "@/components/Banner";
import { ListRow } from "@/components/ListRow";
import { PortfolioGate } from "@/components/PortfolioGate";
import { QueryView } from "@/components/QueryView";
import { Screen } from "@/components/Screen";
import { PlainAmountField } from "@/features/money/amounts/PlainAmountField";
import { useAmountEntry } from "@/features/money/amounts/useAmountEntry";
import { validateAmount } from "@/features/money/amounts/validateAmount";
import { PaymentBlockerBanner } from "@/features/money/payments/PaymentBlockerBanner";
import { usePaymentBlocker } from "@/features/money/payments/usePaymentBlocker";
import type { RootParamList, ScreenProps } from "@/routes";
import type { Recurrence } from "@/routes/automation";
import { Decimal, isPositive } from "@/utils/decimal";
import { formatNaira } from "@/utils/formatAmount";

import { PaymentIcon } from "./InstructionIcon";
import {
  createMonthlyRecurrence,
  getEarliestHabitDate,
  getFirstRunDate,
} from "./recurrence";
import { RecurrenceFields } from "./RecurrenceFields";
import { ReviewRepeatButton } from "./ReviewRepeatButton";
import {
  describePaymentAccount,
  getCost,
  getPaymentName,
  replaceAmount,
} from "./scheduledPayment";
import { useCurrentPlan } from "./useCurrentPlan";
import { useOverview } from "./useOverview";

export function RepeatScreen({ route: { params } }: ScreenProps<"Repeat">) {
  const query = useOverview();
  const earliestDate = query.data?.rules.earliestRunDate;
  const title = "schedule" in params ? "Edit repeat" : "Make it a habit";

  return earliestDate ? (
    <PortfolioGate title={title}>
      {(portfolio) => (
        <RepeatForm
          title={title}
          params={params}
          portfolio={portfolio}
          earliestDate={
            "paidAt" in params
              ? getEarliestHabitDate(params.paidAt, earliestDate)
              : earliestDate
          }
        />
      )}
    </PortfolioGate>
  ) : (
    <Screen title={title}>
      <QueryView query={query} subject="the calendar" />
    </Screen>
  );
}

type RepeatFormProps = {
  title: string;
  params: RootParamList["Repeat"];
  portfolio: PortfolioResponse;
  earliestDate: string;
};

function RepeatForm({
  title,
  params,
  portfolio,
  earliestDate,
}: RepeatFormProps) {
  const schedule = "schedule" in params ? params.schedule : undefined;
  const { payment } = "schedule" in params ? params.schedule : params;
  const [recurrence, setRecurrence] = useState(() =>
    getInitialRecurrence(params, earliestDate),
  );
  const form = useRepeatAmount(payment, portfolio);
  const { entry, amount, amountError } = form;
  const blocker = usePaymentBlocker();
  const isValid = isPositive(amount) && !amountError && !blocker;

  return (
    <Screen
      title={title}
      gap="md"
      footer={
        <ReviewRepeatButton
          payment={isValid ? replaceAmount(payment, amount) : undefined}
          recurrence={recurrence}
          editedSchedule={schedule}
          opensOnMount={false}
        />
      }
    >
      <PaymentBlockerBanner blocker={blocker} />
      <ListRow
        leading={<PaymentIcon payment={payment} />}
        title={getPaymentName(payment)}
        subtitle={describePaymentAccount(payment)}
      />
      {form.hasPlan ? (
        <PlanPriceBanner
          query={form.planQuery}
          previousPrice={getCost(payment).amount}
        />
      ) : (
        <PlainAmountField
          label="Amount each time"
          entry={entry}
          error={amountError?.message}
        />
      )}
      <RecurrenceFields
        recurrence={recurrence}
        earliestDate={earliestDate}
        cost={{ amount, code: entry.assetCode }}
        isBuy={payment.kind === "buy"}
        onChange={setRecurrence}
      />
    </Screen>
  );
}

/** The amount is typed, unless the bill has a plan, whose current price it then is. */
function useRepeatAmount(
  payment: ScheduledPayment,
  portfolio: PortfolioResponse,
) {
  const cost = getCost(payment);
  const entry = useAmountEntry(portfolio, cost.code, {
    initialAmount: cost.amount,
  });
  const bill = payment.kind === "bill" ? payment : undefined;
  const hasPlan = Boolean(bill?.planCode);
  const providerPage = useListBillProvidersQuery(
    bill && !hasPlan ? { category: bill.category } : skipToken,
  ).data;
  const planQuery = useCurrentPlan(hasPlan ? bill : undefined);

  return {
    entry,
    hasPlan,
    planQuery,
    amount: hasPlan ? (planQuery.plan?.priceNgn ?? "0") : entry.amount,
    amountError: validateAmount(entry, { ...providerPage?.amountBoundsNgn }),
  };
}

type PlanPriceBannerProps = {
  query: ReturnType<typeof useCurrentPlan>;
  previousPrice: string;
};

function PlanPriceBanner({
  query: { plan, isLoaded, error, refetch },
  previousPrice,
}: PlanPriceBannerProps) {
  if (!isLoaded) {
    return <ErrorBanner error={error} onRetry={refetch} />;
  }
  if (!plan) {
    return (
      <Banner
        tone="danger"
        message="This plan is no longer offered. Choose another in Pay bills."
      />
    );
  }
  return Decimal(plan.priceNgn).eq(previousPrice) ? null : (
    <Banner
      tone="warning"
      message={`This plan now costs ${formatNaira(plan.priceNgn)}. It was ${formatNaira(previousPrice)}.`}
    />
  );
}

function getInitialRecurrence(
  params: RootParamList["Repeat"],
  earliestDate: string,
): Recurrence {
  if (!("schedule" in params)) {
    return createMonthlyRecurrence(
      new Date(params.paidAt).getDate(),
      earliestDate,
    );
  }
  const { frequency, dayOfMonth, nextRunDate } = params.schedule;
  const startDate =
    nextRunDate ?? getFirstRunDate(params.schedule, earliestDate);
  return { frequency, dayOfMonth, startDate };
}
