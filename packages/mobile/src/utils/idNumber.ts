import * as z from "zod/mini";

export const ID_NUMBER_LENGTH = 11;

const ID_NUMBER_PATTERN = new RegExp(`^\\d{${ID_NUMBER_LENGTH}}$`);

/** A BVN or NIN. */
export const idNumberSchema = z.string().check(
  z.overwrite((text) => text.replace(/[\s-]/g, "")),
  z.regex(ID_NUMBER_PATTERN, `Enter exactly ${ID_NUMBER_LENGTH} digits.`),
);
