import {
  changeType,
  createTradeForm,
  flipAssets,
  selectAsset,
} from "./tradeForm";

const SELL_FORM = {
  type: "sell",
  assets: { from: "BTC", to: "NGN" },
  typedSide: "from",
};

it("keeps the keypad on the typed asset when flipped", () => {
  expect(flipAssets(SELL_FORM)).toEqual({
    type: "buy",
    assets: { from: "NGN", to: "BTC" },
    typedSide: "to",
  });
});

it.each([
  ["from", "ETH", "sell"],
  ["to", "USD", "swap"],
])(
  "after replacing the %s asset with %s is a %s",
  (side, assetCode, expectedType) => {
    expect(selectAsset(SELL_FORM, side, assetCode).type).toBe(expectedType);
  },
);

it("flips when the other side's asset is picked", () => {
  expect(selectAsset(SELL_FORM, "to", "BTC").assets).toEqual({
    from: "NGN",
    to: "BTC",
  });
});

it("keeps the coin when the type changes", () => {
  expect(changeType(SELL_FORM, "buy", []).assets).toEqual({
    from: "NGN",
    to: "BTC",
  });
});

it("does not open Buy on a paused coin, even if it is the largest holding", () => {
  const balances = [
    {
      assetCode: "BTC",
      enabled: false,
      available: "1",
      baseValue: "149420000",
    },
    { assetCode: "ETH", enabled: true, available: "0", baseValue: "0" },
  ];

  expect(createTradeForm({ type: "buy" }, balances).assets).toEqual({
    from: "NGN",
    to: "ETH",
  });
});
