import {
  hasErrorCode,
  useCreateUssdRequestMutation,
  useGetUssdTermsQuery,
  useListBankAccountsQuery,
  useListBanksQuery,
  type Bank,
  type UssdTermsResponse,
} from "@canji/api-client";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native";

import { AmountCaption } from "@/components/AmountCaption";
import { AmountInput } from "@/components/AmountInput";
import { AmountKeypad } from "@/components/AmountKeypad";
import { AmountShortcuts } from "@/components/AmountShortcuts";
import { BankMonogram } from "@/components/Avatar";
import { OfflineBanner } from "@/components/Banner";
import { Button } from "@/components/Button";
import { Chip } from "@/components/Chip";
import { Screen } from "@/components/Screen";
import { VStack, HStack } from "@/components/Stack";
import type { FiatEntry } from "@/features/money/amounts/useFiatEntry";
import { usePaymentNavigation } from "@/features/money/payments/usePaymentNavigation";
import { OverdueLoanBanner } from "@/features/products/loans/OverdueLoanBanner";
import { useHasOverdueLoan } from "@/features/products/loans/useLoanQueries";
import { useAppNavigation } from "@/hooks/useAppNavigation";
import { useIsCompactHeight } from "@/hooks/useIsCompactHeight";
import { useIsOnline } from "@/hooks/useIsOnline";
import { describeError } from "@/utils/describeError";
import { formatNaira } from "@/utils/formatAmount";

const SHORTCUTS = ["2000", "5000", "10000", "20000"].map((text) => ({
  label: formatNaira(text),
  text,
}));

type UssdTabProps = {
  methodControl: ReactNode;
  selectedBank: Bank | undefined;
  entry: FiatEntry;
};

export function UssdTab({ methodControl, selectedBank, entry }: UssdTabProps) {
  const navigation = useAppNavigation();
  const { openOutcome } = usePaymentNavigation();
  const isOnline = useIsOnline();
  const isCompact = useIsCompactHeight();
  // At a compact height a banner would push the amount out of view, so the caption warns instead.
  const loanWarning =
    useHasOverdueLoan() && isCompact
      ? "Your loan is overdue.\nThis deposit goes to it first."
      : undefined;
  const terms = useGetUssdTermsQuery().data;
  const defaultBank = useDefaultUssdBank();
  const bank = selectedBank ?? defaultBank;
  const [createRequest, { isLoading, error, reset }] =
    useCreateUssdRequestMutation();

  function changeAmount(text: string) {
    reset();
    entry.changeText(text);
  }

  function openBankPicker() {
    reset();
    navigation.navigate("BankPicker", {
      returnRoute: "Fund",
      isUssdOnly: true,
    });
  }

  async function requestCode({ code: bankCode }: Bank) {
    const { amount } = entry;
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
          <AmountShortcuts
            shortcuts={SHORTCUTS}
            text={entry.text}
            onChangeText={changeAmount}
          />
          <AmountKeypad
            text={entry.text}
            decimals={entry.decimals}
            onChangeText={changeAmount}
          />
          <Button
            label={bank ? "Get USSD code" : "Choose your bank"}
            disabled={!isOnline || (bank !== undefined && !entry.hasAmount)}
            isLoading={isLoading}
            onPress={() => (bank ? requestCode(bank) : openBankPicker())}
          />
        </>
      }
    >
      {methodControl}
      {!isCompact && <OverdueLoanBanner />}
      <VStack
        justify="center"
        gap={isCompact ? "xs" : "sm"}
        style={styles.amount}
      >
        <HStack justify="center">
          <BankChip bank={bank} onPress={openBankPicker} />
        </HStack>
        <AmountInput
          label="Amount"
          text={entry.text}
          code={entry.code}
          decimals={entry.decimals}
          hasError={hasErrorCode(error, "below_minimum", "above_maximum")}
          onPaste={changeAmount}
        />
        <OfflineBanner />
        {isOnline && (
          <AmountCaption
            helperText={terms ? describeTerms(terms) : ""}
            error={error ? describeError(error) : loanWarning}
          />
        )}
      </VStack>
    </Screen>
  );
}

function BankChip({
  bank,
  onPress,
}: {
  bank: Bank | undefined;
  onPress: () => void;
}) {
  return (
    <Chip
      label={bank ? `From ${bank.shortName}` : "From which bank?"}
      leading={bank && <BankMonogram bankName={bank.shortName} size={26} />}
      hasChevron
      onPress={onPress}
    />
  );
}

function describeTerms({
  minimumNgn,
  maximumNgn,
  lifetimeMinutes,
}: UssdTermsResponse): string {
  return `${formatNaira(minimumNgn)} to ${formatNaira(maximumNgn)}, with no fee from Canji.\nYour code will work for ${lifetimeMinutes} minutes.`;
}

/** The bank of the user's default account, if it takes USSD payments. */
function useDefaultUssdBank(): Bank | undefined {
  const banks = useListBanksQuery().data?.items;
  const accounts = useListBankAccountsQuery().data?.items;
  const bankCode = accounts?.find((account) => account.isDefault)?.bankCode;
  return banks?.find((bank) => bank.code === bankCode && bank.supportsUssd);
}

const styles = StyleSheet.create({ amount: { flexGrow: 1 } });
