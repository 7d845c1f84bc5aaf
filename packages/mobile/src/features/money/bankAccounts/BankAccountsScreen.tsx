import {
  useListBankAccountsQuery,
  type BankAccountResponse,
} from "@canji/api-client";
import { useState } from "react";

import { OfflineBanner } from "@/components/Banner";
import { Button } from "@/components/Button";
import { EmptyState } from "@/components/EmptyState";
import { ListRow } from "@/components/ListRow";
import { MenuGroup } from "@/components/Menu";
import { QueryView } from "@/components/QueryView";
import { Screen } from "@/components/Screen";
import { ListSkeleton } from "@/components/Skeleton";
import { StatusTag } from "@/components/StatusTag";
import { Text } from "@/components/Text";
import { useIsOnline } from "@/hooks/useIsOnline";
import type { ScreenProps } from "@/routes";

import { BankAccountSheet } from "./BankAccountSheet";
import { getAccountRowProps } from "./getAccountRowProps";

export function BankAccountsScreen({
  navigation,
}: ScreenProps<"BankAccounts">) {
  const isOnline = useIsOnline();
  const query = useListBankAccountsQuery();
  const [selectedAccount, setSelectedAccount] = useState<BankAccountResponse>();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const addAction = {
    label: "Add bank account",
    disabled: !isOnline,
    onPress: () => navigation.navigate("AddBankAccount"),
  };

  function renderAccount(account: BankAccountResponse) {
    return (
      <ListRow
        key={account.id}
        {...getAccountRowProps(account)}
        trailing={
          account.isDefault ? (
            <StatusTag label="Default" tone="info" />
          ) : undefined
        }
        hasChevron={!account.isDefault}
        onPress={() => {
          setSelectedAccount(account);
          setIsSheetOpen(true);
        }}
      />
    );
  }

  return (
    <Screen
      title="Bank accounts"
      onRefresh={query.refetch}
      footer={query.data?.items.length ? <Button {...addAction} /> : undefined}
    >
      <OfflineBanner message="You can change your accounts when you reconnect." />
      <QueryView
        query={query}
        subject="your bank accounts"
        skeleton={<ListSkeleton rowCount={2} />}
      >
        {({ items }) =>
          items.length === 0 ? (
            <EmptyState
              symbol="bank"
              title="No bank accounts yet"
              message="Save an account once, then withdraw to it in two taps."
              action={addAction}
            />
          ) : (
            <>
              <Text color="textMuted">
                Withdrawals go to your default account unless you choose
                another.
              </Text>
              <MenuGroup>{items.map(renderAccount)}</MenuGroup>
            </>
          )
        }
      </QueryView>
      {selectedAccount && (
        <BankAccountSheet
          account={selectedAccount}
          isOpen={isSheetOpen}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </Screen>
  );
}
