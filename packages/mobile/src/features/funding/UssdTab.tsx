import {
  useCreateUssdRequestMutation,
  useGetUssdTermsQuery,
  useListBankAccountsQuery,
  useListBanksQuery,
  type Bank,
} from "@canji/api-client";
import type { ReactNode } from "react";

import { AmountInput } from "@/components/AmountInput";
import { AmountKeypad } from "@/components/AmountKeypad";
import { ErrorBanner, OfflineBanner } from "@/components/Banner";
import { Button } from "@/components/Button";
import { Screen } from "@/components/Screen";
import { SelectField } from "@/components/SelectField";
import { Column } from "@/components/Stack";
import { Text } from "@/components/Text";
import { BankMonogram } from "@/features/bankAccounts/BankMonogram";
import { usePaymentNavigation } from "@/features/payments/usePaymentNavigation";
import { useAppNavigation } from "@/hooks/useAppNavigation";
import { useIsOnline } from "@/hooks/useIsOnline";
import { FIAT_DECIMALS } from "@/utils/currencies";
import { Decimal, isPositive } from "@/utils/decimal";
import { formatAmount } from "@/utils/formatAmount";

type UssdTabProps = {
  methodControl: ReactNode;
  selectedBank: Bank | undefined;
  amountText: string;
  onChangeAmountText: (text: string) => void;
};

export function UssdTab({
  methodControl,
  selectedBank,
  amountText,
  onChangeAmountText,
}: UssdTabProps) {
  const navigation = useAppNavigation();
  const { openOutcome } = usePaymentNavigation();
  const isOnline = useIsOnline();
  const defaultBank = useDefaultUssdBank();
  const bank = selectedBank ?? defaultBank;
  const [createRequest, { isLoading, error, reset }] =
    useCreateUssdRequestMutation();

  function changeAmount(text: string) {
    reset();
    onChangeAmountText(text);
  }

  function openBankPicker() {
    reset();
    navigation.navigate("BankPicker", {
      returnRoute: "Fund",
      isUssdOnly: true,
    });
  }

  async function requestCode({ code: bankCode }: Bank) {
    const amount = Decimal(amountText).toFixed();
    const { data } = await createRequest({ ussdRequest: { bankCode, amount } });
    if (data) {
      openOutcome({ resourceType: "transaction", resourceId: data.id });
    }
  }

  return (
    <Screen
      title="Fund Naira"
      gap="md"
      footer={
        <>
          <AmountKeypad
            text={amountText}
            decimals={FIAT_DECIMALS}
            onChangeText={changeAmount}
          />
          <Button
            label={bank ? "Get USSD code" : "Choose your bank"}
            disabled={!isOnline || !isPositive(amountText)}
            isLoading={isLoading}
            onPress={() => (bank ? requestCode(bank) : openBankPicker())}
          />
        </>
      }
    >
      {methodControl}
      <SelectField
        label="Pay from"
        placeholder="Choose your bank"
        value={bank?.name}
        leading={bank && <BankMonogram bankName={bank.shortName} size={32} />}
        onPress={openBankPicker}
      />
      <Column flex={1} justify="center" gap="sm">
        <AmountInput
          label="Amount"
          text={amountText}
          code="NGN"
          decimals={FIAT_DECIMALS}
          onPaste={changeAmount}
        />
        <OfflineBanner />
        {isOnline && (error ? <ErrorBanner error={error} /> : <UssdTerms />)}
      </Column>
    </Screen>
  );
}

function UssdTerms() {
  const { data: terms } = useGetUssdTermsQuery();
  if (!terms) {
    return null;
  }
  const [minimum, maximum] = [terms.minimumNgn, terms.maximumNgn].map(
    (amount) => formatAmount(amount, "NGN", { precision: "compact" }),
  );
  return (
    <Text variant="caption" color="textMuted" align="center">
      {`${minimum} to ${maximum}, with no fee from Canji.\nYour code will work for ${terms.lifetimeMinutes} minutes.`}
    </Text>
  );
}

/** The bank of the user's default account, if it takes USSD payments. */
function useDefaultUssdBank(): Bank | undefined {
  const banks = useListBanksQuery().data?.items;
  const accounts = useListBankAccountsQuery().data?.items;
  const bankCode = accounts?.find((account) => account.isDefault)?.bankCode;
  return banks?.find((bank) => bank.code === bankCode && bank.supportsUssd);
}
