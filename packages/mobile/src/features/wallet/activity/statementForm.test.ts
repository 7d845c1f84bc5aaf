import { listPeriods, statementSchema } from "./statementForm";

it("ends last month on its final day", () => {
  expect(listPeriods(new Date(2024, 2, 31))[1].dates).toEqual({
    fromDate: "01/02/2024",
    toDate: "29/02/2024",
  });
});

it.each([
  [
    "31/02/2024",
    "01/03/2024",
    "fromDate",
    "Enter a real date, like 31/01/2026.",
  ],
  ["02/03/2024", "01/03/2024", "toDate", "This is before the first day."],
  ["01/03/2024", "01/03/2999", "toDate", "Enter today or an earlier date."],
])("rejects %s to %s", (fromDate, toDate, fieldName, message) => {
  const { error } = statementSchema.safeParse({ fromDate, toDate });

  expect(error.issues).toMatchObject([{ path: [fieldName], message }]);
});
