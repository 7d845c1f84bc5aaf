import type { AssetCode } from "@canji/api-client";

import type { PriceSource } from "@/services/priceSource";

export function createFixedPriceSource(
  prices: Partial<Record<AssetCode, string>>,
): PriceSource {
  return { getPrice: (balance) => prices[balance.assetCode] ?? null };
}
