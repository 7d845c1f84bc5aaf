import type { AssetCode, PortfolioResponse } from "@canji/api-client";

import { getBalance } from "@/hooks/usePortfolio";
import { findLargestHolding } from "@/utils/balances";
import { Decimal } from "@/utils/decimal";

/** Prefers Naira if it reaches `minimumNgn`, and otherwise the most valuable balance. */
export function chooseSource(
  portfolio: PortfolioResponse,
  minimumNgn = "0.01",
): AssetCode {
  return Decimal(getBalance(portfolio, "NGN").available).gte(minimumNgn)
    ? "NGN"
    : (findLargestHolding(portfolio.balances)?.assetCode ?? "NGN");
}
