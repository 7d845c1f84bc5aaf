import { isOwnAccount } from "./isOwnAccount";

it.each([
  ["OKAFOR, ADAEZE CHIOMA", "Adaeze Okafor", true],
  ["Ola Adebayo", "Ọlá Adébáyọ̀", true],
  ["Ngozi Okafor", "Adaeze Okafor", false],
  ["Adaeze Okafor", null, false],
])(
  "compares account name %p with legal name %p as %p",
  (accountName, legalName, expected) => {
    expect(isOwnAccount(accountName, legalName)).toBe(expected);
  },
);
