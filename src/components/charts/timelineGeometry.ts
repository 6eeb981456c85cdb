import type { TimeSpan } from '../../domain/history';
import { calculateTimeFraction } from './axes';

/** Keeps an episode of a few seconds visible in a week. */
const MIN_BAR_WIDTH = 3;

/** Returns the horizontal extent of `interval` on a timeline of `span`. */
export function calculateTimelineBar(
  interval: TimeSpan,
  span: TimeSpan,
  timelineWidth: number,
): { x: number; width: number } {
  const startX = calculateTimeFraction(interval.startAt, span) * timelineWidth;
  const endX = calculateTimeFraction(interval.endAt, span) * timelineWidth;
  const width = Math.max(endX - startX, MIN_BAR_WIDTH);
  return { x: Math.min(startX, timelineWidth - width), width };
}
