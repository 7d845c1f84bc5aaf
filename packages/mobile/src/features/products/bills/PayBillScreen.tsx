import {
  useListBillProvidersQuery,
  type ApiError,
  type BillProviderPage,
} from "@canji/api-client";
import { useState } from "react";

import { Button } from "@/components/Button";
import { AmountRow } from "@/components/DetailList";
import { DiscardChangesSheet } from "@/components/DiscardChangesSheet";
import { QueryView } from "@/components/QueryView";
import { Screen } from "@/components/Screen";
import { Skeleton } from "@/components/Skeleton";
import { VStack } from "@/components/Stack";
import { InsufficientFundsBanner } from "@/features/money/payments/InsufficientFundsBanner";
import { PaymentsPausedBanner } from "@/features/money/payments/PaymentsPausedBanner";
import { useCanPay } from "@/features/money/payments/useCanPay";
import { CATEGORY_TITLES } from "@/features/money/transactions/billLabels";
import { getBalance, usePortfolio } from "@/hooks/usePortfolio";
import type { RootParamList, ScreenProps } from "@/routes";
import { sizes } from "@/theme";
import { Decimal } from "@/utils/decimal";

import { AccountFields } from "./AccountFields";
import { BillAmountField } from "./BillAmountField";
import { ConfirmBillSheet } from "./ConfirmBillSheet";
import { PlanChangeBanner } from "./PlanChangeBanner";
import { PlanPicker } from "./PlanPicker";
import { useBillForm, type Bill } from "./useBillForm";

export function PayBillScreen({ route: { params } }: ScreenProps<"PayBill">) {
  const query = useListBillProvidersQuery({ category: params.category });

  return query.data ? (
    <BillEntry params={params} providerPage={query.data} />
  ) : (
    <Screen title={CATEGORY_TITLES[params.category]}>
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
};

/** A copy of the bill, so that a refetched price cannot change the open sheet. */
type Review = { bill: Bill; isOpen: boolean; planError?: ApiError };

function BillEntry({ params, providerPage }: BillEntryProps) {
  const { category } = params;
  const form = useBillForm(params, providerPage);
  const [review, setReview] = useState<Review>();
  const bounds = providerPage.amountBoundsNgn;

  return (
    <Screen
      title={CATEGORY_TITLES[category]}
      footer={
        <>
          {review?.planError &&
            review.bill.plan?.code === form.values.planCode && (
              <PlanChangeBanner
                error={review.planError}
                reviewedPrice={review.bill.amount}
                currentPlan={form.plan}
              />
            )}
          <ReviewFooter
            amount={form.amount}
            bill={form.bill}
            onReview={(bill) => setReview({ bill, isOpen: true })}
          />
        </>
      }
    >
      <PaymentsPausedBanner />
      <AccountFields category={category} form={form} />
      {bounds ? (
        <BillAmountField category={category} bounds={bounds} form={form} />
      ) : (
        <PlanPicker form={form} />
      )}
      {review && (
        <ConfirmBillSheet
          bill={review.bill}
          isOpen={review.isOpen}
          onClose={() =>
            setReview((current) => current && { ...current, isOpen: false })
          }
          onPlanChanged={(planError) => {
            setReview({ bill: review.bill, isOpen: false, planError });
            void form.plansQuery.refetch();
          }}
        />
      )}
      <DiscardChangesSheet
        hasChanges={form.isCustomerEdited && !review?.isOpen}
      />
    </Screen>
  );
}

type ReviewFooterProps = {
  amount: string | undefined;
  bill: Bill | null;
  onReview: (bill: Bill) => void;
};

function ReviewFooter({ amount, bill, onReview }: ReviewFooterProps) {
  const canPay = useCanPay();
  const portfolio = usePortfolio().data;
  const available = portfolio && getBalance(portfolio, "NGN").available;
  const hasEnoughFunds =
    !available || !amount || Decimal(amount).lte(available);

  return (
    <>
      {!hasEnoughFunds && <InsufficientFundsBanner assetCode="NGN" />}
      {available ? (
        <AmountRow label="Available" amount={available} code="NGN" />
      ) : null}
      <Button
        label="Review payment"
        disabled={!canPay || !bill || !hasEnoughFunds}
        onPress={() => bill && onReview(bill)}
      />
    </>
  );
}

function FormSkeleton() {
  return (
    <VStack accessible role="progressbar" aria-label="Loading" gap="xl">
      {[0, 1, 2].map((index) => (
        <VStack key={index} gap="sm">
          <Skeleton width={110} height={14} />
          <Skeleton height={sizes.control} />
        </VStack>
      ))}
    </VStack>
  );
}
