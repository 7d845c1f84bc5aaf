import type {
  AssetCode,
  PausesResponse,
  TransactionSummary,
} from "@canji/api-client";

import { getNetworkName } from "@/utils/currencies";

type Rail = PausesResponse["rails"][number];

/** What a payment travels on, and the asset that it takes out of the wallet. */
export type PauseScope = { rail?: Rail; assetCode?: AssetCode };

export function describePause(
  pauses: PausesResponse,
  { rail, assetCode }: PauseScope,
): string | undefined {
  if (rail && pauses.rails.includes(rail)) {
    return describeRailPause(rail);
  }
  if (assetCode && pauses.assetCodes.includes(assetCode)) {
    return `Payments in ${assetCode} are paused for now. Please check again later.`;
  }
}

export function getPauseScope({
  details,
  assetCode,
}: TransactionSummary): PauseScope {
  switch (details.kind) {
    case "withdrawal":
      return { rail: "withdrawals", assetCode };
    case "bill":
      return { rail: details.category, assetCode };
    case "chain":
      return { rail: details.network, assetCode };
    default:
      return { assetCode };
  }
}

function describeRailPause(rail: Rail): string {
  switch (rail) {
    case "withdrawals":
      return "Bank withdrawals are paused for now. Your money stays in your wallet.";
    case "funding":
      return "Please don’t send money by bank transfer or USSD for now. If you already have, we’ll add it when it arrives.";
    case "loans":
      return "New loans are paused for now. Please check again later.";
    case "airtime":
    case "data":
    case "electricity":
    case "tv":
      return `Payments for ${rail === "tv" ? "TV" : rail} are paused for now. Please check again later.`;
    default:
      return `Sending and receiving on the ${getNetworkName(rail)} network are paused for now.`;
  }
}
