import { addDays } from "date-fns/addDays";
import { endOfMonth } from "date-fns/endOfMonth";
import { formatISO } from "date-fns/formatISO";
import { isSameMonth } from "date-fns/isSameMonth";
import { parseISO } from "date-fns/parseISO";
import { startOfMonth } from "date-fns/startOfMonth";
import { startOfWeek } from "date-fns/startOfWeek";
import { subMonths } from "date-fns/subMonths";

// Lagos has no daylight saving time.
const LAGOS_UTC_OFFSET_MS = 60 * 60 * 1000;
// Six weeks hold any month, so the calendar keeps one height.
const CALENDAR_CELL_COUNT = 42;

/** ISO dates, such as "2027-01-31". Both are included. */
export type DateRange = { fromDate: string; toDate: string };

export function formatIsoDate(date: Date): string {
  return formatISO(date, { representation: "date" });
}

/** The ISO date in Lagos, whose days the server's date parameters name. */
export function getLagosDate(timestamp: string | number = Date.now()): string {
  const lagosTime = new Date(timestamp).getTime() + LAGOS_UTC_OFFSET_MS;
  return new Date(lagosTime).toISOString().slice(0, 10);
}

export function getLagosYear(timestamp?: string): number {
  return Number(getLagosDate(timestamp).slice(0, 4));
}

/** The cells of a calendar whose weeks start on Monday. A day of another month is null. */
export function listCalendarCells(month: Date): (Date | null)[] {
  const firstDay = startOfWeek(startOfMonth(month), { weekStartsOn: 1 });
  return Array.from({ length: CALENDAR_CELL_COUNT }, (_, index) => {
    const day = addDays(firstDay, index);
    return isSameMonth(day, month) ? day : null;
  });
}

/** Sets one end of `range`. The other end follows if the two would be out of order. */
export function setRangeEnd(
  range: DateRange,
  end: keyof DateRange,
  date: string,
): DateRange {
  const changedRange = { ...range, [end]: date };
  return changedRange.fromDate <= changedRange.toDate
    ? changedRange
    : { fromDate: date, toDate: date };
}

export function listRangePresets(todayDate: string) {
  const today = parseISO(todayDate);
  const lastMonth = subMonths(today, 1);
  return [
    createPreset("This month", startOfMonth(today), today),
    createPreset("Last month", startOfMonth(lastMonth), endOfMonth(lastMonth)),
    createPreset("6 months", subMonths(today, 6), today),
  ] as const;
}

function createPreset(label: string, from: Date, to: Date) {
  return {
    label,
    range: { fromDate: formatIsoDate(from), toDate: formatIsoDate(to) },
  };
}
