import type { AssetCode, BalanceResponse, TradeType } from "@canji/api-client";

import { compareBaseValues } from "@/utils/balances";
import { isCoin } from "@/utils/currencies";
import { isPositive } from "@/utils/decimal";

export type TradeSide = "from" | "to";

export type TradeForm = {
  type: TradeType;
  assets: Record<TradeSide, AssetCode>;
  /** The side whose amount the user is typing. The quote supplies the other. */
  typedSide: TradeSide;
  isTypedInBase: boolean;
  text: string;
};

const EMPTY_AMOUNT = {
  typedSide: "from",
  isTypedInBase: false,
  text: "",
} as const;

/** Starts on `assetCode`, or else on the most valuable holding other than Naira. */
export function createTradeForm(
  {
    type,
    assetCode,
    amount = "",
  }: { type: TradeType; assetCode?: AssetCode; amount?: string },
  balances: BalanceResponse[],
): TradeForm {
  const [largestHolding] = balances
    .filter(
      (balance) => balance.assetCode !== "NGN" && isPositive(balance.available),
    )
    .filter((balance) => type === "swap" || isCoin(balance.assetCode))
    .sort(compareBaseValues);
  const source = assetCode ?? largestHolding?.assetCode ?? "NGN";
  const assets = {
    from: source,
    to: source === "NGN" ? "BTC" : "NGN",
  } as const;
  return {
    ...changeType({ ...EMPTY_AMOUNT, type: "swap", assets }, type),
    text: amount,
  };
}

export function changeType(form: TradeForm, type: TradeType): TradeForm {
  const coin = [form.assets.from, form.assets.to].find(isCoin) ?? "BTC";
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
    ...(form.text === ""
      ? EMPTY_AMOUNT
      : { typedSide: getOppositeSide(form.typedSide) }),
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
  return { ...form, assets, ...(!keepsTypedAsset && EMPTY_AMOUNT) };
}

function getOppositeSide(side: TradeSide): TradeSide {
  return side === "from" ? "to" : "from";
}
