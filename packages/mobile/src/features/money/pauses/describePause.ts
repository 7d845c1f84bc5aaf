import type {
  AssetCode,
  Network,
  PausesResponse,
  TransactionSummary,
} from "@canji/api-client";

import { getNetworkName } from "@/utils/currencies";

type Rail = PausesResponse["rails"][number];

/** What a payment travels on, and the asset that it takes out of the wallet. */
export type PauseScope = { rail?: Rail; assetCode?: AssetCode };

const ARE_PAUSED = "are paused for now. Please check again later.";
const MESSAGES: Record<Exclude<Rail, Network>, string> = {
  withdrawals:
    "Bank withdrawals are paused for now. Your money stays in your wallet.",
  funding:
    "Please don’t send money by bank transfer or USSD for now. If you already have, we’ll add it when it arrives.",
  loans: `New loans ${ARE_PAUSED}`,
  airtime: `Payments for airtime ${ARE_PAUSED}`,
  data: `Payments for data ${ARE_PAUSED}`,
  electricity: `Payments for electricity ${ARE_PAUSED}`,
  tv: `Payments for TV ${ARE_PAUSED}`,
};

export function describePause(
  pauses: PausesResponse,
  { rail, assetCode }: PauseScope,
): string | undefined {
  if (rail && pauses.rails.includes(rail)) {
    return isProductOrBill(rail)
      ? MESSAGES[rail]
      : `Sending and receiving on the ${getNetworkName(rail)} network are paused for now.`;
  }
  if (assetCode && pauses.assetCodes.includes(assetCode)) {
    return `Payments in ${assetCode} ${ARE_PAUSED}`;
  }
}

export function getPauseScope({
  details,
  assetCode,
}: TransactionSummary): PauseScope {
  if (details.kind === "withdrawal") {
    return { rail: "withdrawals", assetCode };
  }
  if (details.kind === "bill") {
    return { rail: details.category, assetCode };
  }
  return details.kind === "chain"
    ? { rail: details.network, assetCode }
    : { assetCode };
}

function isProductOrBill(rail: Rail): rail is keyof typeof MESSAGES {
  return rail in MESSAGES;
}
