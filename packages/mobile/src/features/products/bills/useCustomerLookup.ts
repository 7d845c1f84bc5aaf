import {
  useGetBillCustomerQuery,
  type GetBillCustomerApiArg,
} from "@canji/api-client";
import { skipToken } from "@reduxjs/toolkit/query";
import { useDebounce } from "use-debounce";

const LOOKUP_DEBOUNCE_MS = 500;

/** Finds the owner of a meter or smartcard. The result always belongs to the current `account`. */
export function useCustomerLookup(account: GetBillCustomerApiArg | null) {
  const [debouncedRef] = useDebounce(account?.customerRef, LOOKUP_DEBOUNCE_MS);
  const request = account?.customerRef === debouncedRef ? account : null;
  const query = useGetBillCustomerQuery(request ?? skipToken, {
    refetchOnFocus: false,
  });
  const customerName = query.currentData?.customerName ?? null;
  const error =
    request && !customerName && !query.isFetching ? query.error : undefined;

  return {
    customerName,
    renewalPlan: query.currentData?.renewalPlan ?? undefined,
    error,
    isLoading: account !== null && !customerName && !error,
    retryLookup: query.refetch,
  };
}
