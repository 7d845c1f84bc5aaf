import type { ApiError } from "@canji/api-client";

import { BillerMonogram } from "@/components/Avatar";
import { DetailRow } from "@/components/DetailList";
import { ConfirmPaymentSheet } from "@/features/money/payments/ConfirmPaymentSheet";
import {
  NoFeeRow,
  PaymentSummary,
} from "@/features/money/payments/PaymentSummary";
import type { PaymentRequirements } from "@/features/money/payments/usePaymentBlocker";
import {
  describeBillProduct,
  formatCustomerRef,
  getCustomerRefLabel,
} from "@/features/money/transactions/billLabels";
import type { Payment } from "@/store/paymentSlice";
import { formatAmount } from "@/utils/formatAmount";

import type { Bill } from "./useBillForm";

type ConfirmBillSheetProps = {
  bill: Bill;
  requirements: PaymentRequirements;
  isOpen: boolean;
  onClose: () => void;
  onPlanChanged: (error: ApiError) => void;
};

export function ConfirmBillSheet({
  bill,
  onPlanChanged,
  ...sheetProps
}: ConfirmBillSheetProps) {
  const { account, providerName, customerName, plan, amount } = bill;
  const { category, meterType } = account;
  const product = describeBillProduct({
    category,
    providerName,
    planName: plan?.name,
  });

  return (
    <ConfirmPaymentSheet
      {...sheetProps}
      title="Confirm payment"
      payment={buildBillPayment(bill, product)}
      onError={(error) => error.code === "plan_changed" && onPlanChanged(error)}
    >
      <PaymentSummary
        leading={<BillerMonogram providerName={providerName} />}
        amount={amount}
        code="NGN"
        caption={
          category === "electricity" ? `${product} ${meterType}` : product
        }
      >
        {customerName !== null && (
          <DetailRow label="Customer" value={customerName} />
        )}
        <DetailRow
          label={getCustomerRefLabel(category)}
          value={formatCustomerRef(account)}
        />
        <NoFeeRow />
      </PaymentSummary>
    </ConfirmPaymentSheet>
  );
}

function buildBillPayment(
  { account, plan, amount }: Bill,
  product: string,
): Payment {
  return {
    path: "/v1/bill-payments",
    body: {
      ...account,
      ...(plan
        ? { planCode: plan.code, expectedPriceNgn: amount }
        : { amountNgn: amount }),
    },
    resourceType: "transaction",
    description: `${formatAmount(amount, "NGN")} for ${product}`,
  };
}
