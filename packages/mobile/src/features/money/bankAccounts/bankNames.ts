import type { Bank } from "@canji/api-client";

// Banks are listed by normalized short name, because bank codes differ between providers.
const MOST_USED_NAMES = [
  "opay",
  "moniepoint",
  "palmpay",
  "accessbank",
  "gtbank",
  "firstbank",
  "uba",
  "zenithbank",
  "kuda",
];
const NAME_BY_ABBREVIATION = new Map([
  ["gtb", "gtbank"],
  ["gtco", "gtbank"],
  ["fbn", "firstbank"],
]);

export function isMostUsedBank(bank: Bank): boolean {
  return getRank(bank) < MOST_USED_NAMES.length;
}

/** Returns the banks that match `searchText`, the most used first. "gt bank" finds GTBank. */
export function searchBanks(banks: Bank[], searchText: string): Bank[] {
  const search = expandAbbreviation(normalizeName(searchText));
  return banks
    .filter(({ name, shortName }) =>
      [name, shortName].some((text) => normalizeName(text).includes(search)),
    )
    .sort((first, second) => getRank(first) - getRank(second));
}

/** Returns the one bank that a message such as "GTB 0123456789 Ada" names. */
export function findBankInText(banks: Bank[], text: string): Bank | undefined {
  const words = text.toLowerCase().match(/[a-z]+|\d+/g) ?? [];
  const wordPairs = words.map((word, index) => word + (words[index + 1] ?? ""));
  const listBanksNamed = (names: string[]) =>
    banks.filter(({ shortName }) => names.includes(normalizeName(shortName)));
  const exactMatches = listBanksNamed([
    ...words.map(expandAbbreviation),
    ...wordPairs,
  ]);
  // People write "Zenith" for Zenith Bank.
  const matches =
    exactMatches.length > 0
      ? exactMatches
      : listBanksNamed(words.map((word) => `${word}bank`));
  return matches.length === 1 ? matches[0] : undefined;
}

function getRank({ shortName }: Bank): number {
  const index = MOST_USED_NAMES.indexOf(normalizeName(shortName));
  return index === -1 ? MOST_USED_NAMES.length : index;
}

function normalizeName(name: string): string {
  return name.toLowerCase().replace(/[\s.()-]/g, "");
}

function expandAbbreviation(name: string): string {
  return NAME_BY_ABBREVIATION.get(name) ?? name;
}
