import { changeType, flipAssets, selectAsset } from "./tradeForm";

const SELL_FORM = {
  type: "sell",
  assets: { from: "BTC", to: "NGN" },
  typedSide: "from",
  isTypedInBase: false,
  text: "0.5",
};

it("keeps the typed amount with its asset when flipped", () => {
  expect(flipAssets(SELL_FORM)).toMatchObject({
    type: "buy",
    assets: { from: "NGN", to: "BTC" },
    typedSide: "to",
    text: "0.5",
  });
});

it("clears the amount when its asset is replaced", () => {
  expect(selectAsset(SELL_FORM, "from", "ETH")).toMatchObject({
    type: "sell",
    text: "",
  });
});

it("becomes a swap when Naira is replaced", () => {
  expect(selectAsset(SELL_FORM, "to", "USD")).toMatchObject({
    type: "swap",
    text: "0.5",
  });
});

it("flips when the other side's asset is picked", () => {
  expect(selectAsset(SELL_FORM, "to", "BTC").assets).toEqual({
    from: "NGN",
    to: "BTC",
  });
});

it("keeps the coin when the type changes", () => {
  expect(changeType(SELL_FORM, "buy").assets).toEqual({
    from: "NGN",
    to: "BTC",
  });
});
