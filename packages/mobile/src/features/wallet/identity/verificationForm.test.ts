import { verificationSchema } from "./verificationForm";

const CLEAN_CLAIM = {
  legalName: "Adaeze Okafor",
  dateOfBirth: "1994-03-12",
  idType: "bvn",
  idNumber: "22212345678",
};

it.each([
  { legalName: " Adaeze Okafor " },
  { dateOfBirth: "12/03/1994" },
  { dateOfBirth: "12031994" },
  { dateOfBirth: "12 March 1994" },
  { idNumber: " 222 1234-5678\n" },
])("normalizes %j", (changes) => {
  expect(verificationSchema.parse({ ...CLEAN_CLAIM, ...changes })).toEqual(
    CLEAN_CLAIM,
  );
});

it.each([
  [{ legalName: "Adaeze " }, "Enter your first name and surname."],
  [
    { dateOfBirth: "30/02/1994" },
    "Enter the day, month and year, like 31/01/1995.",
  ],
  [{ dateOfBirth: "12/03/2994" }, "Enter the year you were born, in 4 digits."],
  [{ idNumber: "2221234567" }, "Enter exactly 11 digits."],
])("rejects %j", (changes, expected) => {
  const { error } = verificationSchema.safeParse({
    ...CLEAN_CLAIM,
    ...changes,
  });

  expect(error?.issues.map((issue) => issue.message)).toEqual([expected]);
});
