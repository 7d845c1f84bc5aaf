/** True if `accountName` has every word of `legalName`, which is null until the user is verified. */
export function isOwnAccount(
  accountName: string,
  legalName: string | null,
): boolean {
  const accountWords = splitNameWords(accountName);
  return (
    legalName !== null &&
    splitNameWords(legalName).every((word) => accountWords.includes(word))
  );
}

/** Banks write names in any order and case, and without accents. */
function splitNameWords(name: string): string[] {
  return name
    .normalize("NFD")
    .toLowerCase()
    .replace(/[\u0300-\u036f'’.]/g, "")
    .split(/[\s,-]+/);
}
