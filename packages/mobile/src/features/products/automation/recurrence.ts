// A date here is a Lagos calendar day, such as "2027-01-31". The phone's clock is never read.
import type { Frequency } from "@canji/api-client";
import { addDays } from "date-fns/addDays";
import { addMonths } from "date-fns/addMonths";
import { differenceInCalendarDays } from "date-fns/differenceInCalendarDays";
import { format } from "date-fns/format";
import { getDaysInMonth } from "date-fns/getDaysInMonth";
import { parseISO } from "date-fns/parseISO";
import { setDate } from "date-fns/setDate";

import type { Recurrence } from "@/routes/automation";
import { formatIsoDate } from "@/utils/calendar";
import { formatUnknownValue } from "@/utils/formatText";

const INTERVAL_DAYS = { daily: 1, weekly: 7, biweekly: 14 };

const FREQUENCY_LABELS: Record<Frequency, string> = {
  daily: "Daily",
  weekly: "Weekly",
  biweekly: "Every 2 weeks",
  monthly: "Monthly",
};

export function getFrequencyLabel(frequency: Frequency): string {
  return FREQUENCY_LABELS[frequency] ?? formatUnknownValue(frequency);
}

export function createRecurrence(
  frequency: Frequency,
  startDate: string,
): Recurrence {
  return { frequency, startDate, dayOfMonth: parseISO(startDate).getDate() };
}

/** Starts on the first `dayOfMonth` from `earliestDate`. */
export function createMonthlyRecurrence(
  dayOfMonth: number,
  earliestDate: string,
): Recurrence {
  const recurrence = {
    ...createRecurrence("monthly", earliestDate),
    dayOfMonth,
  };
  return {
    ...recurrence,
    startDate: getFirstRunDate(recurrence, earliestDate),
  };
}

/** A habit cannot start on the day of `paidAt`, which that payment covers. */
export function getEarliestHabitDate(
  paidAt: string,
  earliestDate: string,
): string {
  return getLaterDate(
    formatIsoDate(addDays(parseISO(paidAt), 1)),
    earliestDate,
  );
}

/** Returns the first occurrence on or after `earliestDate`, as the server computes it. */
export function getFirstRunDate(
  { frequency, startDate, dayOfMonth }: Recurrence,
  earliestDate: string,
): string {
  const earliestDay = parseISO(getLaterDate(startDate, earliestDate));
  if (frequency !== "monthly") {
    const interval = INTERVAL_DAYS[frequency] ?? 1;
    const dayCount = differenceInCalendarDays(earliestDay, parseISO(startDate));
    return shiftDate(startDate, Math.ceil(dayCount / interval) * interval);
  }
  const month =
    dayOfMonth >= earliestDay.getDate()
      ? earliestDay
      : addMonths(earliestDay, 1);
  return formatIsoDate(
    setDate(month, Math.min(dayOfMonth, getDaysInMonth(month))),
  );
}

export function listRunDates(
  recurrence: Recurrence,
  earliestDate: string,
  count: number,
): string[] {
  if (count === 0) {
    return [];
  }
  const runDate = getFirstRunDate(recurrence, earliestDate);
  return [
    runDate,
    ...listRunDates(recurrence, shiftDate(runDate, 1), count - 1),
  ];
}

export function shiftDate(date: string, dayCount: number): string {
  return formatIsoDate(addDays(parseISO(date), dayCount));
}

/** "Thursday, 28 January" */
export function formatRunDate(date: string): string {
  return format(parseISO(date), "EEEE, d MMMM");
}

function getLaterDate(left: string, right: string): string {
  return left > right ? left : right;
}
