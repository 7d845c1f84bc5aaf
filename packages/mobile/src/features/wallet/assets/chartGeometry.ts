import type { PricePoint } from "@canji/api-client";

type Bounds = { width: number; top: number; bottom: number };

export type PlottedPoint = PricePoint & { x: number; y: number };

/** Scales points to `bounds`. Doubles are precise enough for pixels; labels use the strings. */
export function plotPoints(
  points: PricePoint[],
  { width, top, bottom }: Bounds,
): PlottedPoint[] {
  const scaleTime = createScale(points.map((point) => Date.parse(point.time)));
  const scalePrice = createScale(points.map((point) => Number(point.price)));
  return points.map((point) => ({
    ...point,
    x: scaleTime(Date.parse(point.time)) * width,
    y: bottom - scalePrice(Number(point.price)) * (bottom - top),
  }));
}

export function findNearestPoint(
  points: PlottedPoint[],
  x: number,
): PlottedPoint {
  return points.reduce((nearest, point) =>
    Math.abs(point.x - x) < Math.abs(nearest.x - x) ? point : nearest,
  );
}

/** Maps the range of `values` to 0 through 1, or to 0.5 if they are all equal. */
function createScale(values: number[]) {
  const minimum = Math.min(...values);
  const range = Math.max(...values) - minimum;
  return (value: number) => (range === 0 ? 0.5 : (value - minimum) / range);
}
