import {
  useListBankAccountsQuery,
  useResolveBankAccountQuery,
  useSaveBankAccountMutation,
  type ResolvedAccount,
} from "@canji/api-client";
import { zodResolver } from "@hookform/resolvers/zod";
import { skipToken } from "@reduxjs/toolkit/query/react";
import { getStringAsync } from "expo-clipboard";
import { useEffect, useState } from "react";
import { useForm, useWatch } from "react-hook-form";
import * as z from "zod/mini";

import { BankMonogram } from "@/components/Avatar";
import { OfflineBanner } from "@/components/Banner";
import { Button } from "@/components/Button";
import { DiscardChangesSheet } from "@/components/DiscardChangesSheet";
import { FormTextField } from "@/components/FormTextField";
import { ToggleRow } from "@/components/Menu";
import { Screen } from "@/components/Screen";
import { SelectField } from "@/components/SelectField";
import { Text } from "@/components/Text";
import { TextButton } from "@/components/TextButton";
import { NicknameField } from "@/features/money/nicknames/NicknameField";
import { SaveErrorBanner } from "@/features/money/nicknames/SaveErrorBanner";
import { useIsOnline } from "@/hooks/useIsOnline";
import type { ScreenProps } from "@/routes";
import type { BankAccountDetails } from "@/routes/naira";

import { AccountLookupStatus } from "./AccountLookupStatus";
import { ACCOUNT_NUMBER_LENGTH, parseAccountNumber } from "./accountNumber";

// The server enforces the same limit.
const MAX_BANK_ACCOUNT_COUNT = 20;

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
  const {
    bank,
    isForWithdrawal,
    sourceAsset,
    cashOutAsset,
    accountNumber: initialNumber = "",
  } = route.params ?? {};
  const isOnline = useIsOnline();
  const loadedAccounts = useListBankAccountsQuery().data?.items;
  const savedAccounts = loadedAccounts ?? [];
  const isFull = savedAccounts.length >= MAX_BANK_ACCOUNT_COUNT;
  const [isSaveChosen, setIsSaveChosen] = useState(true);
  const savesAccount = !isForWithdrawal || (isSaveChosen && !isFull);
  const [unsavedAccount, setUnsavedAccount] = useState<BankAccountDetails>();
  const [nickname, setNickname] = useState("");
  const [isDefault, setIsDefault] = useState(false);
  const { control, setValue } = useForm({
    resolver: zodResolver(accountNumberSchema),
    defaultValues: { numberText: initialNumber },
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

  const chosenAccount = savedAccount ?? unsavedAccount;

  useEffect(() => {
    if (chosenAccount && isForWithdrawal) {
      // If Withdraw is not in the stack, popTo replaces this screen with it.
      navigation.popTo(
        "Withdraw",
        { bankAccount: chosenAccount, ...(sourceAsset && { sourceAsset }) },
        { merge: true },
      );
    } else if (savedAccount && cashOutAsset) {
      navigation.popTo("CashOut", {
        assetCode: cashOutAsset,
        bankAccountId: savedAccount.id,
      });
    } else if (chosenAccount) {
      navigation.goBack();
    }
  }, [
    cashOutAsset,
    chosenAccount,
    isForWithdrawal,
    navigation,
    savedAccount,
    sourceAsset,
  ]);

  function submitAccount(resolvedAccount: ResolvedAccount) {
    if (savesAccount) {
      void saveAccount({
        bankAccountRequest: { ...resolvedAccount, isDefault, nickname },
      });
    } else {
      setUnsavedAccount({ ...resolvedAccount, canBeUnsaved: true });
    }
  }

  async function pasteNumber() {
    const text = await getStringAsync();
    setValue("numberText", parseAccountNumber(text).accountNumber ?? text, {
      shouldTouch: true,
      shouldValidate: true,
    });
  }

  return (
    <Screen
      title={isForWithdrawal ? "To a bank account" : "Add bank account"}
      footer={
        <Button
          label={isForWithdrawal ? "Continue" : "Save account"}
          disabled={!isOnline || !account}
          isLoading={isLoading}
          onPress={() => account && submitAccount(account)}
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
        autoFocus={initialNumber === ""}
        // An overlong number is wrong already, so its error does not wait for a blur.
        error={
          numberText.length > ACCOUNT_NUMBER_LENGTH ? numberError : undefined
        }
        trailing={<TextButton label="Paste" onPress={pasteNumber} />}
      />
      <SelectField
        label="Bank"
        placeholder="Choose a bank"
        value={bank?.shortName}
        leading={bank && <BankMonogram bankName={bank.shortName} size={32} />}
        onPress={() =>
          navigation.navigate("BankPicker", { returnRoute: "AddBankAccount" })
        }
      />
      {(isOnline || account) && (
        <AccountLookupStatus
          account={account}
          error={lookup.error}
          isFetching={lookup.isFetching}
          onRetry={lookup.refetch}
        />
      )}
      <OfflineBanner
        message={
          account
            ? "You can go on when you reconnect."
            : "We’ll check the account when you reconnect."
        }
      />
      {account && isForWithdrawal && (
        <ToggleRow
          label="Save for next time"
          description={
            isFull
              ? `You already have ${MAX_BANK_ACCOUNT_COUNT} saved accounts.`
              : undefined
          }
          value={savesAccount}
          disabled={isFull}
          onChange={setIsSaveChosen}
        />
      )}
      {account && savesAccount && loadedAccounts?.length === 0 && (
        <Text variant="caption" color="textMuted">
          Your first saved account becomes the default.
        </Text>
      )}
      {account && savesAccount && (
        <NicknameField
          label="Nickname (optional)"
          value={nickname}
          onChangeText={setNickname}
        />
      )}
      {account && savesAccount && savedAccounts.length > 0 && (
        <ToggleRow
          label="Use as my default account"
          value={isDefault}
          onChange={setIsDefault}
        />
      )}
      {!isEditedSinceSave && <SaveErrorBanner error={error} />}
      <DiscardChangesSheet
        hasChanges={numberText !== initialNumber && !chosenAccount}
      />
    </Screen>
  );
}
