import { isFuture } from "date-fns/isFuture";
import * as z from "zod/mini";

import { parseDateText } from "@/utils/dateInput";
import { idNumberSchema } from "@/utils/idNumber";

export const verificationSchema = z.object({
  legalName: z
    .string()
    .check(z.trim(), z.regex(/\S\s+\S/, "Enter your first name and surname.")),
  dateOfBirth: z.pipe(
    z.pipe(z.string(), z.transform(parseDateText)),
    z
      .string("Enter the day, month and year, like 31/01/1995.")
      .check(
        z.refine(
          (date) => !isFuture(date),
          "Enter the year you were born, in 4 digits.",
        ),
      ),
  ),
  idType: z.enum(["bvn", "nin"]),
  idNumber: idNumberSchema,
});

export type VerificationInput = z.input<typeof verificationSchema>;
export type VerificationOutput = z.output<typeof verificationSchema>;
