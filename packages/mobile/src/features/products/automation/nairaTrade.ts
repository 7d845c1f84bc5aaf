import type {
  AssetCode,
  PortfolioResponse,
  PriceAlertResponse,
} from "@canji/api-client";

import { getBalance } from "@/hooks/usePortfolio";
import type { RootParamList } from "@/routes";
import type { NairaTrade, OrderTrigger, Timing } from "@/routes/automation";
import { isCoin } from "@/utils/currencies";
import { isPositive } from "@/utils/decimal";

import { isFalling } from "./triggerPrice";

type AssetPair = { from: AssetCode; to: AssetCode };

/** Returns undefined unless one side is Naira, as an order and a repeated buy require. */
export function findNairaTrade({
  from,
  to,
}: AssetPair): NairaTrade | undefined {
  if (from === "NGN") {
    return { type: "buy", assetCode: to };
  }
  return to === "NGN" ? { type: "sell", assetCode: from } : undefined;
}

/** An order's trigger is for one asset and direction, and only a purchase can repeat. */
export function fitsTrade(
  timing: Timing | undefined,
  trade: NairaTrade | undefined,
): boolean {
  return timing?.kind === "order"
    ? timing.trigger.type === trade?.type &&
        timing.trigger.assetCode === trade.assetCode
    : trade?.type === "buy";
}

export function getAssetPair({ type, assetCode }: NairaTrade): AssetPair {
  return type === "buy"
    ? { from: "NGN", to: assetCode }
    : { from: assetCode, to: "NGN" };
}

/** The Trade screen treats dollars against Naira as a swap. */
export function getTradeParams(trade: NairaTrade): RootParamList["Trade"] {
  const { from, to } = getAssetPair(trade);
  return {
    type: isCoin(trade.assetCode) ? trade.type : "swap",
    assetCode: from,
    toAssetCode: to,
  };
}

/** A rise suggests selling what the user holds, and anything else suggests buying. */
export function getAlertTrade(
  { assetCode, condition }: PriceAlertResponse,
  portfolio: PortfolioResponse,
): NairaTrade {
  const isHeld = isPositive(getBalance(portfolio, assetCode).available);
  return { type: isHeld && !isFalling(condition) ? "sell" : "buy", assetCode };
}

/** A sale on a fall, which limits a loss and can fill below its trigger. */
export function isStopOrder({ type, condition }: OrderTrigger): boolean {
  return type === "sell" && isFalling(condition);
}

/** Only a Naira price that must move in the user's favour guarantees the previewed amount. */
export function getProceedsLabel(timing: Timing): string {
  const isGuaranteed =
    timing.kind === "order" &&
    timing.trigger.currency === "NGN" &&
    !isStopOrder(timing.trigger);
  return isGuaranteed ? "You get at least" : "You get about";
}
