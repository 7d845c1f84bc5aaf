import {
  useGetSendAvailabilityQuery,
  type GetSendAvailabilityApiArg,
} from "@canji/api-client";
import { skipToken } from "@reduxjs/toolkit/query";

import { useDebouncedInput } from "@/hooks/useDebouncedInput";
import { getNetworkName } from "@/utils/currencies";

// No event announces a change in a hot wallet's balance.
const POLL_INTERVAL_MS = 15_000;

/** Says, in the user's words, whether the network cannot pay `send` now or will pay it late. */
export function useSendAvailability(
  send: GetSendAvailabilityApiArg | undefined,
) {
  const debouncedAmount = useDebouncedInput(send?.amount);
  const { currentData } = useGetSendAvailabilityQuery(
    send && send.amount === debouncedAmount ? send : skipToken,
    {
      refetchOnMountOrArgChange: true,
      pollingInterval: POLL_INTERVAL_MS,
      skipPollingIfUnfocused: true,
    },
  );
  if (!send || !currentData) {
    return {};
  }
  const name = getNetworkName(send.network);
  const alternatives = currentData.alternativeNetworks
    .map(getNetworkName)
    .join(" or ");

  return {
    unavailableMessage: currentData.canSend
      ? undefined
      : `We can’t send this amount on ${name} right now. Ask if the recipient takes ${alternatives}.`,
    delayMessage: currentData.isDelayed
      ? `This will take longer than usual. It will wait until we can send it on ${name}.`
      : undefined,
  };
}
