/** The margin that keeps the marker inside the chart's bounds. */
const INSET = 5;

export interface ChartPoint {
  x: number;
  y: number;
}

/** Spreads two or more values over the chart's area. A constant series is a centered line. */
export function getChartPoints(
  values: readonly number[],
  width: number,
  height: number,
): ChartPoint[] {
  const minimum = Math.min(...values);
  const range = Math.max(...values) - minimum;
  return values.map((value, index) => {
    const level = range === 0 ? 0.5 : (value - minimum) / range;
    return {
      x: INSET + (index / (values.length - 1)) * (width - 2 * INSET),
      y: INSET + (1 - level) * (height - 2 * INSET),
    };
  });
}

export function getNearestIndex(x: number, width: number, pointCount: number): number {
  const fraction = Math.min(1, Math.max(0, (x - INSET) / (width - 2 * INSET)));
  return Math.round(fraction * (pointCount - 1));
}

export function getLinePath(points: readonly ChartPoint[]): string {
  return `M${points.map(({ x, y }) => `${x.toFixed(1)},${y.toFixed(1)}`).join('L')}`;
}

export function getAreaPath(points: readonly ChartPoint[], height: number): string {
  return `${getLinePath(points)}V${height}H${INSET}Z`;
}
