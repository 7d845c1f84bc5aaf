import { describeInvalidPhone, normalizePhone } from "./phone";

it.each([
  ["0803 123 45678", "That number has too many digits."],
  ["0803 123 456", "That number has too few digits."],
  ["0201 234 5678", "That isn’t a mobile number."],
  ["01 234 5678", "That isn’t a mobile number."],
  ["0700 123 4567", "That isn’t a mobile number."],
  ["0800 123 4567 890", "That isn’t a mobile number."],
  ["+44 20 7946 0958", "That isn’t a mobile number."],
  ["", "Enter a mobile number."],
])("rejects %j and names the cause", (text, expected) => {
  expect(normalizePhone(text)).toBeNull();
  expect(describeInvalidPhone(text)).toContain(expected);
});
