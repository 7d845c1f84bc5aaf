import type { PortfolioResponse } from "@canji/api-client";
import { useState } from "react";

import { ListRow } from "@/components/ListRow";
import { PortfolioGate } from "@/components/PortfolioGate";
import { QueryView } from "@/components/QueryView";
import { Screen } from "@/components/Screen";
import { PlainAmountField } from "@/features/money/amounts/PlainAmountField";
import { PaymentBlockerBanner } from "@/features/money/payments/PaymentBlockerBanner";
import { usePaymentBlocker } from "@/features/money/payments/usePaymentBlocker";
import type { RootParamList, ScreenProps } from "@/routes";
import type { Recurrence } from "@/routes/automation";
import { isPositive } from "@/utils/decimal";

import { PaymentIcon } from "./InstructionIcon";
import { PlanPriceBanner } from "./PlanPriceBanner";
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
import { useOverview } from "./useOverview";
import { useRepeatAmount } from "./useRepeatAmount";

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
