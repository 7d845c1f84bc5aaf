import type { RecipientResponse } from "@canji/api-client";

import { DetailRow } from "@/components/DetailList";
import type { SheetProps } from "@/components/Sheet";
import type { AmountEntry } from "@/features/money/amounts/useAmountEntry";
import { ConfirmPaymentSheet } from "@/features/money/payments/ConfirmPaymentSheet";
import { NoFeeRow } from "@/features/money/payments/PaymentSummary";
import { ReviewCard } from "@/features/money/payments/ReviewCard";
import type { Payment } from "@/store/paymentSlice";
import { formatAmount } from "@/utils/formatAmount";
import { isolateText } from "@/utils/formatText";
import { formatContactPhone } from "@/utils/phone";

type ConfirmTransferSheetProps = Omit<SheetProps, "title"> & {
  entry: AmountEntry;
  recipient: RecipientResponse;
  note: string;
};

export function ConfirmTransferSheet({
  entry,
  recipient,
  note,
  ...sheetProps
}: ConfirmTransferSheetProps) {
  const { amount } = entry;
  const { assetCode } = entry.balance;
  const payment: Payment = {
    path: "/v1/transfers",
    body: {
      recipientPhone: recipient.phone,
      assetCode,
      amount,
      note,
    },
    resourceType: "transaction",
    description: `${formatAmount(amount, assetCode)} to ${isolateText(recipient.displayName)}`,
  };

  return (
    <ConfirmPaymentSheet
      {...sheetProps}
      title="Confirm payment"
      payment={payment}
      requirements={{ assetCodes: [assetCode] }}
    >
      <ReviewCard entry={entry}>
        {recipient.hasVerifiedName && (
          <DetailRow label="To" value={recipient.displayName} />
        )}
        <DetailRow
          label="Phone number"
          value={formatContactPhone(recipient.phone)}
        />
        {note !== "" && <DetailRow label="Note" value={note} />}
        <NoFeeRow />
      </ReviewCard>
    </ConfirmPaymentSheet>
  );
}
