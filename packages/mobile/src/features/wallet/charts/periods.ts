import type { ChartPeriod } from "@canji/api-client";
import { millisecondsInDay } from "date-fns/constants";

import { formatDate, formatRecentTime, formatTime } from "@/utils/formatDate";

const PERIODS: Record<ChartPeriod, { name: string; dayCount: number }> = {
  "24h": { name: "24 hours", dayCount: 1 },
  "7d": { name: "7 days", dayCount: 7 },
  "30d": { name: "30 days", dayCount: 30 },
  "1y": { name: "a year", dayCount: 365 },
};

// A line ends at its last sample while prices are delayed, which is up to 1.2% of its period early.
const MIN_COVERED_FRACTION = 0.98;

export const PERIOD_SEGMENTS = (["24h", "7d", "30d", "1y"] as const).map(
  (value) => ({ value, label: value }),
);

export function getPeriodName(period: ChartPeriod): string {
  return PERIODS[period].name;
}

/** "in 30 days", or "since 10 Dec" if the stored prices do not cover `period`. */
export function describeTimeSpan(
  period: ChartPeriod,
  startTime: string,
  endTime: string,
): string {
  const spanMs = Date.parse(endTime) - Date.parse(startTime);
  const periodMs = PERIODS[period].dayCount * millisecondsInDay;
  return spanMs < periodMs * MIN_COVERED_FRACTION
    ? `since ${formatAxisTime(startTime, spanMs)}`
    : `in ${getPeriodName(period)}`;
}

/** The time of day on an axis that spans up to 24 hours, and otherwise the date. */
export function formatAxisTime(time: string | number, spanMs: number): string {
  return spanMs <= millisecondsInDay ? formatTime(time) : formatDate(time);
}

/** Names the day unless it is today, because both ends of 24 hours have the same time of day. */
export function formatAxisStart(startMs: number, spanMs: number): string {
  return spanMs <= millisecondsInDay
    ? formatRecentTime(startMs)
    : formatDate(startMs);
}

/** Returns the date and time where a day has several points, and otherwise the axis label. */
export function formatPointTime(time: string, spanMs: number): string {
  const dayCount = spanMs / millisecondsInDay;
  return dayCount > 1 && dayCount <= PERIODS["30d"].dayCount
    ? `${formatDate(time)}, ${formatTime(time)}`
    : formatAxisTime(time, spanMs);
}
