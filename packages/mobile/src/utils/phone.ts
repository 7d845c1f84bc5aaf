import {
  parsePhoneNumberFromString,
  type CountryCode,
} from "libphonenumber-js";

export const DEFAULT_REGION: CountryCode = "NG";

/** Returns the E.164 form of `text`, or null if it is not a valid number. */
export function normalizePhone(
  text: string,
  region: CountryCode = DEFAULT_REGION,
): string | null {
  const phone = parsePhoneNumberFromString(text, region);
  return phone?.isValid() ? phone.number : null;
}

/** "+234 803 123 4567" */
export function formatPhone(phone: string): string {
  return (
    parsePhoneNumberFromString(phone, DEFAULT_REGION)?.formatInternational() ??
    phone
  );
}

/** "0803 123 4567" */
export function formatNationalPhone(phone: string): string {
  return (
    parsePhoneNumberFromString(phone, DEFAULT_REGION)?.formatNational() ?? phone
  );
}
