import {
  describeDistance,
  findCurrentPrice,
  formatPrice,
  offsetPrice,
} from "./triggerPrice";

it.each([
  ["149420000", -5, "NGN", "₦141,949,000"],
  ["38.2", 10, "USD", "$42.02"],
  ["40", -2, "USD", "$39.20"],
  ["0.79", -1, "GBP", "£0.7821"],
])(
  "offsets %s by %d percent in %s",
  (price, percent, currency, expectedText) => {
    expect(formatPrice(offsetPrice(price, percent), currency)).toBe(
      expectedText,
    );
  },
);

it.each([
  ["at_or_below", "95", "5% away"],
  ["at_or_above", "100.04", "0.04% away"],
  ["at_or_below", "100", "Price reached"],
  ["at_or_above", "99", "Price reached"],
])(
  "describes a trigger %s %s at a price of 100",
  (condition, triggerPrice, expectedText) => {
    expect(describeDistance({ condition, triggerPrice }, "100")).toBe(
      expectedText,
    );
  },
);

it.each([
  ["USD", "96400"],
  ["NGN", "149420000"],
  ["GBP", null],
])(
  "finds Bitcoin's price in %s from a portfolio in dollars",
  (currency, expectedPrice) => {
    const balances = [
      { assetCode: "BTC", price: "96400" },
      { assetCode: "NGN", price: "0.000645161290322580645" },
    ];

    expect(
      findCurrentPrice(
        { baseCurrency: "USD", balances },
        { assetCode: "BTC", currency },
      ),
    ).toBe(expectedPrice);
  },
);
