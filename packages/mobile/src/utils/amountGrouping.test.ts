import { groupAmountText, ungroupEditedText } from "./amountGrouping";

it.each([
  ["12500", "12,500"],
  ["1234567.8912", "1,234,567.8912"],
  ["1500,5", "1500,5"],
  ["N12500", "N12500"],
  ["0500", "0500"],
])("displays %s as %s", (text, expected) => {
  expect(groupAmountText(text)).toBe(expected);
});

it.each([
  ["an appended digit", "1250", "1,2500", "12500"],
  ["a deleted digit", "12500", "12,50", "1250"],
  ["a digit inserted in the middle", "12500", "132,500", "132500"],
  ["a decimal point", "1500", "1,500.", "1500."],
  ["a decimal comma", "1500", "1,500,", "1500,"],
  ["a digit after a decimal comma", "12,5", "12,50", "12,50"],
  ["a pasted grouped amount", "1200", "1,234,567", "1,234,567"],
  ["a pasted decimal comma", "2000", "1500,50", "1500,50"],
])("ungroups %s", (_description, previousText, editedText, expected) => {
  expect(ungroupEditedText(previousText, editedText)).toBe(expected);
});
