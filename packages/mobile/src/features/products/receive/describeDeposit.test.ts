import { describeDeposit } from "./describeDeposit";

it.each([
  ["pending", "is on its way"],
  ["completed", "has arrived"],
  ["failed", "didn’t arrive"],
  ["under_appeal", "has a new status"],
])("says that a deposit with status %s %s", (status, expectedPredicate) => {
  const deposit = { status, details: { kind: "chain", network: "bitcoin" } };

  expect(describeDeposit(deposit).predicate).toBe(expectedPredicate);
});
