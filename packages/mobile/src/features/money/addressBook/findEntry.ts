import type { AddressBookEntryResponse, AssetCode } from "@canji/api-client";

/** `address` is canonical. One address can be saved once for each coin on its network. */
export function findEntry(
  entries: AddressBookEntryResponse[],
  assetCode: AssetCode,
  address: string,
): AddressBookEntryResponse | undefined {
  return entries.find(
    (entry) => entry.assetCode === assetCode && entry.address === address,
  );
}
