import { hasErrorCode, type ApiError } from "@canji/api-client";
import type { CountryCode } from "libphonenumber-js/mobile";
import * as z from "zod/mini";

import { describeError } from "@/utils/describeError";
import { describeInvalidPhone, normalizePhone } from "@/utils/phone";

const INVALID_MESSAGES = {
  email: "Enter an e-mail address like name@example.com.",
  phone: "Enter a mobile number for this country.",
};

/** Smart punctuation types a curly apostrophe, which no address has. */
function normalizeEmail(text: string): string {
  return text.trim().toLowerCase().replace(/[‘’ʼ]/g, "'");
}

export const emailSchema = z.object({
  email: z.pipe(
    z.string().check(z.overwrite(normalizeEmail)),
    z.email(INVALID_MESSAGES.email),
  ),
});

/** The schema's output is an E.164 mobile number. */
export function createPhoneSchema(region: CountryCode) {
  return z.object({
    phone: z.string().check(
      z.overwrite((text) => normalizePhone(text, region) ?? text),
      z.refine((text) => normalizePhone(text, region) !== null, {
        error: ({ input }) => describeInvalidPhone(String(input), region),
      }),
    ),
  });
}

/** Describes the server's error if it concerns `field`. Its checks are stricter than the app's. */
export function describeContactError(
  error: ApiError | undefined,
  field: keyof typeof INVALID_MESSAGES,
): string | undefined {
  if (error?.details.field !== field) {
    return undefined;
  }
  return hasErrorCode(error, "validation_failed")
    ? INVALID_MESSAGES[field]
    : describeError(error);
}
