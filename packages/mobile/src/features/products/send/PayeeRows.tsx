import type { Payee } from "@canji/api-client";

import { AssetIcon } from "@/components/AssetIcon";
import {
  BankMonogram,
  BillerMonogram,
  PersonAvatar,
} from "@/components/Avatar";
import { ListRow } from "@/components/ListRow";

import { describePayee } from "./describePayee";

export type PayeeListProps = {
  payees: Payee[];
  onSelect: (payee: Payee) => void;
};

export function PayeeRows({ payees, onSelect }: PayeeListProps) {
  return payees.map((payee) => (
    <ListRow
      key={payee.counterpartyId}
      {...describePayee(payee)}
      subtitleLineCount={2}
      leading={<PayeeIcon payee={payee} />}
      hasChevron
      onPress={() => onSelect(payee)}
    />
  ));
}

function PayeeIcon({ payee: { nickname, destination } }: { payee: Payee }) {
  switch (destination.kind) {
    case "bank_account":
      return <BankMonogram bankName={destination.bankName} />;
    case "person":
      return (
        <PersonAvatar
          name={nickname ?? destination.displayName ?? destination.phone}
        />
      );
    case "address":
      return <AssetIcon code={destination.assetCode} />;
    case "bill":
      return <BillerMonogram providerName={destination.providerName} />;
  }
}
