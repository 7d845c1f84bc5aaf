import type { BankAccountResponse, WithdrawalRequest } from "@canji/api-client";

import { AmountRow, DetailRow } from "@/components/DetailList";
import { BankMonogram } from "@/features/bankAccounts/BankMonogram";
import { ConfirmPaymentSheet } from "@/features/payments/ConfirmPaymentSheet";
import { NoFeeRow, PaymentSummary } from "@/features/payments/PaymentSummary";
import { ConfirmQuoteSheet } from "@/features/quotes/ConfirmQuoteSheet";
import type { QuoteReview } from "@/features/quotes/useQuoteReview";
import type { Payment } from "@/store/paymentSlice";
import { Decimal } from "@/utils/decimal";
import { formatAmount } from "@/utils/formatAmount";
import { joinParts } from "@/utils/formatText";

import type { WithdrawalAmount } from "./useWithdrawalAmount";

const TITLE = "Confirm withdrawal";

type ConfirmWithdrawalSheetProps = {
  account: BankAccountResponse;
  amount: WithdrawalAmount;
  review: QuoteReview;
};

export function ConfirmWithdrawalSheet({
  account,
  amount: { amountNgn, isCashOut, getPayoutAmount },
  review,
}: ConfirmWithdrawalSheetProps) {
  const accountRows = (
    <>
      <DetailRow label="To" value={account.accountName} />
      <DetailRow
        label="Account"
        value={joinParts(account.bankName, account.accountNumber)}
      />
    </>
  );

  if (isCashOut) {
    return (
      <ConfirmQuoteSheet
        title={TITLE}
        review={review}
        buildPayment={(quote) =>
          buildPayment(account, getPayoutAmount(quote), quote.id)
        }
        renderDetails={(quote) => (
          <>
            {accountRows}
            {Decimal(quote.toAmount).gt(getPayoutAmount(quote)) && (
              <AmountRow
                label="Sent to the bank"
                amount={getPayoutAmount(quote)}
                code="NGN"
                isAlwaysVisible
              />
            )}
          </>
        )}
      />
    );
  }
  return (
    <ConfirmPaymentSheet
      title={TITLE}
      payment={buildPayment(account, amountNgn)}
      isOpen={review.isOpen}
      onClose={review.closeReview}
    >
      <PaymentSummary
        leading={<BankMonogram bankName={account.bankName} />}
        amount={amountNgn}
        code="NGN"
      >
        {accountRows}
        <NoFeeRow />
      </PaymentSummary>
    </ConfirmPaymentSheet>
  );
}

function buildPayment(
  account: BankAccountResponse,
  amount: string,
  quoteId?: string,
): Payment {
  return {
    path: "/v1/withdrawals",
    body: { bankAccountId: account.id, amount, quoteId } satisfies Omit<
      WithdrawalRequest,
      "pin"
    >,
    resourceType: "transaction",
    description: `${formatAmount(amount, "NGN")} to ${account.accountName}`,
  };
}
