import type { TriggerRequest } from "@canji/api-client";

import { useAppSelector } from "@/store/hooks";

import { findCurrentPrice } from "./triggerPrice";

/** Uses the server's prices, not `PriceSource`, because those are what trigger an order. */
export function useCurrentPrice(
  pair: Pick<TriggerRequest, "assetCode" | "currency">,
): string | null {
  return useAppSelector(({ walletCache: { portfolio } }) =>
    portfolio ? findCurrentPrice(portfolio, pair) : null,
  );
}
