import type { BankAccountResponse } from "@canji/api-client";

import { Button } from "@/components/Button";
import { OptionSheet } from "@/components/OptionSheet";
import type { SheetProps } from "@/components/Sheet";

import { getAccountRowProps } from "./getAccountRowProps";

type SavedAccountsSheetProps = SheetProps & {
  accounts: BankAccountResponse[];
  value: string | undefined;
  onSelect: (bankAccountId: string) => void;
  onAdd: () => void;
};

/** Picks one of the saved accounts by its id. */
export function SavedAccountsSheet({
  accounts,
  onAdd,
  ...sheetProps
}: SavedAccountsSheetProps) {
  const options = accounts.map((account) => ({
    value: account.id,
    ...getAccountRowProps(account),
  }));

  return (
    <OptionSheet {...sheetProps} options={options}>
      <Button
        label="Add another account"
        icon="plus"
        variant="secondary"
        onPress={onAdd}
      />
    </OptionSheet>
  );
}
