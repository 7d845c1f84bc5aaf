import { describePause, type PauseScope } from "./describePause";

it.each<[PauseScope, string | undefined]>([
  [
    { rail: "tv", assetCode: "NGN" },
    "Payments for TV are paused for now. Please check again later.",
  ],
  [
    { rail: "litecoin" },
    "Sending and receiving on the Litecoin network are paused for now.",
  ],
  [
    { assetCode: "USD" },
    "Payments in USD are paused for now. Please check again later.",
  ],
  [{ rail: "airtime", assetCode: "NGN" }, undefined],
])("describes the pause of %j", (scope, expectedMessage) => {
  expect(
    describePause({ rails: ["tv", "litecoin"], assetCodes: ["USD"] }, scope),
  ).toBe(expectedMessage);
});
