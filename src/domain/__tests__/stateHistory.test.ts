import {
  appendLatestState,
  clipIntervals,
  hasObservedStart,
  listEpisodeStartTimes,
} from '../stateHistory';
import { MINUTE_MS } from '../time';

const SPAN = { startAt: 0, endAt: 60 * MINUTE_MS };

const createInterval = (state, startMinute, endMinute) => ({
  state,
  startAt: startMinute * MINUTE_MS,
  endAt: endMinute * MINUTE_MS,
});
const createReading = (state, minute) => ({ state, recordedAt: minute * MINUTE_MS });

describe('clipIntervals', () => {
  it('removes the time before startAt', () => {
    const stored = [createInterval('open', -3, -1), createInterval('closed', -1, 20)];

    expect(clipIntervals(stored, 0)).toEqual([createInterval('closed', 0, 20)]);
  });
});

describe('appendLatestState', () => {
  it('extends an unchanged recent state to the end of the span', () => {
    const stored = [createInterval('closed', 0, 58)];

    const intervals = appendLatestState(stored, SPAN, createReading('closed', 59));

    expect(intervals).toEqual([createInterval('closed', 0, 60)]);
  });

  it('adds a change that is not stored', () => {
    const stored = [createInterval('closed', 0, 58)];

    const intervals = appendLatestState(stored, SPAN, createReading('open', 59));

    expect(intervals).toEqual([createInterval('closed', 0, 59), createInterval('open', 59, 60)]);
  });

  it('keeps a gap before the reading', () => {
    const stored = [createInterval('ok', 0, 20)];

    const intervals = appendLatestState(stored, SPAN, createReading('ok', 59));

    expect(intervals).toEqual([createInterval('ok', 0, 20), createInterval('ok', 59, 60)]);
  });

  it('leaves the time since an old reading without data', () => {
    const stored = [createInterval('ok', 0, 20)];

    expect(appendLatestState(stored, SPAN, createReading('ok', 20))).toEqual(stored);
  });

  it.each([-1, 61])('ignores a reading at minute %d, outside the span', (minute) => {
    expect(appendLatestState([], SPAN, createReading('leak', minute))).toEqual([]);
  });
});

describe('hasObservedStart', () => {
  it.each([
    ['a change', [createInterval('open', 0, 5), createInterval('closed', 5, 9)], true],
    ['a gap', [createInterval('open', 0, 1), createInterval('closed', 5, 9)], false],
    ['the start of the history', [createInterval('closed', 5, 9)], false],
  ])('judges an interval that follows %s', (_, intervals, expected) => {
    expect(hasObservedStart(intervals)).toBe(expected);
  });
});

describe('listEpisodeStartTimes', () => {
  it('counts a leak on both sides of a gap once', () => {
    const intervals = [
      createInterval('leak', 1, 2),
      createInterval('leak', 10, 11),
      createInterval('ok', 11, 20),
      createInterval('leak', 20, 21),
    ];

    expect(listEpisodeStartTimes(intervals, 'leak')).toEqual([MINUTE_MS, 20 * MINUTE_MS]);
  });
});
