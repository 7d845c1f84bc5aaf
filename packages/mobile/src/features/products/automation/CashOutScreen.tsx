import {
  useListBankAccountsQuery,
  type AssetCode,
  type BankAccountResponse,
  type InstructionOverview,
} from "@canji/api-client";
import { useState } from "react";

import { BankMonogram } from "@/components/Avatar";
import { Button } from "@/components/Button";
import { DetailRow } from "@/components/DetailList";
import { EmptyState } from "@/components/EmptyState";
import { IconList } from "@/components/IconList";
import { QueryView } from "@/components/QueryView";
import { Screen } from "@/components/Screen";
import { SelectField } from "@/components/SelectField";
import { TextField } from "@/components/TextField";
import { useDailyLimit } from "@/features/money/amounts/useDailyLimit";
import { describeBankAccount } from "@/features/money/bankAccounts/accountNumber";
import { SavedAccountsSheet } from "@/features/money/bankAccounts/SavedAccountsSheet";
import { ConfirmPaymentSheet } from "@/features/money/payments/ConfirmPaymentSheet";
import { PaymentBlockerBanner } from "@/features/money/payments/PaymentBlockerBanner";
import { usePaymentBlocker } from "@/features/money/payments/usePaymentBlocker";
import { useAppNavigation } from "@/hooks/useAppNavigation";
import type { RootParamList, ScreenProps } from "@/routes";
import { parseAmountText } from "@/utils/amountInput";
import { FIAT_DECIMALS, getAssetName } from "@/utils/currencies";
import { isPositive } from "@/utils/decimal";
import { formatNaira, formatPercent } from "@/utils/formatAmount";

import { CashOutTerms } from "./InstructionTerms";
import { ApprovalNote } from "./TermsCard";
import { formatPrice } from "./triggerPrice";
import { useCurrentPrice } from "./useCurrentPrice";
import { useOverview } from "./useOverview";

const TITLE = "Cash out automatically";

export function CashOutScreen({ navigation, route }: ScreenProps<"CashOut">) {
  const overviewQuery = useOverview();
  const accountsQuery = useListBankAccountsQuery();
  const overview = overviewQuery.data;
  const [defaultAccount, ...otherAccounts] = accountsQuery.data?.items ?? [];

  if (overview && defaultAccount) {
    return (
      <CashOutForm
        {...route.params}
        overview={overview}
        accounts={[defaultAccount, ...otherAccounts]}
      />
    );
  }
  return (
    <Screen title={TITLE}>
      <QueryView<unknown>
        query={overview ? accountsQuery : overviewQuery}
        subject="your accounts"
      >
        {() => (
          <EmptyState
            symbol="bank"
            title="Where should we send it?"
            message="Add the bank account that your deposits will be paid to."
            action={{
              label: "Add bank account",
              onPress: () => navigation.navigate("AddBankAccount"),
            }}
          />
        )}
      </QueryView>
    </Screen>
  );
}

type CashOutFormProps = RootParamList["CashOut"] & {
  overview: InstructionOverview;
  /** The default account is first. */
  accounts: [BankAccountResponse, ...BankAccountResponse[]];
};

function CashOutForm({
  assetCode,
  bankAccountId,
  overview,
  accounts,
}: CashOutFormProps) {
  const navigation = useAppNavigation();
  const savedRule = overview.cashOutRules.find(
    (rule) => rule.assetCode === assetCode,
  );
  const accountId = bankAccountId ?? savedRule?.bankAccountId;
  const [rateText, setRateText] = useState(savedRule?.minimumRateNgn ?? "");
  const [isReviewing, setIsReviewing] = useState(false);
  const currentPrice = useCurrentPrice({ assetCode, currency: "NGN" });
  const requirements = { assetCodes: [assetCode] };
  const blocker = usePaymentBlocker(requirements);

  const account = accounts.find(({ id }) => id === accountId) ?? accounts[0];
  const rate = parseAmountText(rateText.trim() || "0", "NGN", FIAT_DECIMALS);
  const minimumRateNgn =
    "amount" in rate && isPositive(rate.amount) ? rate.amount : null;
  const fee = formatPercent(overview.rules.tradeFeePct);

  return (
    <Screen
      title={TITLE}
      footer={
        <Button
          label="Review cash-out"
          disabled={"error" in rate || blocker !== undefined}
          onPress={() => setIsReviewing(true)}
        />
      }
    >
      <PaymentBlockerBanner blocker={blocker} />
      <AccountField
        accounts={accounts}
        account={account}
        onSelect={(id) => navigation.setParams({ bankAccountId: id })}
        onAdd={() =>
          navigation.navigate("AddBankAccount", { cashOutAsset: assetCode })
        }
      />
      <TextField
        label={`Lowest Naira rate for 1 ${assetCode} (optional)`}
        placeholder="Any rate"
        inputMode="decimal"
        autoComplete="off"
        value={rateText}
        helperText={
          currentPrice
            ? `It’s ${formatPrice(currentPrice, "NGN")} now, before the ${fee} fee.`
            : undefined
        }
        error={"error" in rate ? rate.error : undefined}
        onChangeText={setRateText}
      />
      <CashOutSteps
        assetCode={assetCode}
        hasMinimumRate={minimumRateNgn !== null}
      />
      <ConfirmPaymentSheet
        title="Confirm automatic cash-out"
        isOpen={isReviewing}
        requirements={requirements}
        payment={{
          path: "/v1/cash-out-rules",
          body: { assetCode, bankAccountId: account.id, minimumRateNgn },
          resourceType: "instruction",
          description: `Cash out ${getAssetName(assetCode)} to ${describeBankAccount(account)}`,
        }}
        onClose={() => setIsReviewing(false)}
      >
        <CashOutTerms
          rule={{ assetCode, bankAccount: account, minimumRateNgn }}
          isAlwaysVisible
        >
          <DetailRow label="Fee each time" value={fee} />
        </CashOutTerms>
        <ApprovalNote>
          {
            "Your PIN approves each of these payouts.\nYou can stop them at any time."
          }
        </ApprovalNote>
      </ConfirmPaymentSheet>
    </Screen>
  );
}

type AccountFieldProps = {
  accounts: BankAccountResponse[];
  account: BankAccountResponse;
  onSelect: (bankAccountId: string) => void;
  onAdd: () => void;
};

function AccountField({
  accounts,
  account,
  onSelect,
  onAdd,
}: AccountFieldProps) {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <SelectField
        label="Pay to"
        placeholder="Choose an account"
        leading={<BankMonogram bankName={account.bankName} size={32} />}
        value={describeBankAccount(account)}
        helperText={account.accountName}
        onPress={() => setIsOpen(true)}
      />
      <SavedAccountsSheet
        title="Pay to"
        accounts={accounts}
        value={account.id}
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        onSelect={onSelect}
        onAdd={onAdd}
      />
    </>
  );
}

function CashOutSteps({
  assetCode,
  hasMinimumRate,
}: {
  assetCode: AssetCode;
  hasMinimumRate: boolean;
}) {
  const limit = useDailyLimit("NGN").data;
  const bounds = limit
    ? `under ${formatNaira(limit.minimumWithdrawalNgn)} or over your ${formatNaira(limit.limitNgn)} a day`
    : "under the minimum or over your daily limit";
  return (
    <IconList
      items={[
        {
          icon: "receive",
          title: `${getAssetName(assetCode)} arrives`,
          subtitle: "From any wallet outside Canji",
        },
        {
          icon: "arrowUp",
          title: "We sell it and pay your bank",
          subtitle: "As soon as the network confirms it",
        },
        {
          icon: "bell",
          title: "Or we keep it and tell you",
          subtitle: `If it’s ${hasMinimumRate ? "below your rate, " : ""}${bounds}`,
        },
      ]}
    />
  );
}
