import type { BankAccountResponse, ResolvedAccount } from "@canji/api-client";

import { BankMonogram } from "@/components/Avatar";
import { AmountRow } from "@/components/DetailList";
import { VStack, HStack } from "@/components/Stack";
import { Text } from "@/components/Text";
import { ConfirmPaymentSheet } from "@/features/money/payments/ConfirmPaymentSheet";
import { NarrationRow } from "@/features/money/payments/NarrationRow";
import {
  NoFeeRow,
  PaymentSummary,
} from "@/features/money/payments/PaymentSummary";
import type { PaymentRequirements } from "@/features/money/payments/usePaymentBlocker";
import { ConfirmQuoteSheet } from "@/features/money/quotes/ConfirmQuoteSheet";
import type { QuoteReview } from "@/features/money/quotes/useQuoteReview";
import type { Payment } from "@/store/paymentSlice";
import { Decimal, isPositive } from "@/utils/decimal";
import { formatAmount } from "@/utils/formatAmount";
import { isolateText, joinParts } from "@/utils/formatText";

import type { WithdrawalAmount } from "./useWithdrawalAmount";

const TITLE = "Confirm withdrawal";

export type PayoutAccount = BankAccountResponse | ResolvedAccount;

type ConfirmWithdrawalSheetProps = {
  account: PayoutAccount;
  narration: string;
  amount: WithdrawalAmount;
  review: QuoteReview;
  requirements: PaymentRequirements;
};

export function ConfirmWithdrawalSheet({
  account,
  narration,
  amount: { amountNgn, isCashOut, getPayoutAmount },
  review,
  requirements,
}: ConfirmWithdrawalSheetProps) {
  function buildPayment(amount: string, quoteId?: string): Payment {
    return {
      path: "/v1/withdrawals",
      body: { ...buildDestination(account), amount, quoteId, narration },
      resourceType: "transaction",
      description: `${formatAmount(amount, "NGN")} to ${isolateText(account.accountName)}`,
    };
  }

  if (isCashOut) {
    return (
      <ConfirmQuoteSheet
        title={TITLE}
        requirements={requirements}
        review={review}
        buildPayment={(quote) => buildPayment(getPayoutAmount(quote), quote.id)}
        renderDetails={(quote) => (
          <>
            <DestinationRow account={account} />
            <NarrationRow narration={narration} />
            <RemainderRows
              proceedsNgn={quote.toAmount}
              payoutNgn={getPayoutAmount(quote)}
            />
          </>
        )}
      />
    );
  }
  return (
    <ConfirmPaymentSheet
      title={TITLE}
      requirements={requirements}
      payment={buildPayment(amountNgn)}
      isOpen={review.isOpen}
      onClose={review.closeReview}
    >
      <PaymentSummary
        leading={<BankMonogram bankName={account.bankName} />}
        amount={amountNgn}
        code="NGN"
        caption={narration || undefined}
      >
        <DestinationRow account={account} />
        <NoFeeRow />
      </PaymentSummary>
    </ConfirmPaymentSheet>
  );
}

/** Shows `account` on exactly two lines, so that a long name leaves room for the PIN pad. */
function DestinationRow({ account }: { account: ResolvedAccount }) {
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

type RemainderRowsProps = { proceedsNgn: string; payoutNgn: string };

/** A coin's smallest unit can be worth more than a kobo, so a sale can exceed its payout. */
function RemainderRows({ proceedsNgn, payoutNgn }: RemainderRowsProps) {
  const remainderNgn = Decimal(proceedsNgn).minus(payoutNgn).toFixed();
  return (
    isPositive(remainderNgn) && (
      <>
        <AmountRow
          label="Sent to the bank"
          amount={payoutNgn}
          code="NGN"
          isAlwaysVisible
        />
        <AmountRow
          label="Stays in your wallet"
          amount={remainderNgn}
          code="NGN"
          isAlwaysVisible
        />
      </>
    )
  );
}

function buildDestination(account: PayoutAccount) {
  const { bankCode, accountNumber, accountName } = account;
  return "id" in account
    ? { bankAccountId: account.id }
    : { bankAccount: { bankCode, accountNumber, accountName } };
}
