import {
  toApiError,
  useListBankAccountsQuery,
  useResolveBankAccountQuery,
  useSaveBankAccountMutation,
} from "@canji/api-client";
import { zodResolver } from "@hookform/resolvers/zod";
import { skipToken } from "@reduxjs/toolkit/query/react";
import { getStringAsync } from "expo-clipboard";
import { useEffect, useState } from "react";
import { useForm, useWatch } from "react-hook-form";
import * as z from "zod/mini";

import { Banner, ErrorBanner, OfflineBanner } from "@/components/Banner";
import { Button } from "@/components/Button";
import { DiscardChangesSheet } from "@/components/DiscardChangesSheet";
import { FormTextField } from "@/components/FormTextField";
import { ToggleRow } from "@/components/Menu";
import { Screen } from "@/components/Screen";
import { SelectField } from "@/components/SelectField";
import { TextButton } from "@/components/TextButton";
import { useIsOnline } from "@/hooks/useIsOnline";
import type { ScreenProps } from "@/routes";

import { AccountLookupStatus } from "./AccountLookupStatus";
import { ACCOUNT_NUMBER_LENGTH, parseAccountNumber } from "./accountNumber";

const accountNumberSchema = z.object({
  numberText: z.string().check(
    z.superRefine((text, context) => {
      const { error } = parseAccountNumber(text);
      if (error) {
        context.addIssue(error);
      }
    }),
  ),
});

export function AddBankAccountScreen({
  navigation,
  route,
}: ScreenProps<"AddBankAccount">) {
  const { bank, isForWithdrawal } = route.params ?? {};
  const isOnline = useIsOnline();
  const hasOtherAccounts = Boolean(
    useListBankAccountsQuery().data?.items.length,
  );
  const [isDefault, setIsDefault] = useState(false);
  const { control, setValue } = useForm({
    resolver: zodResolver(accountNumberSchema),
    defaultValues: { numberText: "" },
    mode: "onTouched",
  });
  const numberText = useWatch({ control, name: "numberText" });
  const { accountNumber, error: numberError } = parseAccountNumber(numberText);
  const lookup = useResolveBankAccountQuery(
    bank && accountNumber ? { bankCode: bank.code, accountNumber } : skipToken,
  );
  const account = lookup.currentData;
  const [saveAccount, { data: savedAccount, isLoading, error, originalArgs }] =
    useSaveBankAccountMutation();
  const submittedAccount = originalArgs?.bankAccountRequest;
  const isEditedSinceSave =
    submittedAccount?.bankCode !== bank?.code ||
    submittedAccount?.accountNumber !== accountNumber;

  useEffect(() => {
    if (savedAccount && isForWithdrawal) {
      navigation.popTo(
        "Withdraw",
        { bankAccount: savedAccount },
        { merge: true },
      );
    } else if (savedAccount) {
      navigation.goBack();
    }
  }, [savedAccount, isForWithdrawal, navigation]);

  async function pasteNumber() {
    const text = await getStringAsync();
    setValue("numberText", parseAccountNumber(text).accountNumber ?? text, {
      shouldTouch: true,
      shouldValidate: true,
    });
  }

  return (
    <Screen
      title="Add bank account"
      footer={
        <Button
          label="Save account"
          disabled={!isOnline || !account}
          isLoading={isLoading}
          onPress={() =>
            account &&
            saveAccount({ bankAccountRequest: { ...account, isDefault } })
          }
        />
      }
    >
      <FormTextField
        control={control}
        name="numberText"
        label="Account number"
        placeholder={`${ACCOUNT_NUMBER_LENGTH} digits`}
        inputMode="numeric"
        autoComplete="off"
        autoFocus
        // An overlong number is wrong already, so its error does not wait for a blur.
        error={
          numberText.length > ACCOUNT_NUMBER_LENGTH ? numberError : undefined
        }
        trailing={<TextButton label="Paste" onPress={pasteNumber} />}
      />
      <SelectField
        label="Bank"
        placeholder="Choose a bank"
        value={bank?.name}
        onPress={() =>
          navigation.navigate("BankPicker", { returnRoute: "AddBankAccount" })
        }
      />
      <OfflineBanner message="We’ll check the account when you reconnect." />
      {isOnline && (
        <AccountLookupStatus
          account={account}
          error={lookup.error}
          isFetching={lookup.isFetching}
          onRetry={lookup.refetch}
        />
      )}
      {hasOtherAccounts && (
        <ToggleRow
          label="Use as my default account"
          value={isDefault}
          onChange={setIsDefault}
        />
      )}
      {!isEditedSinceSave && <SaveErrorBanner error={error} />}
      <DiscardChangesSheet hasChanges={numberText !== "" && !savedAccount} />
    </Screen>
  );
}

function SaveErrorBanner({ error }: { error: unknown }) {
  const { code, details } = toApiError(error);
  // Here the maximum is a count of accounts, not an amount.
  return code === "above_maximum" ? (
    <Banner
      tone="danger"
      message={`You can save up to ${details.limit} accounts. Remove one first.`}
    />
  ) : (
    <ErrorBanner error={error} />
  );
}
