import type { BankAccountResponse } from "@canji/api-client";

import { BankMonogram } from "@/components/Avatar";
import { AmountRow } from "@/components/DetailList";
import { VStack, HStack } from "@/components/Stack";
import { Text } from "@/components/Text";
import { ConfirmPaymentSheet } from "@/features/money/payments/ConfirmPaymentSheet";
import {
  NoFeeRow,
  PaymentSummary,
} from "@/features/money/payments/PaymentSummary";
import type { PaymentRequirements } from "@/features/money/payments/usePaymentBlocker";
import { ConfirmQuoteSheet } from "@/features/money/quotes/ConfirmQuoteSheet";
import type { QuoteReview } from "@/features/money/quotes/useQuoteReview";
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
  requirements: PaymentRequirements;
};

export function ConfirmWithdrawalSheet({
  account,
  amount: { amountNgn, isCashOut, getPayoutAmount },
  review,
  requirements,
}: ConfirmWithdrawalSheetProps) {
  if (isCashOut) {
    return (
      <ConfirmQuoteSheet
        title={TITLE}
        requirements={requirements}
        review={review}
        buildPayment={(quote) =>
          buildPayment(account, getPayoutAmount(quote), quote.id)
        }
        renderDetails={(quote) => (
          <>
            <DestinationRow account={account} />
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
      requirements={requirements}
      payment={buildPayment(account, amountNgn)}
      isOpen={review.isOpen}
      onClose={review.closeReview}
    >
      <PaymentSummary
        leading={<BankMonogram bankName={account.bankName} />}
        amount={amountNgn}
        code="NGN"
      >
        <DestinationRow account={account} />
        <NoFeeRow />
      </PaymentSummary>
    </ConfirmPaymentSheet>
  );
}

/** Shows `account` on exactly two lines, so that a long name leaves room for the PIN pad. */
function DestinationRow({ account }: { account: BankAccountResponse }) {
  return (
    <HStack align="flex-start" gap="md">
      <Text variant="caption" color="textMuted">
        To
      </Text>
      <VStack flex={1}>
        <Text variant="label" align="right" numberOfLines={1}>
          {account.accountName}
        </Text>
        <Text
          variant="caption"
          align="right"
          numberOfLines={1}
          adjustsFontSizeToFit
        >
          {joinParts(account.bankName, account.accountNumber)}
        </Text>
      </VStack>
    </HStack>
  );
}

function buildPayment(
  account: BankAccountResponse,
  amount: string,
  quoteId?: string,
): Payment {
  return {
    path: "/v1/withdrawals",
    body: { bankAccountId: account.id, amount, quoteId },
    resourceType: "transaction",
    description: `${formatAmount(amount, "NGN")} to ${account.accountName}`,
  };
}
