import { api, useGetVirtualAccountQuery } from "@canji/api-client";

const PENDING_POLL_INTERVAL_MS = 5_000;

export type VirtualAccount = {
  accountNumber: string;
  bankName: string;
  accountName: string;
};

/** The virtual account query, which polls while the bank opens the account. `account` is set once it is active. */
export function useVirtualAccount() {
  const { data } = api.endpoints.getVirtualAccount.useQueryState();
  const query = useGetVirtualAccountQuery(undefined, {
    pollingInterval: data?.status === "pending" ? PENDING_POLL_INTERVAL_MS : 0,
    skipPollingIfUnfocused: true,
  });
  const { accountNumber, bankName, accountName } = query.data ?? {};
  const account: VirtualAccount | undefined =
    accountNumber && bankName && accountName
      ? { accountNumber, bankName, accountName }
      : undefined;
  return { ...query, account };
}
