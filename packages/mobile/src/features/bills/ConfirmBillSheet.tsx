import type { ApiError, BillPaymentRequest } from "@canji/api-client";
import { Divider } from "@ui-kitten/components";

import { AmountText } from "@/components/AmountText";
import { IconBadge } from "@/components/Badge";
import { Card } from "@/components/Card";
import { DetailRow } from "@/components/DetailList";
import { Column, Row } from "@/components/Stack";
import { StatusTag } from "@/components/StatusTag";
import { Text } from "@/components/Text";
import { ConfirmPaymentSheet } from "@/features/payments/ConfirmPaymentSheet";
import { BILL_ICONS } from "@/features/transactions/TransactionIcon";
import type { Payment } from "@/store/paymentSlice";
import { formatAmount } from "@/utils/formatAmount";

import {
  CUSTOMER_REF_LABELS,
  describeBillProduct,
  formatCustomerRef,
} from "./billWording";
import type { Bill } from "./useBillForm";

type ConfirmBillSheetProps = {
  bill: Bill;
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
      titleAccessory={<StatusTag label="No fee" tone="success" />}
      payment={buildBillPayment(bill, product)}
      onRefused={(error) =>
        error.code === "plan_changed" && onPlanChanged(error)
      }
    >
      <Card gap="md">
        <Row gap="md">
          <IconBadge icon={BILL_ICONS[category]} tone="raised" />
          <Column flex={1}>
            <AmountText
              amount={amount}
              code="NGN"
              variant="heading"
              isAlwaysVisible
            />
            <Text variant="caption" color="textMuted">
              {category === "electricity" ? `${product} ${meterType}` : product}
            </Text>
          </Column>
        </Row>
        <Divider />
        <Column gap="sm">
          {customerName !== null && (
            <DetailRow label="Customer" value={customerName} />
          )}
          <DetailRow
            label={CUSTOMER_REF_LABELS[category]}
            value={formatCustomerRef(account)}
          />
        </Column>
      </Card>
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
    } satisfies Omit<BillPaymentRequest, "pin">,
    resourceType: "transaction",
    description: `${formatAmount(amount, "NGN")} for ${product}`,
  };
}
