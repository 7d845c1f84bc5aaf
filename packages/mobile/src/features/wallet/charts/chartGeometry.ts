export type ChartPoint = { time: string; amount: string };
export type Coordinates = { x: number; y: number };
export type PlottedPoint = ChartPoint & Coordinates;

type Bounds = { width: number; top: number; bottom: number };

// A chart spans at least this fraction of what it tracks, so that 0.1% looks as small as it is.
const MIN_RANGE_FRACTION = 0.02;

/**
 * Scales `points` to `bounds`. `referenceAmount` is the price or value that their changes are
 * relative to. Doubles are precise enough for pixels; labels use the strings.
 */
export function plotPoints(
  points: ChartPoint[],
  referenceAmount: string,
  bounds: Bounds,
): PlottedPoint[] {
  const times = points.map((point) => Date.parse(point.time));
  const amounts = points.map((point) => point.amount);
  const scaleTime = createScale(times, 0);
  const getY = createVerticalScale(amounts, referenceAmount, bounds);
  return points.map((point) => ({
    ...point,
    x: scaleTime(Date.parse(point.time)) * bounds.width,
    y: getY(point.amount),
  }));
}

export function createVerticalScale(
  amounts: string[],
  referenceAmount: string,
  { top, bottom }: Omit<Bounds, "width">,
) {
  const minRange = Number(referenceAmount) * MIN_RANGE_FRACTION;
  const scaleAmount = createScale(amounts.map(Number), minRange);
  return (amount: string) =>
    bottom - scaleAmount(Number(amount)) * (bottom - top);
}

export function findNearestPoint<Point extends Coordinates>(
  points: Point[],
  x: number,
): Point {
  return points.reduce((nearest, point) =>
    Math.abs(point.x - x) < Math.abs(nearest.x - x) ? point : nearest,
  );
}

export function findExtremes(points: PlottedPoint[]) {
  return {
    high: points.reduce((high, point) => (point.y < high.y ? point : high)),
    low: points.reduce((low, point) => (point.y > low.y ? point : low)),
  };
}

export function buildLinePath(points: Coordinates[]): string {
  "worklet";
  return `M${points.map(({ x, y }) => `${x.toFixed(1)} ${y.toFixed(1)}`).join("L")}`;
}

/** Maps the range of `values`, widened around its middle to `minRange`, to 0 through 1. */
function createScale(values: number[], minRange: number) {
  const [minimum, maximum] = [Math.min(...values), Math.max(...values)];
  const range = Math.max(maximum - minimum, minRange);
  const middle = (minimum + maximum) / 2;
  return (value: number) =>
    range === 0 ? 0.5 : 0.5 + (value - middle) / range;
}
