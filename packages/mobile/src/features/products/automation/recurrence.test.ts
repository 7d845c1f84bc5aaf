import {
  createMonthlyRecurrence,
  createRecurrence,
  getEarliestHabitDate,
  listRunDates,
} from "./recurrence";

it.each([
  [
    createRecurrence("daily", "2027-01-01"),
    ["2027-01-30", "2027-01-31", "2027-02-01"],
  ],
  [
    createRecurrence("weekly", "2027-01-04"),
    ["2027-02-01", "2027-02-08", "2027-02-15"],
  ],
  [
    createRecurrence("biweekly", "2027-01-16"),
    ["2027-01-30", "2027-02-13", "2027-02-27"],
  ],
  [
    createRecurrence("monthly", "2027-01-31"),
    ["2027-01-31", "2027-02-28", "2027-03-31"],
  ],
  [
    createMonthlyRecurrence(31, "2027-02-10"),
    ["2027-02-28", "2027-03-31", "2027-04-30"],
  ],
  [
    createMonthlyRecurrence(29, "2028-01-31"),
    ["2028-02-29", "2028-03-29", "2028-04-29"],
  ],
])("lists the dates of %j from 30 January", (recurrence, expectedDates) => {
  expect(listRunDates(recurrence, "2027-01-30", 3)).toEqual(expectedDates);
});

it.each([
  ["2027-01-08", "2027-01-09"],
  ["2027-04-02", "2027-04-02"],
])(
  "moves an earliest date of %s past a payment on 8 January",
  (earliestDate, expectedDate) => {
    expect(getEarliestHabitDate("2027-01-08T07:00:00", earliestDate)).toBe(
      expectedDate,
    );
  },
);
