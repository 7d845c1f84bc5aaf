import { groupDigits } from "./formatAmount";

/** Groups plain digits. Text with the user's own separators or labels stays as it is. */
export function groupAmountText(text: string): string {
  return /^[1-9]\d*(\.\d*)?$/.test(text) ? groupDigits(text) : text;
}

/**
 * Removes from `editedText` the commas that `groupAmountText(previousText)` added.
 * A typed or pasted comma stays, because some keyboards use it for decimals.
 */
export function ungroupEditedText(
  previousText: string,
  editedText: string,
): string {
  const groupedText = groupAmountText(previousText);
  const { prefix, insertion, suffix } = splitEdit(groupedText, editedText);
  const isPasteWithComma = insertion.length > 1 && insertion.includes(",");

  return groupedText === previousText || isPasteWithComma
    ? editedText
    : prefix.replace(/,/g, "") + insertion + suffix.replace(/,/g, "");
}

/** Splits `editedText` around the part that differs from `originalText`. */
function splitEdit(originalText: string, editedText: string) {
  const sharedLimit = Math.min(originalText.length, editedText.length);
  let prefixLength = 0;
  while (
    prefixLength < sharedLimit &&
    originalText[prefixLength] === editedText[prefixLength]
  ) {
    prefixLength += 1;
  }
  let suffixLength = 0;
  while (
    prefixLength + suffixLength < sharedLimit &&
    originalText.at(-1 - suffixLength) === editedText.at(-1 - suffixLength)
  ) {
    suffixLength += 1;
  }
  const suffixIndex = editedText.length - suffixLength;

  return {
    prefix: editedText.slice(0, prefixLength),
    insertion: editedText.slice(prefixLength, suffixIndex),
    suffix: editedText.slice(suffixIndex),
  };
}
