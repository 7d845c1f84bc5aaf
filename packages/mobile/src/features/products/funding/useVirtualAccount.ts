import {
  api,
  useGetVirtualAccountQuery,
  type VirtualAccountDetails,
} from "@canji/api-client";

import { useAppSelector } from "@/store/hooks";
import { getAccountDetails } from "@/store/offlineCacheSlice";

const PENDING_POLL_INTERVAL_MS = 5_000;

/**
 * The virtual account query, which polls while the bank opens the account.
 * `account` is set once it is active. It comes from the offline cache, so it can precede the reply.
 */
export function useVirtualAccount() {
  const { data } = api.endpoints.getVirtualAccount.useQueryState();
  const query = useGetVirtualAccountQuery(undefined, {
    pollingInterval: data?.status === "pending" ? PENDING_POLL_INTERVAL_MS : 0,
    skipPollingIfUnfocused: true,
  });
  const cachedAccount = useAppSelector(
    (state) => state.offlineCache.virtualAccount,
  );
  const account = query.data ? getAccountDetails(query.data) : cachedAccount;
  return { ...query, account: account ?? undefined };
}

/** Plain text, so that any camera or chat app can show it without a connection. */
export function formatAccountDetails({
  accountNumber,
  bankName,
  accountName,
}: VirtualAccountDetails): string {
  return `Account number: ${accountNumber}\nBank: ${bankName}\nName: ${accountName}`;
}
