import { splitAtGaps, type HistoryBucket, type TimeSpan } from '../../domain/history';
import type { Range } from '../../domain/numberField';
import { calculateScaleFraction } from '../../domain/zones';
import { calculateTimeFraction } from './axes';

export const PLOT_HEIGHT = 140;
export const PLOT_INSETS = { left: 34, right: 6, top: 8, bottom: 8 };

/** Maps times and values to the coordinates of a chart. */
export interface Plot {
  left: number;
  right: number;
  bottom: number;
  getX(timestamp: number): number;
  getY(value: number): number;
}

export function createPlot(width: number, span: TimeSpan, valueRange: Range): Plot {
  const { left, top } = PLOT_INSETS;
  const right = width - PLOT_INSETS.right;
  const bottom = PLOT_HEIGHT - PLOT_INSETS.bottom;
  return {
    left,
    right,
    bottom,
    getX: (timestamp) => left + calculateTimeFraction(timestamp, span) * (right - left),
    getY: (value) => bottom - calculateScaleFraction(value, valueRange) * (bottom - top),
  };
}

export interface Point {
  x: number;
  y: number;
}

/** Returns one line for each run of readings. It passes through both extremes of every bucket. */
export function calculateLines(buckets: HistoryBucket[], plot: Plot): Point[][] {
  return splitAtGaps(buckets).map((segment) => {
    let previousValue = -Infinity;
    return segment.flatMap(({ startAt, endAt, min, max }) => {
      const isFalling = previousValue > (min + max) / 2;
      const [startValue, endValue] = isFalling ? [max, min] : [min, max];
      previousValue = endValue;
      return [
        { x: plot.getX(startAt), y: plot.getY(startValue) },
        { x: plot.getX(endAt), y: plot.getY(endValue) },
      ];
    });
  });
}

const MIN_LINE_WIDTH = 2;

/** Returns whether a line from `first` to `last` is too short to see, and so needs a dot. */
export function isLonePoint(first: Point, last: Point): boolean {
  return last.x - first.x < MIN_LINE_WIDTH;
}

const TOUCH_TOLERANCE = 12;

/** Returns the bucket nearest to `x`, or undefined when `x` is inside a gap. */
export function findBucketAtX(
  buckets: HistoryBucket[],
  plot: Plot,
  x: number,
): HistoryBucket | undefined {
  let nearestBucket: HistoryBucket | undefined;
  let nearestDistance = TOUCH_TOLERANCE;
  for (const bucket of buckets) {
    const distance = Math.abs(plot.getX(bucket.endAt) - x);
    if (distance <= nearestDistance) {
      nearestBucket = bucket;
      nearestDistance = distance;
    }
  }
  return nearestBucket;
}
