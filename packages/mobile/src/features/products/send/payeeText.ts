import { ACCOUNT_NUMBER_LENGTH } from "@/features/money/bankAccounts/accountNumber";
import { removeInvisibleMarks } from "@/utils/formatText";
import { normalizePhone } from "@/utils/phone";

const NIGERIA_CALLING_CODE = "+234";
// No coin address is shorter.
const ADDRESS_PATTERN = /[a-z\d]{26}/i;
const NUMBER_PATTERN = /\+?\d(?:[ \u00a0()\-\u2010-\u2015]{0,3}\d)*/g;
// A pasted list must not start a lookup for each of its phone numbers.
const MAX_NUMBER_COUNT = 3;

export type ParsedPayeeText = {
  /** True if the server should look for a coin address in the text. */
  hasAddress: boolean;
  /** The phone numbers are in E.164 form. */
  phones: string[];
  accountNumbers: string[];
};

/** Finds what can be paid in typed text or a pasted message. */
export function parsePayeeText(rawText: string): ParsedPayeeText {
  const text = removeInvisibleMarks(rawText);
  if (ADDRESS_PATTERN.test(text)) {
    return { hasAddress: true, phones: [], accountNumbers: [] };
  }
  // Spaces can group the digits of one number, or separate it from an amount.
  const numbers = (text.match(NUMBER_PATTERN) ?? []).flatMap((match) =>
    (normalizePhone(match) ?? readAccountNumber(match))
      ? match
      : match.split(/\s+/),
  );
  return {
    hasAddress: false,
    phones: listDistinct(numbers.map((number) => normalizePhone(number))),
    accountNumbers: listDistinct(numbers.map(readAccountNumber)),
  };
}

/** Wallets such as OPay use the last ten digits of a phone number as the account number. */
function readAccountNumber(number: string): string | null {
  const digits = number.replace(/[^\d+]/g, "");
  if (digits.length === ACCOUNT_NUMBER_LENGTH && !digits.startsWith("+")) {
    return digits;
  }
  const phone = normalizePhone(number);
  return phone?.startsWith(NIGERIA_CALLING_CODE)
    ? phone.slice(NIGERIA_CALLING_CODE.length)
    : null;
}

function listDistinct(values: (string | null)[]): string[] {
  return [...new Set(values)]
    .filter((value) => value !== null)
    .slice(0, MAX_NUMBER_COUNT);
}
