import { findExtremes, plotPoints } from "./chartGeometry";

function plotAmounts(amounts: string[], referenceAmount = "1000") {
  const points = amounts.map((amount, index) => ({
    time: `2027-01-0${index + 1}T00:00:00Z`,
    amount,
  }));
  return plotPoints(points, referenceAmount, {
    width: 300,
    top: 0,
    bottom: 100,
  });
}

it.each([
  { move: "no move", amounts: ["1000", "1000"], expectedYs: [50, 50] },
  { move: "0.1%", amounts: ["1000", "1001"], expectedYs: [52.5, 47.5] },
  { move: "2%", amounts: ["1000", "1020"], expectedYs: [100, 0] },
  { move: "-50%", amounts: ["1000", "500"], expectedYs: [0, 100] },
])("gives $move the heights $expectedYs", ({ amounts, expectedYs }) => {
  expect(plotAmounts(amounts).map((point) => point.y)).toEqual(expectedYs);
});

it("centres the line of an empty wallet", () => {
  expect(plotAmounts(["0", "0"], "0").map((point) => point.y)).toEqual([
    50, 50,
  ]);
});

it("finds the high and the low of a line that crosses zero", () => {
  expect(findExtremes(plotAmounts(["0", "-9", "80", "70"]))).toMatchObject({
    high: { amount: "80", x: expect.closeTo(200) },
    low: { amount: "-9", x: expect.closeTo(100) },
  });
});
