import {
  hasErrorCode,
  useGetDepositAddressQuery,
  type AssetNetworkResponse,
  type BalanceResponse,
} from "@canji/api-client";
import { skipToken } from "@reduxjs/toolkit/query";

import { usePauseMessage } from "@/features/money/pauses/usePauseMessage";
import { describeError } from "@/utils/describeError";

/** The query of the address of `coin` on `network`. A pause or a frozen address leaves it no data. */
export function useDepositAddress(
  { assetCode, enabled }: BalanceResponse,
  network: AssetNetworkResponse | undefined,
) {
  const networkPauseMessage = usePauseMessage({ rail: network?.network });
  const pauseMessage = enabled
    ? networkPauseMessage
    : describeError({ code: "asset_disabled", details: { assetCode } });
  const query = useGetDepositAddressQuery(
    network && pauseMessage === undefined
      ? { assetCode, network: network.network }
      : skipToken,
  );
  const isFrozen = hasErrorCode(query.error, "address_frozen");
  // `query.data` would be the previous address while this one loads.
  const data = isFrozen ? undefined : query.currentData;
  return { ...query, data, pauseMessage, isFrozen };
}
