import type { BankAccountResponse } from "@canji/api-client";

import { joinParts } from "@/utils/formatText";

import { BankMonogram } from "./BankMonogram";

/** The `ListRow` props that identify `account`. */
export function getAccountRowProps(account: BankAccountResponse) {
  return {
    leading: <BankMonogram bankName={account.bankName} />,
    title: account.accountName,
    subtitle: joinParts(account.bankName, account.accountNumber),
    subtitleLineCount: 2,
  };
}
