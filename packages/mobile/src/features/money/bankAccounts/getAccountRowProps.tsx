import { BankMonogram } from "@/components/Avatar";
import type { BankAccountDetails } from "@/routes/naira";
import { isolateText, joinParts } from "@/utils/formatText";

/** The `ListRow` props that identify `account`. */
export function getAccountRowProps(account: BankAccountDetails) {
  return {
    leading: <BankMonogram bankName={account.bankName} />,
    title: joinParts(
      account.nickname && isolateText(account.nickname),
      account.accountName,
    ),
    subtitle: joinParts(account.bankName, account.accountNumber),
    subtitleLineCount: 2,
  };
}
