const GROUP_LENGTH = 4;

export type AddressSegment = { text: string; isDifferent: boolean };

/** Spaces `address` in groups of four, and splits it into runs that match `other` or differ from it. */
export function splitAddress(
  address: string,
  other = address,
): AddressSegment[] {
  const segments: AddressSegment[] = [];

  function appendText(text: string, isDifferent: boolean) {
    const lastSegment = segments.at(-1);
    if (lastSegment?.isDifferent === isDifferent) {
      lastSegment.text += text;
    } else {
      segments.push({ text, isDifferent });
    }
  }

  const differences = listDifferences(foldCase(address), foldCase(other));
  differences.forEach((isDifferent, index) => {
    if (index > 0 && index % GROUP_LENGTH === 0) {
      appendText(" ", isDifferent && differences[index - 1] === true);
    }
    appendText(address.charAt(index), isDifferent);
  });
  return segments;
}

/** The letter case of a hex address is only its checksum. */
function foldCase(address: string): string {
  return address.startsWith("0x") ? address.toLowerCase() : address;
}

/** Addresses of unequal length are aligned at both ends. */
function listDifferences(address: string, other: string): boolean[] {
  return Array.from(
    address,
    (character, index) =>
      character !== other[index] && !other.endsWith(address.slice(index)),
  );
}
