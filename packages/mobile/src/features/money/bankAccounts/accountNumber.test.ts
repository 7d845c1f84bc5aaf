import { parseAccountNumber } from "./accountNumber";

it.each([
  "0123456789",
  "012 345 6789",
  "012-345-6789\n",
  "\u202a0123456789\u202c",
  "GTBank: 0123456789 (Adaeze)",
])("reads %j as 0123456789", (text) => {
  expect(parseAccountNumber(text)).toEqual({ accountNumber: "0123456789" });
});

it.each([
  ["012345678", "Account numbers have 10 digits. This has 9."],
  ["01234567890", "Account numbers have 10 digits. This has 11."],
  [
    "0803 123 4567",
    "If the account uses a phone number, leave out the first 0.",
  ],
  [
    "+234 803 123 4567",
    "If the account uses a phone number, leave out the first 234.",
  ],
  ["Send 5000 to 0123456789", "Enter only the account number."],
])("explains why %j is not an account number", (text, error) => {
  expect(parseAccountNumber(text)).toEqual({ error });
});
