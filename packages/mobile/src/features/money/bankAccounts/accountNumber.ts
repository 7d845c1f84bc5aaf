import type { ResolvedAccount } from "@canji/api-client";

import { maskNumber, removeInvisibleMarks } from "@/utils/formatText";

export const ACCOUNT_NUMBER_LENGTH = 10;
// The pattern matches spaces, hyphens and Unicode dashes.
const SEPARATOR_PATTERN = /[\s\-\u2010-\u2015]/g;

/** Empty text sets neither field. `error` is text for the user. */
type ParsedAccountNumber = { accountNumber?: string; error?: string };

/** Reads an account number, also from a message such as "GTBank 012 345 6789". */
export function parseAccountNumber(text: string): ParsedAccountNumber {
  if (text === "") {
    return {};
  }
  const [digits = "", ...otherNumbers] =
    removeInvisibleMarks(text).replace(SEPARATOR_PATTERN, "").match(/\d+/g) ??
    [];

  if (otherNumbers.length > 0) {
    return { error: "Enter only the account number." };
  }
  if (digits.length === ACCOUNT_NUMBER_LENGTH) {
    return { accountNumber: digits };
  }
  const phonePrefix = /^(0|234)[789][01]\d{8}$/.exec(digits)?.[1];
  return {
    error: phonePrefix
      ? `If the account uses a phone number, leave out the first ${phonePrefix}.`
      : `Account numbers have ${ACCOUNT_NUMBER_LENGTH} digits. This has ${digits.length}.`,
  };
}

/** "012 345 6789" */
export function groupAccountNumber(accountNumber: string): string {
  return accountNumber.replace(/^(\d{3})(\d{3})/, "$1 $2 ");
}

/** "GTBank ··6789" */
export function describeBankAccount({
  bankName,
  accountNumber,
}: Pick<ResolvedAccount, "bankName" | "accountNumber">): string {
  return `${bankName} ${maskNumber(accountNumber)}`;
}
