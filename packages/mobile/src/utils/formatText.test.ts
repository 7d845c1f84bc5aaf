import { formatFrequency } from "./formatText";

it.each([
  [0, "Never"],
  [1, "Once"],
  [4, "4 times"],
])("formats a count of %i as the frequency %p", (count, expected) => {
  expect(formatFrequency(count)).toBe(expected);
});
