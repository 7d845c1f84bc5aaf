import {
  useGetPortfolioQuery,
  type AssetCode,
  type BalanceResponse,
  type PortfolioResponse,
} from "@canji/api-client";

import { useAppSelector } from "@/store/hooks";

import { useFallbackPolling } from "./useFallbackPolling";

const PRICE_REFRESH_INTERVAL_MS = 60_000;

/** The query options of anything that changes with prices. */
export function usePricePolling() {
  return useFallbackPolling(PRICE_REFRESH_INTERVAL_MS);
}

/** The portfolio query, with `data` from the persisted cache. */
export function usePortfolio() {
  const { error, isFetching, refetch } = useGetPortfolioQuery(
    undefined,
    usePricePolling(),
  );
  const data = useAppSelector((state) => state.walletCache.portfolio);
  const updatedAt = useAppSelector(
    (state) => state.walletCache.portfolioUpdatedAt,
  );
  return { data, updatedAt, error, isFetching, refetch };
}

export function getBalance(
  portfolio: PortfolioResponse,
  assetCode: AssetCode,
): BalanceResponse {
  const balance = portfolio.balances.find(
    (candidate) => candidate.assetCode === assetCode,
  );
  if (!balance) {
    throw new Error(`portfolio has no balance for assetCode=${assetCode}`);
  }
  return balance;
}
