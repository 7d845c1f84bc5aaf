import {
  useDeleteBankAccountMutation,
  useSetDefaultBankAccountMutation,
  type BankAccountResponse,
} from "@canji/api-client";
import { useState } from "react";

import { ErrorBanner } from "@/components/Banner";
import { Button } from "@/components/Button";
import { ConfirmActionSheet } from "@/components/ConfirmActionSheet";
import { DetailList, DetailRow } from "@/components/DetailList";
import { MenuGroup, MenuRow } from "@/components/Menu";
import { Sheet } from "@/components/Sheet";
import { useAppNavigation } from "@/hooks/useAppNavigation";
import { useIsOnline } from "@/hooks/useIsOnline";
import { useToast } from "@/hooks/useToast";
import { joinParts } from "@/utils/formatText";

import { describeBankAccount } from "./accountNumber";

type BankAccountSheetProps = {
  account: BankAccountResponse;
  isOpen: boolean;
  onClose: () => void;
};

export function BankAccountSheet({
  account,
  isOpen,
  onClose,
}: BankAccountSheetProps) {
  const navigation = useAppNavigation();
  const isOnline = useIsOnline();
  const showToast = useToast();
  const [setDefault, { isLoading, error, reset }] =
    useSetDefaultBankAccountMutation();
  const [isRemovalOpen, setIsRemovalOpen] = useState(false);

  function closeSheet() {
    reset();
    onClose();
  }

  function editNickname() {
    const { counterpartyId, nickname, accountName, bankName } = account;
    closeSheet();
    navigation.navigate("Nickname", {
      counterpartyId,
      nickname,
      description: joinParts(accountName, bankName),
    });
  }

  async function makeDefault() {
    const { data } = await setDefault({ bankAccountId: account.id });
    if (data) {
      closeSheet();
      showToast("Default account changed");
    }
  }

  return (
    <>
      <Sheet
        title={joinParts(account.nickname, account.bankName)}
        isOpen={isOpen}
        onClose={closeSheet}
      >
        <DetailList>
          <DetailRow label="Name" value={account.accountName} />
          <DetailRow
            label="Account number"
            value={account.accountNumber}
            copyText={account.accountNumber}
          />
        </DetailList>
        <MenuGroup>
          <MenuRow
            icon="edit"
            label={account.nickname ? "Change nickname" : "Add nickname"}
            onPress={editNickname}
          />
        </MenuGroup>
        <ErrorBanner error={error} />
        <Button
          label="Withdraw to this account"
          disabled={!isOnline}
          onPress={() =>
            navigation.navigate("Withdraw", { bankAccount: account })
          }
        />
        {!account.isDefault && (
          <Button
            label="Make it my default"
            variant="secondary"
            disabled={!isOnline}
            isLoading={isLoading}
            onPress={makeDefault}
          />
        )}
        <Button
          label="Remove"
          variant="danger"
          disabled={!isOnline}
          onPress={() => {
            closeSheet();
            setIsRemovalOpen(true);
          }}
        />
      </Sheet>
      <RemovalSheet
        account={account}
        isOpen={isRemovalOpen}
        onClose={() => setIsRemovalOpen(false)}
      />
    </>
  );
}

function RemovalSheet({ account, isOpen, onClose }: BankAccountSheetProps) {
  const showToast = useToast();
  const [deleteAccount, { isLoading, error, reset }] =
    useDeleteBankAccountMutation();

  async function removeAccount() {
    const result = await deleteAccount({ bankAccountId: account.id });
    if (!result.error) {
      onClose();
      showToast("Account removed");
    }
  }

  return (
    <ConfirmActionSheet
      title="Remove this account?"
      message={`Any repeats or automatic cash-outs to ${describeBankAccount(account)} will stop. Anything already on its way will still go there.`}
      confirmLabel="Remove account"
      isOpen={isOpen}
      isLoading={isLoading}
      error={error}
      onConfirm={removeAccount}
      onClose={() => {
        reset();
        onClose();
      }}
    />
  );
}
