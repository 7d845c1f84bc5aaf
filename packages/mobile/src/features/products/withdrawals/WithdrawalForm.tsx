import type {
  AssetCode,
  BankAccountResponse,
  DailyLimitResponse,
  PortfolioResponse,
} from "@canji/api-client";

import { AmountKeypad } from "@/components/AmountKeypad";
import { Button } from "@/components/Button";
import { Screen } from "@/components/Screen";
import { TextButton } from "@/components/TextButton";
import { InsufficientFundsBanner } from "@/features/money/payments/InsufficientFundsBanner";
import { OverLimitBanner } from "@/features/money/payments/OverLimitBanner";
import { PaymentsPausedBanner } from "@/features/money/payments/PaymentsPausedBanner";
import { useCanPay } from "@/features/money/payments/useCanPay";
import { QuoteErrorBanner } from "@/features/money/quotes/QuoteErrorBanner";
import { useQuoteReview } from "@/features/money/quotes/useQuoteReview";
import { useIsCompactHeight } from "@/hooks/useIsCompactHeight";
import { getBalance } from "@/hooks/usePortfolio";
import type { RootParamList } from "@/routes";
import { FIAT_DECIMALS } from "@/utils/currencies";
import { Decimal, isPositive } from "@/utils/decimal";

import { ConfirmWithdrawalSheet } from "./ConfirmWithdrawalSheet";
import { DestinationCard } from "./DestinationCard";
import { useWithdrawalAmount } from "./useWithdrawalAmount";
import { WithdrawalAmountField } from "./WithdrawalAmountField";
import { WithdrawalTerms } from "./WithdrawalTerms";

type WithdrawalFormProps = {
  portfolio: PortfolioResponse;
  sourceAsset: AssetCode;
  accounts: BankAccountResponse[];
  /** `account` and `limit` are undefined while they load. The keypad does not wait for them. */
  account: BankAccountResponse | undefined;
  limit: DailyLimitResponse | undefined;
  onChange: (params: RootParamList["Withdraw"]) => void;
};

export function WithdrawalForm({
  portfolio,
  sourceAsset,
  accounts,
  account,
  limit,
  onChange,
}: WithdrawalFormProps) {
  const canPay = useCanPay();
  const isCompact = useIsCompactHeight();
  const source = getBalance(portfolio, sourceAsset);
  const amount = useWithdrawalAmount(source, limit?.minimumWithdrawalNgn);
  const { amountNgn, liveQuote } = amount;
  const review = useQuoteReview(liveQuote);
  const exceedsLimit =
    limit !== undefined && Decimal(amountNgn).gt(limit.remainingNgn);

  /** Returns the reason why the withdrawal cannot be reviewed, in the server's order of checks. */
  function renderRefusal() {
    if (!canPay) {
      return <PaymentsPausedBanner />;
    }
    if (exceedsLimit) {
      return <OverLimitBanner limit={limit} verb="withdraw" />;
    }
    if (amount.exceedsBalance) {
      return <InsufficientFundsBanner assetCode={sourceAsset} />;
    }
    return liveQuote.error && <QuoteErrorBanner liveQuote={liveQuote} />;
  }

  const refusal = renderRefusal();
  const isPriced = !amount.isCashOut || liveQuote.quote !== undefined;

  return (
    <Screen
      title="Withdraw"
      gap={isCompact ? "sm" : "lg"}
      headerAction={
        limit && (
          <TextButton
            label="Max"
            disabled={![source.available, limit.remainingNgn].every(isPositive)}
            onPress={() => amount.enterMaximum(limit.remainingNgn)}
          />
        )
      }
      footer={
        <>
          <AmountKeypad
            text={amount.text}
            decimals={FIAT_DECIMALS}
            onChangeText={amount.setText}
          />
          <Button
            label="Review withdrawal"
            disabled={
              !account || !amount.meetsMinimum || !isPriced || Boolean(refusal)
            }
            onPress={review.openReview}
          />
        </>
      }
    >
      <DestinationCard
        accounts={accounts}
        account={account}
        onSelect={(bankAccountId) =>
          onChange({
            bankAccount: accounts.find(({ id }) => id === bankAccountId),
          })
        }
      />
      <WithdrawalAmountField
        amount={amount}
        source={source}
        balances={portfolio.balances}
        minimumNgn={limit?.minimumWithdrawalNgn}
        hasError={exceedsLimit || amount.exceedsBalance}
        onSelectSource={(assetCode) => onChange({ sourceAsset: assetCode })}
      />
      {refusal ?? <WithdrawalTerms amount={amount} limit={limit} />}
      {account && (
        <ConfirmWithdrawalSheet
          account={account}
          amount={amount}
          review={review}
        />
      )}
    </Screen>
  );
}
