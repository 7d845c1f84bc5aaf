import { createAmountState, parseAmountState } from "./amountState";

function createContext(assetCode, available, roundsUp = false) {
  const [decimals, price] =
    assetCode === "ETH" ? [18, "5301000"] : [8, "149420000"];
  return {
    balance: { assetCode, available, asset: { decimals } },
    baseCurrency: "NGN",
    price,
    roundsUp,
  };
}

it.each([
  ["0.01991999", false, "0.019919999999999999"],
  ["0.01991998", false, "0.01991998"],
  ["105595.91", true, "0.019919999999999999"],
])(
  "reads %s (isInBase=%s) of 0.019919999999999999 ETH as %s",
  (text, isInBase, expected) => {
    const context = createContext("ETH", "0.019919999999999999");

    expect(parseAmountState(text, isInBase, context).amount).toBe(expected);
  },
);

it("does not read zero as a balance that is too small to display", () => {
  const context = createContext("ETH", "0.000000000000000009");

  expect(parseAmountState("0", false, context).amount).toBe("0");
});

it.each([
  [true, "0.00000067"],
  [false, "0.00000066"],
])("converts ₦100 with roundsUp=%s to %s BTC", (roundsUp, expected) => {
  const context = createContext("BTC", "1", roundsUp);

  expect(parseAmountState("100", true, context).amount).toBe(expected);
});

it("does not round an affordable value up past the balance", () => {
  const context = createContext("ETH", "0.019919999999999999", true);

  expect(parseAmountState("105595.90", true, context).amount).toBe(
    "0.019919999999999999",
  );
});

it("keeps the exact amount behind its rounded base value", () => {
  expect(
    createAmountState("0.00099384", true, createContext("BTC", "1")),
  ).toMatchObject({
    text: "148499.57",
    amount: "0.00099384",
  });
});

it.each([
  ["0.019919999999999999", "0.01991999"],
  ["0.000000000000000009", "0.000000000000000009"],
])("keeps exactly %s ETH behind the text %s", (amount, text) => {
  expect(
    createAmountState(amount, false, createContext("ETH", amount)),
  ).toMatchObject({ text, amount });
});
