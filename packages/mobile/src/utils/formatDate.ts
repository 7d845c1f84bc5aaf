import { format } from "date-fns/format";
import { isThisYear } from "date-fns/isThisYear";
import { isToday } from "date-fns/isToday";
import { isYesterday } from "date-fns/isYesterday";

import { formatCount } from "./formatText";

type Timestamp = string | number | Date;

/** "9:41 am", with a no-break space. */
export function formatTime(timestamp: Timestamp): string {
  return format(timestamp, "h:mm\u00A0aaa");
}

/** "4 Jan", with a no-break space, and the year if it is not the current one. */
export function formatDate(timestamp: Timestamp): string {
  return format(
    timestamp,
    isThisYear(timestamp) ? "d\u00A0MMM" : "d\u00A0MMM yyyy",
  );
}

/** "8 Jan 2027, 9:41 am" */
export function formatDateTime(timestamp: Timestamp): string {
  return `${format(timestamp, "d\u00A0MMM yyyy")}, ${formatTime(timestamp)}`;
}

/** "9:41 am" for today, then "Yesterday", then "4 Jan". */
export function formatRecentTime(timestamp: Timestamp): string {
  if (isToday(timestamp)) {
    return formatTime(timestamp);
  }
  return isYesterday(timestamp) ? "Yesterday" : formatDate(timestamp);
}

/** "9:41 am" for today, and otherwise "4 Jan, 9:41 am". */
export function formatRecentDateTime(timestamp: Timestamp): string {
  const time = formatTime(timestamp);
  return isToday(timestamp) ? time : `${formatDate(timestamp)}, ${time}`;
}

/** "Today", "Yesterday" or "Monday, 4 January", with the year if it is not the current one. */
export function formatDay(timestamp: Timestamp): string {
  if (isToday(timestamp)) {
    return "Today";
  }
  if (isYesterday(timestamp)) {
    return "Yesterday";
  }
  return format(
    timestamp,
    isThisYear(timestamp) ? "EEEE, d MMMM" : "EEEE, d MMMM yyyy",
  );
}

/** "Last updated today, 9:12 am" */
export function formatLastUpdated(timestamp: Timestamp): string {
  const day = isToday(timestamp) ? "today" : formatDate(timestamp);
  return `Last updated ${day}, ${formatTime(timestamp)}`;
}

/** "45 seconds", "5 minutes" or "24 hours". It rounds up, so that a retry is never too early. */
export function formatWaitTime(seconds: number): string {
  if (seconds < 60) {
    return formatCount(seconds, "second");
  }
  const minutes = Math.ceil(seconds / 60);
  return minutes < 60
    ? formatCount(minutes, "minute")
    : formatCount(Math.ceil(minutes / 60), "hour");
}
