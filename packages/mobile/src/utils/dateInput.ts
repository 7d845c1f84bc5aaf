import { isValid } from "date-fns/isValid";
import { parse } from "date-fns/parse";

import { formatIsoDate } from "./calendar";

const DATE_FORMATS = [
  "d M yy",
  "d M yyyy",
  // A number pad has no separator key, so an edited date can lack one or both.
  "ddMMyyyy",
  "dd MMyyyy",
  "ddMM yyyy",
  "d MMMM yyyy",
  "yyyy M d",
];
const MIN_YEAR = 1900;

/** Reads a day-first or ISO date with any separators. Returns "2027-01-31", or null. */
export function parseDateText(text: string): string | null {
  const spacedText = text.replace(/[\s/.,-]+/g, " ").trim();
  const date = DATE_FORMATS.map((dateFormat) =>
    parse(spacedText, dateFormat, new Date()),
  ).find(
    (candidate) => isValid(candidate) && candidate.getFullYear() >= MIN_YEAR,
  );
  return date ? formatIsoDate(date) : null;
}

/** Adds the slashes that a number pad cannot type. Other text is returned unchanged. */
export function insertDateSeparator(text: string): string {
  return text.replace(/^(\d{2}|\d{2}\/\d{2})(\d)$/, "$1/$2");
}
