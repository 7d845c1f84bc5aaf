import {
  getLagosDate,
  listCalendarCells,
  listRangePresets,
  setRangeEnd,
} from "./calendar";

it.each([
  ["2026-12-31T22:59:59Z", "2026-12-31"],
  ["2026-12-31T23:00:00Z", "2027-01-01"],
])("gives %s the Lagos date %s", (timestamp, expected) => {
  expect(getLagosDate(timestamp)).toBe(expected);
});

it("puts a month that starts on Sunday in the last column", () => {
  const days = listCalendarCells(new Date(2026, 2, 15)).map(
    (cell) => cell?.getDate() ?? null,
  );

  expect(days.slice(5, 8)).toEqual([null, 1, 2]);
  expect(days.slice(35, 38)).toEqual([30, 31, null]);
});

it.each([
  ["fromDate", "2026-03-05", "2026-03-05", "2026-03-20"],
  ["fromDate", "2026-03-25", "2026-03-25", "2026-03-25"],
  ["toDate", "2026-03-05", "2026-03-05", "2026-03-05"],
] as const)(
  "keeps the order when %s becomes %s",
  (end, date, fromDate, toDate) => {
    const range = { fromDate: "2026-03-10", toDate: "2026-03-20" };

    expect(setRangeEnd(range, end, date)).toEqual({ fromDate, toDate });
  },
);

it("ends last month on its final day", () => {
  expect(listRangePresets("2024-03-31")[1].range).toEqual({
    fromDate: "2024-02-01",
    toDate: "2024-02-29",
  });
});
