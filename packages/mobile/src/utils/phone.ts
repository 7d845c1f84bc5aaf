import {
  parsePhoneNumberFromString,
  type CountryCode,
} from "libphonenumber-js/mobile";
import mobileExamples from "libphonenumber-js/mobile/examples";

export const DEFAULT_REGION: CountryCode = "NG";

/** Returns the E.164 form of `text`, or null if it is not a valid mobile number. */
export function normalizePhone(
  text: string,
  region: CountryCode = DEFAULT_REGION,
): string | null {
  const phone = parsePhoneNumberFromString(text, region);
  return phone?.isValid() ? phone.number : null;
}

/** Names what is wrong with a text that `normalizePhone` rejects. */
export function describeInvalidPhone(
  text: string,
  region: CountryCode = DEFAULT_REGION,
): string {
  const phone = parsePhoneNumberFromString(text, region);
  if (!phone) {
    return "Enter a mobile number.";
  }
  const { country = region, countryCallingCode, nationalNumber } = phone;
  const example = mobileExamples[country];
  // The parser leaves the trunk prefix on a number that is too short.
  const digits = example.startsWith("0")
    ? nationalNumber
    : nationalNumber.replace(/^0/, "");
  // If the number is valid at the example's length, then only its length is wrong.
  const resizedNumber =
    digits.slice(0, example.length) + example.slice(digits.length);
  if (normalizePhone(`+${countryCallingCode}${resizedNumber}`) === null) {
    return "That isn’t a mobile number. Landlines and service numbers won’t work.";
  }
  return digits.length > example.length
    ? "That number has too many digits."
    : "That number has too few digits.";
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

/** A Nigerian number as people say it, and any other with its country code. */
export function formatContactPhone(phone: string): string {
  return parsePhoneNumberFromString(phone)?.country === DEFAULT_REGION
    ? formatNationalPhone(phone)
    : formatPhone(phone);
}
