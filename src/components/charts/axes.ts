import { multiplyDecimal } from '../../domain/decimal';
import type { HistoryPeriod, TimeSpan } from '../../domain/history';
import type { Range } from '../../domain/numberField';
import { MINUTE_MS } from '../../domain/time';

export interface ValueAxis extends Range {
  ticks: number[];
}

const MAX_VALUE_INTERVAL_COUNT = 4;

/** Returns an axis that covers `values`, with round ticks from its lower end. */
export function calculateValueAxis(values: number[]): ValueAxis {
  const lowest = Math.min(...values);
  const highest = Math.max(...values, lowest + 1);
  const minStep = (highest - lowest) / MAX_VALUE_INTERVAL_COUNT;
  const magnitude = 10 ** Math.floor(Math.log10(minStep));
  const step = multiplyDecimal(
    [1, 2, 5].find((factor) => factor * magnitude >= minStep) ?? 10,
    magnitude,
  );
  const firstIndex = Math.floor(lowest / step);
  const max = highest + step / 4;
  const tickCount = Math.floor(max / step) - firstIndex + 1;
  return {
    min: multiplyDecimal(firstIndex, step),
    max,
    ticks: Array.from({ length: tickCount }, (_, index) =>
      multiplyDecimal(firstIndex + index, step),
    ),
  };
}

const QUARTER_HOUR_MS = 15 * MINUTE_MS;

/** A week's ticks are at noon, which centres each weekday's label on its day. */
const TICK_MINUTES: Record<HistoryPeriod, { interval: number; offset: number }> = {
  hour: { interval: 15, offset: 0 },
  day: { interval: 6 * 60, offset: 0 },
  week: { interval: 24 * 60, offset: 12 * 60 },
};

/** Returns the round local times in `span`. Across a daylight-saving change they are unevenly spaced. */
export function calculateTimeTicks({ startAt, endAt }: TimeSpan, period: HistoryPeriod): number[] {
  const { interval, offset } = TICK_MINUTES[period];
  const ticks: number[] = [];
  // Every time zone's offset is a multiple of a quarter hour.
  const firstTimestamp = Math.ceil(startAt / QUARTER_HOUR_MS) * QUARTER_HOUR_MS;
  for (let timestamp = firstTimestamp; timestamp <= endAt; timestamp += QUARTER_HOUR_MS) {
    const date = new Date(timestamp);
    const minuteOfDay = date.getHours() * 60 + date.getMinutes();
    if (minuteOfDay % interval === offset) ticks.push(timestamp);
  }
  return ticks;
}

/** Returns the position of `timestamp` in `span`, from 0 to 1. */
export function calculateTimeFraction(timestamp: number, { startAt, endAt }: TimeSpan): number {
  return (timestamp - startAt) / (endAt - startAt);
}
