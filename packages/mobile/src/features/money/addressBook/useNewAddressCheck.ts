import {
  useListAddressBookEntriesQuery,
  type BalanceResponse,
} from "@canji/api-client";

import {
  useAddressCheck,
  type AddressCheck,
} from "@/features/money/addresses/useAddressCheck";

import { findEntry } from "./findEntry";

/** `useAddressCheck` that also refuses a saved address, except the one that is being saved. */
export function useNewAddressCheck(
  coin: BalanceResponse,
  text: string,
  isSubmitted: boolean,
): AddressCheck {
  const check = useAddressCheck(coin, text);
  const entries = useListAddressBookEntriesQuery().data?.items ?? [];
  const duplicate =
    check.result && findEntry(entries, coin.assetCode, check.result.address);

  return duplicate && !isSubmitted
    ? {
        ...check,
        result: undefined,
        refusalMessage: `You’ve already saved this as “${duplicate.label}”.`,
      }
    : check;
}
