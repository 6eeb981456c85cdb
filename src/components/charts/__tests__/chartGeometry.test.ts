import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../../domain/time';
import { calculateTimeTicks, calculateValueAxis } from '../axes';
import { calculateLines, createPlot, findBucketAtX, isLonePoint } from '../plotGeometry';

const plot = createPlot(330, { startAt: 0, endAt: DAY_MS }, { min: 0, max: 150 });

function createBucket(timestamp, min, max = min) {
  return { startAt: timestamp, endAt: timestamp, min, max };
}

describe('calculateValueAxis', () => {
  it.each([
    [
      [0, 100],
      [0, 50, 100],
    ],
    [
      [-12, 100],
      [-50, 0, 50, 100],
    ],
    [
      [3.6, 5.175],
      [3.5, 4, 4.5, 5],
    ],
    [
      [12, 12],
      [12, 12.5, 13],
    ],
  ])('covers %j with the ticks %j', (values, expectedTicks) => {
    expect(calculateValueAxis(values).ticks).toEqual(expectedTicks);
  });
});

describe('calculateTimeTicks', () => {
  it('positions 06:00 five hours after midnight when daylight saving starts', () => {
    const midnight = new Date(2027, 2, 28).getTime();

    const ticks = calculateTimeTicks({ startAt: midnight, endAt: midnight + 12 * HOUR_MS }, 'day');

    expect(ticks.map((tick) => (tick - midnight) / HOUR_MS)).toEqual([0, 5, 11]);
  });

  it('marks each noon of a week', () => {
    const midnight = new Date(2027, 5, 8).getTime();

    const ticks = calculateTimeTicks({ startAt: midnight, endAt: midnight + 7 * DAY_MS }, 'week');

    expect(ticks.map((tick) => new Date(tick).getHours())).toEqual(Array(7).fill(12));
  });
});

describe('calculateLines', () => {
  it('passes through both extremes of a bucket', () => {
    const [line] = calculateLines([createBucket(0, 70, 130)], plot);

    expect(line.map(({ y }) => y)).toEqual([plot.getY(70), plot.getY(130)]);
  });

  it('leaves a period without data as a gap', () => {
    const buckets = [createBucket(0, 70), createBucket(MINUTE_MS, 71), createBucket(HOUR_MS, 72)];

    expect(calculateLines(buckets, plot)).toHaveLength(2);
  });

  it('positions a reading by its time, not by its index', () => {
    const lines = calculateLines([createBucket(0, 70), createBucket(6 * HOUR_MS, 70)], plot);

    expect(lines[1][0].x).toBe(plot.left + (plot.right - plot.left) / 4);
  });

  it('makes a lone reading a dot', () => {
    const [line] = calculateLines([createBucket(HOUR_MS, 70)], plot);

    expect(isLonePoint(line[0], line.at(-1))).toBe(true);
  });
});

describe('findBucketAtX', () => {
  const buckets = [createBucket(HOUR_MS, 70), createBucket(20 * HOUR_MS, 80)];

  it('returns the nearest bucket', () => {
    expect(findBucketAtX(buckets, plot, plot.getX(20 * HOUR_MS) - 5)).toBe(buckets[1]);
  });

  it('returns no bucket inside a gap', () => {
    expect(findBucketAtX(buckets, plot, plot.getX(10 * HOUR_MS))).toBeUndefined();
  });
});
