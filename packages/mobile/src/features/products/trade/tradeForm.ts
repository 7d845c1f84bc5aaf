import type { AssetCode, BalanceResponse, TradeType } from "@canji/api-client";

import type { RootParamList } from "@/routes";
import { findLargestHolding } from "@/utils/balances";
import { isCoin } from "@/utils/currencies";

export type TradeSide = "from" | "to";

export type TradeForm = {
  type: TradeType;
  assets: Record<TradeSide, AssetCode>;
  /** The side whose amount the user is typing. The quote supplies the other. */
  typedSide: TradeSide;
};

/** Starts on `assetCode`, or else on the most valuable tradable holding other than Naira. */
export function createTradeForm(
  { type, assetCode, toAssetCode }: RootParamList["Trade"],
  balances: BalanceResponse[],
): TradeForm {
  const largestHolding = findLargestHolding(
    balances.filter((balance) =>
      type === "swap" ? balance.assetCode !== "NGN" : isCoin(balance.assetCode),
    ),
  );
  const from = assetCode ?? largestHolding?.assetCode ?? "NGN";
  const to =
    toAssetCode ?? (from === "NGN" ? getFirstEnabledCoin(balances) : "NGN");
  return changeType(
    { type: "swap", assets: { from, to }, typedSide: "from" },
    type,
    balances,
  );
}

export function changeType(
  form: TradeForm,
  type: TradeType,
  balances: BalanceResponse[],
): TradeForm {
  const coin =
    [form.assets.from, form.assets.to].find(isCoin) ??
    getFirstEnabledCoin(balances);
  switch (type) {
    case "buy":
      return replaceAssets({ ...form, type }, { from: "NGN", to: coin });
    case "sell":
      return replaceAssets({ ...form, type }, { from: coin, to: "NGN" });
    case "swap":
      return { ...form, type };
  }
}

/** Reverses the direction. The typed amount stays with its asset. */
export function flipAssets(form: TradeForm): TradeForm {
  const flippedTypes = { buy: "sell", sell: "buy", swap: "swap" } as const;
  return {
    ...form,
    type: flippedTypes[form.type],
    assets: { from: form.assets.to, to: form.assets.from },
    typedSide: getOppositeSide(form.typedSide),
  };
}

/** Picking a pair that the current type does not allow turns the trade into a swap. */
export function selectAsset(
  form: TradeForm,
  side: TradeSide,
  assetCode: AssetCode,
): TradeForm {
  if (form.assets[getOppositeSide(side)] === assetCode) {
    return flipAssets(form);
  }
  const previousCode = form.assets[side];
  const keepsType =
    previousCode === assetCode || (isCoin(previousCode) && isCoin(assetCode));
  return replaceAssets(
    { ...form, type: keepsType ? form.type : "swap" },
    { ...form.assets, [side]: assetCode },
  );
}

function replaceAssets(
  form: TradeForm,
  assets: TradeForm["assets"],
): TradeForm {
  const keepsTypedAsset =
    assets[form.typedSide] === form.assets[form.typedSide];
  return {
    ...form,
    assets,
    typedSide: keepsTypedAsset ? form.typedSide : "from",
  };
}

function getFirstEnabledCoin(balances: BalanceResponse[]): AssetCode {
  return (
    balances.find(({ assetCode, enabled }) => enabled && isCoin(assetCode))
      ?.assetCode ?? "BTC"
  );
}

function getOppositeSide(side: TradeSide): TradeSide {
  return side === "from" ? "to" : "from";
}
