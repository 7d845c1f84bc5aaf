import { useListAddressBookEntriesQuery } from "@canji/api-client";

import type { Destination } from "@/features/money/addresses/useDestination";

import { findEntry } from "./findEntry";

/** Makes `destination` invalid if it is already saved, unless this form has just saved it. */
export function useUnsavedDestination(
  destination: Destination,
  isSubmitted: boolean,
): Destination {
  const {
    coin: { assetCode },
    check,
  } = destination;
  const { address, network } = check.result ?? {};
  const entries = useListAddressBookEntriesQuery().data?.items ?? [];
  const duplicate =
    address && network && findEntry(entries, { assetCode, address, network });
  if (!duplicate || isSubmitted) {
    return destination;
  }
  const errorMessage = `You’ve already saved this as “${duplicate.label}”.`;
  return {
    ...destination,
    isComplete: false,
    check: { ...check, result: undefined, errorMessage },
  };
}
