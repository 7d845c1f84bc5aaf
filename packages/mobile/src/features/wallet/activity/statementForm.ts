import { endOfMonth } from "date-fns/endOfMonth";
import { format } from "date-fns/format";
import { isFuture } from "date-fns/isFuture";
import { parseISO } from "date-fns/parseISO";
import { startOfMonth } from "date-fns/startOfMonth";
import { subMonths } from "date-fns/subMonths";
import * as z from "zod/mini";

import { parseDateText } from "@/utils/dateInput";

const dateField = z.pipe(
  z.pipe(z.string(), z.transform(parseDateText)),
  z
    .string("Enter a real date, like 31/01/2026.")
    .check(
      z.refine(
        (date) => !isFuture(parseISO(date)),
        "Enter today or an earlier date.",
      ),
    ),
);

export const statementSchema = z
  .object({
    fromDate: dateField,
    toDate: dateField,
  })
  .check(
    z.refine(({ fromDate, toDate }) => fromDate <= toDate, {
      path: ["toDate"],
      error: "This is before the first day.",
    }),
  );

function createPeriod(label: string, from: Date, to: Date) {
  return {
    label,
    dates: {
      fromDate: format(from, "dd/MM/yyyy"),
      toDate: format(to, "dd/MM/yyyy"),
    },
  };
}

/** The first period is the default. */
export function listPeriods(today: Date) {
  const lastMonth = subMonths(today, 1);
  return [
    createPeriod("This month", startOfMonth(today), today),
    createPeriod("Last month", startOfMonth(lastMonth), endOfMonth(lastMonth)),
    createPeriod("6 months", subMonths(today, 6), today),
  ] as const;
}
