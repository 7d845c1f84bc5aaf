import type {
  AssetCode,
  BankAccountResponse,
  PortfolioResponse,
} from "@canji/api-client";
import { useState } from "react";

import { AmountKeypad } from "@/components/AmountKeypad";
import { Button } from "@/components/Button";
import { Screen } from "@/components/Screen";
import { TextButton } from "@/components/TextButton";
import { AmountErrorBanner } from "@/features/money/amounts/AmountErrorBanner";
import type { DailyLimit } from "@/features/money/amounts/useDailyLimit";
import { findSavedAccount } from "@/features/money/bankAccounts/findSavedAccount";
import { usePauseMessage } from "@/features/money/pauses/usePauseMessage";
import { PaymentBlockerBanner } from "@/features/money/payments/PaymentBlockerBanner";
import {
  usePaymentBlocker,
  type PaymentRequirements,
} from "@/features/money/payments/usePaymentBlocker";
import { QuoteErrorBanner } from "@/features/money/quotes/QuoteErrorBanner";
import { useQuoteReview } from "@/features/money/quotes/useQuoteReview";
import { ReviewRepeatButton } from "@/features/products/automation/ReviewRepeatButton";
import { WhenRow } from "@/features/products/automation/WhenRow";
import { useFontScale } from "@/hooks/useFontScale";
import { useIsCompactHeight } from "@/hooks/useIsCompactHeight";
import { getBalance } from "@/hooks/usePortfolio";
import type { RootParamList } from "@/routes";
import type { Timing } from "@/routes/automation";
import type { BankAccountDetails } from "@/routes/naira";
import { FIAT_DECIMALS } from "@/utils/currencies";
import { isPositive } from "@/utils/decimal";

import {
  ConfirmWithdrawalSheet,
  type PayoutAccount,
} from "./ConfirmWithdrawalSheet";
import { DestinationCard } from "./DestinationCard";
import { NarrationField } from "./NarrationField";
import { SaveAccountBanner } from "./SaveAccountBanner";
import { useWithdrawalAmount } from "./useWithdrawalAmount";
import { WithdrawalAmountField } from "./WithdrawalAmountField";
import { WithdrawalTerms } from "./WithdrawalTerms";

const REMOVED_ACCOUNT_MESSAGE =
  "This account is no longer saved. Tap Change to choose another or add it again.";

type WithdrawalFormProps = {
  portfolio: PortfolioResponse;
  sourceAsset: AssetCode;
  initialAmount: string | undefined;
  initialNarration: string | undefined;
  accounts: BankAccountResponse[];
  areAccountsLoading: boolean;
  /** `destination` and `limit` are undefined while they load. The keypad does not wait for them. */
  destination: BankAccountDetails | undefined;
  limit: DailyLimit | undefined;
  timing: Timing | undefined;
  onChange: (params: RootParamList["Withdraw"]) => void;
};

export function WithdrawalForm({
  portfolio,
  sourceAsset,
  initialAmount,
  initialNarration = "",
  accounts,
  areAccountsLoading,
  destination,
  limit,
  timing,
  onChange,
}: WithdrawalFormProps) {
  const isCompact = useIsCompactHeight();
  const fontScale = useFontScale();
  const source = getBalance(portfolio, sourceAsset);
  const amount = useWithdrawalAmount({
    portfolio,
    source,
    limit,
    initialAmount,
    isRepeat: timing !== undefined,
  });
  const { liveQuote } = amount;
  const [narration, setNarration] = useState(initialNarration);
  const savedAccount = findSavedAccount(accounts, destination);
  const account =
    savedAccount ??
    (destination?.canBeUnsaved && !timing ? destination : undefined);
  const isUnavailable = destination && !account && !areAccountsLoading;
  const isRemoved = isUnavailable && !destination.canBeUnsaved;
  const pauseMessage = usePauseMessage({
    rail: "withdrawals",
    assetCode: "NGN",
  });
  const requirements: PaymentRequirements = {
    assetCodes: amount.isCashOut ? [sourceAsset, "NGN"] : [],
    unavailableMessage: isRemoved ? REMOVED_ACCOUNT_MESSAGE : pauseMessage,
  };
  const blocker = usePaymentBlocker(requirements);
  const review = useQuoteReview(liveQuote);
  const [reviewedAccount, setReviewedAccount] = useState<PayoutAccount>();

  function renderErrorBanner() {
    if (blocker) {
      return <PaymentBlockerBanner blocker={blocker} />;
    }
    if (isUnavailable) {
      return <SaveAccountBanner account={destination} />;
    }
    if (amount.error) {
      return <AmountErrorBanner error={amount.error} />;
    }
    return (
      liveQuote.error && (
        <QuoteErrorBanner
          liveQuote={liveQuote}
          minimumToAmount={limit?.minimumWithdrawalNgn}
          onUseAvailable={({ toAmount }) => amount.enterAmount(toAmount)}
        />
      )
    );
  }

  const errorBanner = renderErrorBanner();
  const isPriced = !amount.isCashOut || liveQuote.quote !== undefined;
  const whenRow = !amount.isCashOut && (
    <WhenRow
      returnRoute="Withdraw"
      timing={timing}
      cost={{ amount: amount.amountNgn, code: "NGN" }}
    />
  );
  const sharesRow = !timing && fontScale <= 1;

  return (
    <Screen
      title="Withdraw"
      gap={isCompact ? "sm" : "lg"}
      headerAction={
        limit && (
          <TextButton
            label="Max"
            disabled={![source.available, limit.remainingNgn].every(isPositive)}
            onPress={() => amount.enterMaximum(limit)}
          />
        )
      }
      terms={
        errorBanner ??
        (!timing && <WithdrawalTerms amount={amount} limit={limit} />)
      }
      footer={
        <>
          <AmountKeypad
            text={amount.text}
            decimals={FIAT_DECIMALS}
            onChangeText={amount.changeText}
          />
          {timing?.kind === "repeat" ? (
            <ReviewRepeatButton
              recurrence={timing.recurrence}
              payment={
                savedAccount && amount.meetsMinimum && !errorBanner
                  ? {
                      kind: "withdrawal",
                      bankAccountId: savedAccount.id,
                      narration: narration.trim() || null,
                      bankAccount: savedAccount,
                      amountNgn: amount.amountNgn,
                    }
                  : undefined
              }
            />
          ) : (
            <Button
              label="Review withdrawal"
              disabled={
                !account ||
                !amount.meetsMinimum ||
                !isPriced ||
                Boolean(errorBanner)
              }
              onPress={() => {
                setReviewedAccount(account);
                review.openReview();
              }}
            />
          )}
        </>
      }
    >
      <DestinationCard
        accounts={accounts}
        account={destination}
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
        onSelectSource={(assetCode) => onChange({ sourceAsset: assetCode })}
      />
      <NarrationField value={narration} onChangeText={setNarration}>
        {sharesRow && whenRow}
      </NarrationField>
      {!sharesRow && whenRow}
      {reviewedAccount && (
        <ConfirmWithdrawalSheet
          account={reviewedAccount}
          amount={amount}
          narration={narration.trim()}
          review={review}
          requirements={requirements}
        />
      )}
    </Screen>
  );
}
