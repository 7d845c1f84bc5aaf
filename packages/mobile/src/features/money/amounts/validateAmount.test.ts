import { getMaximumAmount, validateAmount } from "./validateAmount";

const SOURCE = {
  assetCode: "NGN",
  asset: { name: "Naira" },
  available: "20000.00",
};
const LIMIT = {
  remainingNgn: "30000.00",
  remainingAmount: "30000.00",
  minimumWithdrawalNgn: "1000.00",
};

it.each([
  ["0", undefined],
  ["49.99", "That’s less than the minimum of ₦50."],
  ["50", undefined],
  ["20000", undefined],
  ["20000.01", "That’s more than your Naira balance."],
  ["30000.01", "That’s over your daily limit. You can send ₦30,000 today."],
  ["50000.01", "That’s more than the maximum of ₦50,000."],
])("gives ₦%s the message %p", (amount, expected) => {
  const rules = {
    minimum: "50.00",
    maximum: "50000.00",
    dailyLimit: LIMIT,
    source: SOURCE,
  };

  expect(validateAmount({ amount, assetCode: "NGN" }, rules)?.message).toBe(
    expected,
  );
});

it("checks the funds against the cost of an amount in another asset", () => {
  const error = validateAmount(
    { amount: "0.001", assetCode: "BTC" },
    { source: SOURCE, cost: "150929.30" },
  );

  expect(error).toMatchObject({ code: "insufficient_funds", assetCode: "NGN" });
});

it.each([
  ["30000.00", "20000.00"],
  ["5000.00", "5000.00"],
  [null, "20000.00"],
])("with %s of the limit left, Max is %s", (remainingAmount, expected) => {
  expect(getMaximumAmount(SOURCE, { ...LIMIT, remainingAmount })).toBe(
    expected,
  );
});
