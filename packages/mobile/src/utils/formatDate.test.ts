import { formatRecentDateTime } from "./formatDate";

it.each([
  [new Date().setHours(9, 41), "9:41\u00A0am"],
  [new Date(2020, 0, 4, 9, 41), "4\u00A0Jan 2020, 9:41\u00A0am"],
])("formats timestamp=%s as %s", (timestamp, expected) => {
  expect(formatRecentDateTime(timestamp)).toBe(expected);
});
