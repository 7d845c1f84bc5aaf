import { hasErrorCode, type ApiError } from "@canji/api-client";
import type { CountryCode } from "libphonenumber-js";
import * as z from "zod/mini";

import { describeError } from "@/utils/describeError";
import { normalizePhone } from "@/utils/phone";

const INVALID_MESSAGES = {
  email: "Enter an e-mail address like name@example.com.",
  phone: "Enter a valid phone number for this country.",
};

export const emailSchema = z.object({
  email: z.pipe(
    z.string().check(z.trim(), z.toLowerCase()),
    z.email(INVALID_MESSAGES.email),
  ),
});

export const contactsSchema = z
  .object({
    ...emailSchema.shape,
    region: z.custom<CountryCode>(),
    phone: z.string(),
  })
  .check(
    z.refine(({ phone, region }) => normalizePhone(phone, region) !== null, {
      path: ["phone"],
      error: INVALID_MESSAGES.phone,
    }),
  );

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
