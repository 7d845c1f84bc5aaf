import { findBankInText, searchBanks } from "./bankNames";

const BANKS = [
  "Access Bank",
  "Access Diamond",
  "Carbon",
  "First Bank",
  "GTBank",
  "OPay",
  "Wema Bank",
].map((name) => ({ code: name, name, shortName: name, supportsUssd: false }));

it.each([
  [
    "",
    "OPay, Access Bank, GTBank, First Bank, Access Diamond, Carbon, Wema Bank",
  ],
  ["gt bank", "GTBank"],
  ["FBN", "First Bank"],
])("lists the banks for the search %j", (search, expected) => {
  expect(
    searchBanks(BANKS, search)
      .map(({ name }) => name)
      .join(", "),
  ).toBe(expected);
});

it.each([
  ["Account number: 9024817735\nBank: Wema Bank", "Wema Bank"],
  ["GTB 0123456789, pay it first", "GTBank"],
  ["0123456789 wema", "Wema Bank"],
  ["Access Diamond 0123456789", "Access Diamond"],
  ["OPay or GTBank 0123456789", undefined],
  ["0123456789", undefined],
])("finds the bank in %j", (text, expected) => {
  expect(findBankInText(BANKS, text)?.name).toBe(expected);
});
