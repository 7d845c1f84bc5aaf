import {
  api,
  useGetDailyLimitQuery,
  type AssetCode,
  type DailyLimitResponse,
  type PortfolioResponse,
} from "@canji/api-client";

import { getBalance, usePortfolio } from "@/hooks/usePortfolio";
import { Decimal, divideByRate, truncateDecimal } from "@/utils/decimal";
import { LIST_DECIMALS } from "@/utils/formatAmount";

// No event announces the reset at midnight, and the phone's clock can be wrong.
const RESET_POLL_INTERVAL_MS = 10_000;

export type DailyLimit = DailyLimitResponse & {
  /** The amount is `remainingNgn` in the asset being paid, or null if that asset has no price. */
  remainingAmount: string | null;
};

/** The query of the limit that withdrawals and payments to other customers share. */
export function useDailyLimit(assetCode: AssetCode) {
  const portfolio = usePortfolio().data;
  const limit = api.endpoints.getDailyLimit.useQueryState().data;
  const isPartlyUsed = limit && Decimal(limit.remainingNgn).lt(limit.limitNgn);
  const { error, isFetching, refetch } = useGetDailyLimitQuery(undefined, {
    refetchOnMountOrArgChange: true,
    pollingInterval: isPartlyUsed ? RESET_POLL_INTERVAL_MS : 0,
    skipPollingIfUnfocused: true,
  });
  const data: DailyLimit | undefined = limit &&
    portfolio && {
      ...limit,
      remainingAmount: convertFromNaira(
        limit.remainingNgn,
        assetCode,
        portfolio,
      ),
    };
  return { data, error, isFetching, refetch };
}

/** Uses the server's prices, not `PriceSource`, because the server applies the limit at them. */
function convertFromNaira(
  amountNgn: string,
  assetCode: AssetCode,
  portfolio: PortfolioResponse,
): string | null {
  if (assetCode === "NGN") {
    return amountNgn;
  }
  const nairaPrice = getBalance(portfolio, "NGN").price;
  const { price, asset } = getBalance(portfolio, assetCode);
  if (nairaPrice === null || price === null) {
    return null;
  }
  return truncateDecimal(
    divideByRate(Decimal(amountNgn).times(nairaPrice), price),
    Math.min(asset.decimals, LIST_DECIMALS),
  );
}
