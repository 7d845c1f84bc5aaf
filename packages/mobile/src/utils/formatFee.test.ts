import { formatFee } from "./formatFee";

const PURCHASE = {
  fromAsset: "NGN",
  fromAmount: "100000",
  toAsset: "BTC",
  feeAmount: "0.00000669",
  feePct: "1",
};
const SALE = {
  fromAsset: "BTC",
  fromAmount: "0.01",
  toAsset: "NGN",
  feeAmount: "14942.00",
  feePct: "1",
};
const SWAP = { ...SALE, toAsset: "ETH", feeAmount: "0.002818713450292398" };
const PRICES = {
  NGN: { NGN: "1", ETH: "5301000" },
  USD: { NGN: "0.000645161290322580645" },
};

it.each([
  ["₦1,000.00", PURCHASE, "NGN", false],
  ["≈ $0.64", PURCHASE, "USD", false],
  ["₦1,000.00 ≈ $0.64", PURCHASE, "USD", true],
  ["₦14,942.00", SALE, "NGN", true],
  ["≈ ₦14,942.00", SWAP, "NGN", false],
  ["0.00281871 ETH", SWAP, "USD", false],
])("formats a fee as %s", (expected, fee, baseCurrency, isReceipt) => {
  const getPrice = (assetCode) => PRICES[baseCurrency][assetCode] ?? null;

  expect(formatFee(fee, { baseCurrency, getPrice, isReceipt })).toBe(expected);
});
