import type { BankAccountResponse } from "@canji/api-client";

import { OfflineBanner } from "@/components/Banner";
import { Button } from "@/components/Button";
import { EmptyState } from "@/components/EmptyState";
import { ListRow } from "@/components/ListRow";
import { MenuGroup } from "@/components/Menu";
import { Screen } from "@/components/Screen";
import { Text } from "@/components/Text";
import { TextButton } from "@/components/TextButton";
import { getAccountRowProps } from "@/features/money/bankAccounts/getAccountRowProps";
import { useAppNavigation } from "@/hooks/useAppNavigation";

const QUESTION = "Where should we send it?";

type DestinationStepProps = {
  accounts: BankAccountResponse[];
  onSelect: (account: BankAccountResponse) => void;
};

/** Asks a user who has no default account which one to pay. */
export function DestinationStep({ accounts, onSelect }: DestinationStepProps) {
  const navigation = useAppNavigation();

  function addAccount() {
    navigation.navigate("AddBankAccount", { isForWithdrawal: true });
  }

  if (accounts.length === 0) {
    return (
      <Screen title="Withdraw">
        <OfflineBanner />
        <EmptyState
          symbol="bank"
          title={QUESTION}
          message="Add any Nigerian bank account. Withdrawals are free, and most arrive within a minute."
          action={{ label: "Add bank account", onPress: addAccount }}
        />
      </Screen>
    );
  }
  return (
    <Screen
      title="Withdraw"
      footer={
        <Button
          label="Add another account"
          icon="plus"
          variant="secondary"
          onPress={addAccount}
        />
      }
    >
      <OfflineBanner />
      <Text role="heading" variant="heading">
        {QUESTION}
      </Text>
      <MenuGroup>
        {accounts.map((account) => (
          <ListRow
            key={account.id}
            {...getAccountRowProps(account)}
            hasChevron
            onPress={() => onSelect(account)}
          />
        ))}
      </MenuGroup>
      <TextButton
        label="Set a default account"
        onPress={() => navigation.navigate("BankAccounts")}
      />
    </Screen>
  );
}
