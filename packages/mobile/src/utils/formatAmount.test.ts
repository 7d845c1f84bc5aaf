import {
  formatAmount,
  formatExactAmount,
  formatInputText,
  formatRate,
} from "./formatAmount";

it.each([
  ["999999999999999.999", "NGN", {}, "₦999,999,999,999,999.99"],
  ["-45000", "NGN", {}, "−₦45,000.00"],
  ["50000.00", "NGN", { precision: "compact" }, "₦50,000"],
  ["120", "USD", { isSigned: true }, "+$120.00"],
  ["0.00000001", "BTC", {}, "0.00000001 BTC"],
  ["0.000645", "USD", {}, "<$0.01"],
  ["0.000645", "USD", { precision: "compact" }, "<$0.01"],
  ["0.000000009999999999", "ETH", {}, "<0.00000001 ETH"],
  ["0.00000000", "BTC", {}, "0 BTC"],
  ["0.019919999999999999", "ETH", {}, "0.01991999 ETH"],
])("formats %s %s with %j as %p", (amount, code, format, expected) => {
  expect(formatAmount(amount, code, format)).toBe(expected);
});

it.each([
  ["1234.019919999999999999", "1,234.019919999999999999 ETH"],
  ["0.000000001000000000", "0.000000001 ETH"],
  ["0.019919990000000000", undefined],
])("formats the exact amount of %s ETH as %p", (amount, expected) => {
  expect(formatExactAmount(amount, "ETH")).toBe(expected);
});

it.each([
  ["5301000", "ETH", "NGN"],
  ["0.000000188643652141105452", "NGN", "ETH"],
])(
  "shows rate %s from %s to %s as the price of the coin",
  (rate, fromAsset, toAsset) => {
    expect(formatRate(rate, fromAsset, toAsset)).toBe("1 ETH = ₦5,301,000.00");
  },
);

it.each([
  ["8599.5", "NGN", "8599.50"],
  ["20600.00", "NGN", "20600"],
  ["4299.755", "USD", "4299.75"],
  ["0.01000000", "BTC", "0.01"],
])("formats %s %s as the input text %s", (amount, code, expected) => {
  expect(formatInputText(amount, code)).toBe(expected);
});
