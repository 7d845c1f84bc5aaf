import type { BankAccountResponse } from "@canji/api-client";

import type { BankAccountDetails } from "@/routes/naira";

export function findSavedAccount(
  accounts: BankAccountResponse[],
  details: BankAccountDetails | undefined,
): BankAccountResponse | undefined {
  return accounts.find(
    ({ bankCode, accountNumber }) =>
      bankCode === details?.bankCode && accountNumber === details.accountNumber,
  );
}
