import type { AddressBookEntryResponse } from "@canji/api-client";

import type { DestinationInput } from "@/features/money/addresses/useDestination";

/** `address` is canonical. It can be saved once for each coin and network; without `network`, any matches. */
export function findEntry(
  entries: AddressBookEntryResponse[],
  { assetCode, address, network }: DestinationInput,
): AddressBookEntryResponse | undefined {
  return entries.find(
    (entry) =>
      entry.assetCode === assetCode &&
      entry.address === address &&
      (network === undefined || entry.network === network),
  );
}
