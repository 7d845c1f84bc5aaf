import { millisecondsInDay } from "date-fns/constants";
import { subDays } from "date-fns/subDays";

import { describeTimeSpan, formatAxisStart } from "./periods";

it("starts a 24-hour axis with its day", () => {
  const startMs = subDays(new Date(), 1).getTime();

  expect(formatAxisStart(startMs, millisecondsInDay)).toBe("Yesterday");
});

it.each([
  ["30d", "2019-12-10T12:00:00Z", "in 30 days"],
  ["1y", "2019-01-09T12:00:00Z", "in a year"],
  ["1y", "2019-12-10T12:00:00Z", "since 10\u00A0Dec 2019"],
] as const)(
  "describes %s of prices from %s as %s",
  (period, startTime, expected) => {
    expect(describeTimeSpan(period, startTime, "2020-01-09T12:00:00Z")).toBe(
      expected,
    );
  },
);
