import type { BankAccountResponse } from "@canji/api-client";
import { useState } from "react";

import { ListRow } from "@/components/ListRow";
import { MenuGroup } from "@/components/Menu";
import { ListSkeleton } from "@/components/Skeleton";
import { Text } from "@/components/Text";
import { findSavedAccount } from "@/features/money/bankAccounts/findSavedAccount";
import { getAccountRowProps } from "@/features/money/bankAccounts/getAccountRowProps";
import { SavedAccountsSheet } from "@/features/money/bankAccounts/SavedAccountsSheet";
import { useAppNavigation } from "@/hooks/useAppNavigation";
import type { BankAccountDetails } from "@/routes/naira";
import { maxFontScales } from "@/theme";

type DestinationCardProps = {
  accounts: BankAccountResponse[];
  account: BankAccountDetails | undefined;
  onSelect: (bankAccountId: string) => void;
};

export function DestinationCard({
  accounts,
  account,
  onSelect,
}: DestinationCardProps) {
  const navigation = useAppNavigation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  return (
    <MenuGroup>
      {account ? (
        <ListRow
          {...getAccountRowProps(account)}
          isCompact
          trailing={
            <Text
              variant="labelStrong"
              color="link"
              maxFontSizeMultiplier={maxFontScales.inline}
            >
              Change
            </Text>
          }
          onPress={() => setIsSheetOpen(true)}
        />
      ) : (
        <ListSkeleton rowCount={1} />
      )}
      <SavedAccountsSheet
        title="Withdraw to"
        accounts={accounts}
        value={findSavedAccount(accounts, account)?.id}
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
        onSelect={onSelect}
        onAdd={() =>
          navigation.navigate("AddBankAccount", { isForWithdrawal: true })
        }
      />
    </MenuGroup>
  );
}
