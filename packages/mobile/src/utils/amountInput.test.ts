import { applyAmountKey, parseAmountText } from "./amountInput";

describe("applyAmountKey", () => {
  it.each([
    ["", ".", "0."],
    ["0", "5", "5"],
    ["0", "0", "0"],
    ["1.5", ".", "1.5"],
    ["1.25", "9", "1.25"],
    ["1.", "backspace", "1"],
    ["999999999999", "9", "999999999999"],
  ])("turns %p and key %p into %p", (text, key, expected) => {
    expect(applyAmountKey(text, key, 2)).toBe(expected);
  });
});

describe("parseAmountText", () => {
  it.each([
    ["0,5", "0.5"],
    ["₦1,000", "1000"],
    ["1 000.50", "1000.5"],
    ["NGN 2,500.00", "2500"],
    ["N5,000\n", "5000"],
    ["1.234,56", "1234.56"],
    [".5", "0.5"],
    ["12 500,5", "12500.5"],
    ["#5,000", "5000"],
    ["\u200e₦ 5,000\u202c", "5000"],
  ])("reads %p as %p Naira", (text, expected) => {
    expect(parseAmountText(text, "NGN", 2)).toEqual({ amount: expected });
  });

  it.each([
    "",
    "-5",
    "0x10",
    "1e3",
    "NaN",
    "5k",
    "1,2,3",
    "1000 2000",
    "500\n600",
  ])("rejects %p", (text) => {
    expect(parseAmountText(text, "NGN", 2)).toEqual({
      error: "That isn’t an amount.",
    });
  });

  it.each([
    ["1,234", "BTC", 8, /could mean two amounts/],
    ["1.000", "NGN", 2, /could mean two amounts/],
    ["5,0000", "NGN", 2, /could mean two amounts/],
    ["5000,000", "NGN", 2, /could mean two amounts/],
    ["5,0000", "USDT", 6, /could mean two amounts/],
    ["$20", "NGN", 2, /isn’t in NGN/],
    ["0.123456789", "BTC", 8, /at most 8 decimal places/],
  ])("names the cause for %p in %s", (text, code, decimals, expected) => {
    expect(parseAmountText(text, code, decimals).error).toMatch(expected);
  });
});
