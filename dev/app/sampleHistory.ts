import { roundDecimal } from '../../src/domain/decimal';
import type { Reading } from '../../src/domain/reading';
import { HOUR_MS, MINUTE_MS } from '../../src/domain/time';
import type { HubFrame } from '../simulator/simulatedHubs';

const DURATION_MS = 25 * HOUR_MS;
const READING_INTERVAL_MS = 2 * MINUTE_MS;

/** A period between two ages in hours, the older one first. */
type AgeSpan = [number, number];

/** An age in hours, and the offset from the sensor's current value at that age. Oldest first. */
type Keyframe = [number, number];

const OUT_OF_RANGE_SPAN: AgeSpan = [15, 12.5];

// prettier-ignore
const KEYFRAMES: Partial<Record<HubFrame['k'], Keyframe[]>> = {
  drawbar: [[25, -16], [21.6, -16], [21.4, -11], [19.8, -11], [19.7, 6], [19.5, -12], [4, -14], [3.4, -3], [2.6, -5], [1.8, 11], [1.2, 10], [0.7, 1]],
  freshTank: [[25, 24], [21, 23], [20.7, 19], [12, 18], [11.6, 12], [3, 11], [2.6, 2]],
  wasteTank: [[25, -21], [21, -20], [20.7, -16], [12, -15], [11.6, -10], [3, -9], [2.6, -1]],
  gasLevel: [[25, 11], [16, 9], [8, 3]],
  battery: [[25, -4], [19, 13], [16, 12], [5, -21], [3, -14]],
  interiorTemp: [[25, -1], [20, 2.5], [16, 1], [10, -4], [4, -7.5], [2.5, -1]],
  tyre: [[25, -0.05], [20, 0.15], [16, 0.1], [6, -0.15]],
};

// prettier-ignore
const OPEN_SPANS: Record<string, AgeSpan[]> = {
  'door-entry': [[22, 21.8], [17, 15.6], [11.2, 11], [1, 0.7]],
  'window-front': [[21, 15.5]],
  'window-rear': [[20, 16.4]],
};

function isWithinSpan(ageHours: number, [oldestAge, newestAge]: AgeSpan): boolean {
  return ageHours <= oldestAge && ageHours >= newestAge;
}

function interpolateOffset(keyframes: Keyframe[], ageHours: number): number {
  const [olderAge, olderOffset] = keyframes.findLast(([age]) => age >= ageHours) ?? [ageHours, 0];
  const [newerAge, newerOffset] = keyframes.find(([age]) => age < ageHours) ?? [0, 0];
  return (
    newerOffset + ((olderOffset - newerOffset) * (ageHours - newerAge)) / (olderAge - newerAge)
  );
}

/** Returns a plausible day of readings that leads up to `frame`, oldest first. */
export function createSampleHistory(frame: HubFrame, now: number): Reading[] {
  const readings: Reading[] = [];
  for (let ageMs = DURATION_MS; ageMs > 0; ageMs -= READING_INTERVAL_MS) {
    const ageHours = ageMs / HOUR_MS;
    if (isWithinSpan(ageHours, OUT_OF_RANGE_SPAN)) continue;

    const offset = interpolateOffset(KEYFRAMES[frame.k] ?? [], ageHours);
    const isOpen = OPEN_SPANS[frame.s]?.some((span) => isWithinSpan(ageHours, span));
    readings.push({
      value: frame.v === undefined ? null : roundDecimal(frame.v + offset, 2),
      value2: frame.v2 === undefined ? null : roundDecimal(frame.v2 + offset / 70, 2),
      state: isOpen ? 'open' : (frame.st ?? null),
      recordedAt: now - ageMs,
    });
  }
  return readings;
}
