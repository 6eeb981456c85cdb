import { appendLatestReading, splitAtGaps } from '../history';
import { HOUR_MS, MINUTE_MS } from '../time';

const createBucket = (timestamp, value = 70) => ({
  startAt: timestamp,
  endAt: timestamp,
  min: value,
  max: value,
});

describe('splitAtGaps', () => {
  it.each([
    [1, 3 * MINUTE_MS],
    [2, 3 * MINUTE_MS + 1],
  ])('gives %d segments for two buckets %d ms apart', (expectedCount, intervalMs) => {
    expect(splitAtGaps([createBucket(0), createBucket(intervalMs)])).toHaveLength(expectedCount);
  });

  it('gives no segment without buckets', () => {
    expect(splitAtGaps([])).toEqual([]);
  });
});

describe('appendLatestReading', () => {
  const span = { startAt: 0, endAt: HOUR_MS };
  const buckets = [createBucket(30 * MINUTE_MS)];
  const createReading = (recordedAt, value2 = null) => ({
    value: 71,
    value2,
    state: null,
    recordedAt,
  });

  it('appends a reading that is newer than the last bucket', () => {
    const result = appendLatestReading(buckets, span, createReading(31 * MINUTE_MS), 'value');

    expect(result).toEqual({ buckets: [...buckets, createBucket(31 * MINUTE_MS, 71)], span });
  });

  it('appends the requested field', () => {
    const result = appendLatestReading([], span, createReading(0, 12.6), 'value2');

    expect(result.buckets).toEqual([createBucket(0, 12.6)]);
  });

  it('extends the span to a reading that arrived after the query', () => {
    const result = appendLatestReading(buckets, span, createReading(63 * MINUTE_MS), 'value');

    expect(result.span).toEqual({ startAt: 0, endAt: 63 * MINUTE_MS });
  });

  it.each([
    ['is missing', undefined, 'value'],
    ['lacks the field', createReading(31 * MINUTE_MS), 'value2'],
    ['is older than the last bucket', createReading(29 * MINUTE_MS), 'value'],
    ['is over 3 minutes after the span', createReading(63 * MINUTE_MS + 1), 'value'],
  ])('changes nothing when the reading %s', (_cause, reading, field) => {
    expect(appendLatestReading(buckets, span, reading, field)).toEqual({ buckets, span });
  });

  it('leaves a chart empty when the reading is older than the span', () => {
    expect(appendLatestReading([], span, createReading(-1), 'value').buckets).toEqual([]);
  });
});
