const RIGHT_TO_LEFT_PATTERN =
  /[\u0590-\u08ff\ufb1d-\ufdff\ufe70-\ufefc\u{10800}-\u{10fff}\u{1e800}-\u{1efff}]/u;

/** "Adaeze Okafor" gives "AO", and "GTBank" gives "GT". */
export function getInitials(name: string): string {
  const [firstWord = [], secondWord] = name
    .trim()
    .split(/\s+/)
    .map((word) => Array.from(word));
  const letters = secondWord
    ? [firstWord[0], secondWord[0]]
    : firstWord.slice(0, 2);
  return letters.join("").toUpperCase();
}

/** False for a name that is only a phone number. */
export function hasLetters(text: string): boolean {
  return /\p{L}/u.test(text);
}

/** "··6789" */
export function maskNumber(digits: string): string {
  return `··${digits.slice(-4)}`;
}

/** "bc1qw5…f3t4" */
export function shortenIdentifier(identifier: string): string {
  return `${identifier.slice(0, 6)}…${identifier.slice(-4)}`;
}

/** "1 day", "3 days" */
export function formatCount(
  count: number,
  singular: string,
  plural = `${singular}s`,
): string {
  return `${count} ${count === 1 ? singular : plural}`;
}

/** "Never", "Once", "4 times". */
export function formatFrequency(count: number): string {
  return ["Never", "Once"][count] ?? `${count} times`;
}

/** Joins the parts that are present with a middle dot. */
export function joinParts(...parts: (string | null | undefined)[]): string {
  return parts.filter(Boolean).join(" · ");
}

/** Removes the zero-width and direction marks that chat apps put around a copied number. */
export function removeInvisibleMarks(text: string): string {
  return text.replace(/[\u200b-\u200f\u202a-\u202e\u2066-\u2069]/g, "");
}

/** Labels an enum value that a newer server sent: "on_hold" gives "On hold". */
export function formatUnknownValue(value: string): string {
  const words = value.replaceAll("_", " ");
  return words.charAt(0).toUpperCase() + words.slice(1);
}

/**
 * Prepares a name, note or nickname for use inside other text. Its direction controls are removed,
 * and right-to-left letters are isolated, so that neither can reorder what surrounds it.
 */
export function isolateText(text: string): string {
  const plainText = text.replace(
    /[\u061c\u200e\u200f\u202a-\u202e\u2066-\u2069]/g,
    "",
  );
  return RIGHT_TO_LEFT_PATTERN.test(plainText)
    ? `\u2068${plainText}\u2069`
    : plainText;
}
