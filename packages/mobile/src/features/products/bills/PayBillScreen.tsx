import {
  useListBillProvidersQuery,
  type ApiError,
  type BillProviderPage,
  type PortfolioResponse,
} from "@canji/api-client";
import { useState } from "react";

import { Button } from "@/components/Button";
import { AmountRow } from "@/components/DetailList";
import { DiscardChangesSheet } from "@/components/DiscardChangesSheet";
import { PortfolioGate } from "@/components/PortfolioGate";
import { QueryView } from "@/components/QueryView";
import { Screen } from "@/components/Screen";
import { Skeleton, SkeletonGroup } from "@/components/Skeleton";
import { VStack } from "@/components/Stack";
import { AmountErrorBanner } from "@/features/money/amounts/AmountErrorBanner";
import { usePauseMessage } from "@/features/money/pauses/usePauseMessage";
import { PaymentBlockerBanner } from "@/features/money/payments/PaymentBlockerBanner";
import { usePaymentBlocker } from "@/features/money/payments/usePaymentBlocker";
import { CATEGORY_TITLES } from "@/features/money/transactions/billLabels";
import { ReviewRepeatButton } from "@/features/products/automation/ReviewRepeatButton";
import { WhenRow } from "@/features/products/automation/WhenRow";
import type { RootParamList, ScreenProps } from "@/routes";
import { sizes } from "@/theme";

import { AccountFields } from "./AccountFields";
import { BillAmountField } from "./BillAmountField";
import { ConfirmBillSheet } from "./ConfirmBillSheet";
import { PlanChangeBanner } from "./PlanChangeBanner";
import { PlanPicker } from "./PlanPicker";
import { RenewalOption } from "./RenewalOption";
import { buildScheduledBill, useBillForm, type Bill } from "./useBillForm";

export function PayBillScreen({ route: { params } }: ScreenProps<"PayBill">) {
  const query = useListBillProvidersQuery({ category: params.category });
  const providerPage = query.data;
  const title = CATEGORY_TITLES[params.category];

  return providerPage ? (
    <PortfolioGate title={title}>
      {(portfolio) => (
        <BillEntry
          params={params}
          providerPage={providerPage}
          portfolio={portfolio}
        />
      )}
    </PortfolioGate>
  ) : (
    <Screen title={title}>
      <QueryView
        query={query}
        subject="the providers"
        skeleton={<FormSkeleton />}
      />
    </Screen>
  );
}

type BillEntryProps = {
  params: RootParamList["PayBill"];
  providerPage: BillProviderPage;
  portfolio: PortfolioResponse;
};

/** A review holds a copy of the bill, so that a refetched price cannot change the open sheet. */
type Review = { bill: Bill; isOpen: boolean; planError?: ApiError };

function BillEntry({ params, providerPage, portfolio }: BillEntryProps) {
  const { category, timing } = params;
  const form = useBillForm(params, providerPage, portfolio);
  const { bill, amountError } = form;
  const requirements = {
    unavailableMessage: usePauseMessage({ rail: category, assetCode: "NGN" }),
  };
  const blocker = usePaymentBlocker(requirements);
  const [review, setReview] = useState<Review>();
  const bounds = providerPage.amountBoundsNgn;

  return (
    <Screen
      title={CATEGORY_TITLES[category]}
      footer={
        <>
          {review?.planError &&
            review.bill.plan?.code ===
              (form.plan?.code ?? form.values.planCode) && (
              <PlanChangeBanner
                error={review.planError}
                reviewedPrice={review.bill.amount}
                currentPlan={form.plan}
              />
            )}
          {amountError?.code === "insufficient_funds" && (
            <AmountErrorBanner error={amountError} />
          )}
          <AmountRow
            label="Available"
            amount={form.entry.balance.available}
            code="NGN"
          />
          {timing?.kind === "repeat" ? (
            <ReviewRepeatButton
              recurrence={timing.recurrence}
              payment={bill && !blocker ? buildScheduledBill(bill) : undefined}
            />
          ) : (
            <Button
              label="Review payment"
              disabled={blocker !== undefined || !bill}
              onPress={() => bill && setReview({ bill, isOpen: true })}
            />
          )}
        </>
      }
    >
      <PaymentBlockerBanner blocker={blocker} />
      <AccountFields category={category} form={form} />
      {bounds ? (
        <BillAmountField category={category} bounds={bounds} form={form} />
      ) : (
        <>
          <RenewalOption form={form} />
          <PlanPicker category={category} form={form} />
        </>
      )}
      <WhenRow
        returnRoute="PayBill"
        timing={timing}
        cost={{ amount: bill?.amount ?? "0", code: "NGN" }}
      />
      {review && (
        <ConfirmBillSheet
          bill={review.bill}
          requirements={requirements}
          isOpen={review.isOpen}
          onClose={() =>
            setReview((current) => current && { ...current, isOpen: false })
          }
          onPlanChanged={(planError) => {
            setReview({ bill: review.bill, isOpen: false, planError });
            form.refetchPrices();
          }}
        />
      )}
      <DiscardChangesSheet hasChanges={form.isCustomerEdited} />
    </Screen>
  );
}

function FormSkeleton() {
  return (
    <SkeletonGroup gap="xl">
      {[0, 1, 2].map((index) => (
        <VStack key={index} gap="sm">
          <Skeleton width={110} height={14} />
          <Skeleton height={sizes.control} />
        </VStack>
      ))}
    </SkeletonGroup>
  );
}
