import { IconBadge } from "@/components/Badge";
import { AmountRow } from "@/components/DetailList";
import type { SheetProps } from "@/components/Sheet";
import { ConfirmPaymentSheet } from "@/features/money/payments/ConfirmPaymentSheet";
import {
  NoFeeRow,
  PaymentSummary,
} from "@/features/money/payments/PaymentSummary";
import type { Payment } from "@/store/paymentSlice";
import { formatAmount } from "@/utils/formatAmount";

import { getRepaymentRequirements, type Repayment } from "./loanRepayment";

export function ConfirmRepaymentSheet({
  repayment: { loan, amount, outstandingAfter },
  ...sheetProps
}: Omit<SheetProps, "title"> & { repayment: Repayment }) {
  const payment: Payment = {
    path: "/v1/loan-repayments",
    body: { loanId: loan.id, amount },
    resourceType: "transaction",
    description: `${formatAmount(amount, "NGN")} towards your loan`,
  };

  return (
    <ConfirmPaymentSheet
      {...sheetProps}
      title="Confirm repayment"
      payment={payment}
      requirements={getRepaymentRequirements(loan)}
    >
      <PaymentSummary
        leading={<IconBadge icon="creditCard" />}
        amount={amount}
        code="NGN"
        caption="Towards your loan"
      >
        <AmountRow label="You owe now" amount={loan.outstanding} code="NGN" />
        <AmountRow
          label="Left after this"
          amount={outstandingAfter}
          code="NGN"
        />
        <NoFeeRow />
      </PaymentSummary>
    </ConfirmPaymentSheet>
  );
}
