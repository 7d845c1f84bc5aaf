import { api, useGetPaymentRequestQuery } from "@canji/api-client";

// No event tells a link's viewer that somebody else has paid, or anyone that a request has expired.
const POLL_INTERVAL_MS = 10_000;
const UNFINISHED_STATUSES = ["open", "paused", "processing"];

/** Loads a request and keeps it current until its status is final. */
export function usePaymentRequest(requestId: string, isVisible = true) {
  const status = api.endpoints.getPaymentRequest.useQueryState({ requestId })
    .data?.status;
  const isPolling = isVisible && UNFINISHED_STATUSES.includes(status ?? "");
  return useGetPaymentRequestQuery(
    { requestId },
    {
      refetchOnMountOrArgChange: true,
      pollingInterval: isPolling ? POLL_INTERVAL_MS : 0,
      skipPollingIfUnfocused: true,
    },
  );
}
