import type { BillCategory, TransactionSummary } from "@canji/api-client";

import { COIN_SYMBOLS } from "@/svgs/coinFaces";
import type { CoinSymbol, Illustration } from "@/svgs/CoinIllustration";

const BILL_SYMBOLS: Record<BillCategory, CoinSymbol> = {
  airtime: "phone",
  data: "wifi",
  electricity: "bolt",
  tv: "tv",
};

/** Returns the picture of a completed transaction. Anything from a newer server gets a tick. */
export function getSuccessIllustration({
  details,
  isCredit,
  assetCode,
  toAssetCode,
}: TransactionSummary): Illustration {
  const code = toAssetCode ?? assetCode;
  const assetSymbol = code in COIN_SYMBOLS ? code : "success";

  switch (details.kind) {
    case "trade":
      return { symbol: assetSymbol };
    case "withdrawal":
      return { scene: "bank", symbol: "success" };
    case "bill":
      return {
        scene: "receipt",
        symbol: BILL_SYMBOLS[details.category] ?? assetSymbol,
      };
    case "investment":
      return { scene: "sprout", symbol: assetSymbol };
    case "loan":
      return { scene: "wallet", symbol: isCredit ? assetSymbol : "success" };
    case "adjustment":
    case "chain":
    case "funding":
    case "remittance":
    case "transfer":
    default:
      return { symbol: "success" };
  }
}
