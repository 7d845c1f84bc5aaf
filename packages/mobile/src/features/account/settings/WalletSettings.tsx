import {
  useListAddressBookEntriesQuery,
  useListBankAccountsQuery,
} from "@canji/api-client";
import { useState } from "react";

import { MenuGroup, MenuRow } from "@/components/Menu";
import { BaseCurrencySheet } from "@/features/account/baseCurrency/BaseCurrencySheet";
import { useAppNavigation } from "@/hooks/useAppNavigation";
import { useProfile } from "@/hooks/useProfile";

export function WalletSettings() {
  const navigation = useAppNavigation();
  const { baseCurrency } = useProfile();
  const bankAccountCount = useListBankAccountsQuery().data?.items.length;
  const addressCount = useListAddressBookEntriesQuery().data?.items.length;
  const [isPickingCurrency, setIsPickingCurrency] = useState(false);

  return (
    <MenuGroup>
      <MenuRow
        icon="globe"
        label="Base currency"
        value={baseCurrency}
        onPress={() => setIsPickingCurrency(true)}
      />
      <MenuRow
        icon="creditCard"
        label="Bank accounts"
        value={bankAccountCount ? String(bankAccountCount) : undefined}
        onPress={() => navigation.navigate("BankAccounts")}
      />
      <MenuRow
        icon="book"
        label="Address book"
        value={addressCount ? String(addressCount) : undefined}
        onPress={() => navigation.navigate("AddressBook")}
      />
      <MenuRow
        icon="calendar"
        label="Orders and repeats"
        onPress={() => navigation.navigate("ComingUp")}
      />
      <BaseCurrencySheet
        isOpen={isPickingCurrency}
        onClose={() => setIsPickingCurrency(false)}
      />
    </MenuGroup>
  );
}
