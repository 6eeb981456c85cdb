import type { LayoutRectangle } from 'react-native';

import type { TimeSpan } from '../../domain/history';
import { calculateTimeFraction } from './axes';

/** Keeps an episode of a few seconds visible in a week. */
const MIN_BAR_WIDTH = 3;
const MAX_CORNER_RADIUS = 3;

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

/** Returns a subpath, so that one native view can draw the hundreds of bars of a week. */
export function createRoundedRectPath({ x, y, width, height }: LayoutRectangle): string {
  const radius = Math.min(MAX_CORNER_RADIUS, width / 2);
  const corner = `a${radius} ${radius} 0 0 1`;
  return [
    `M${x + radius} ${y}`,
    `H${x + width - radius}${corner} ${radius} ${radius}`,
    `V${y + height - radius}${corner} ${-radius} ${radius}`,
    `H${x + radius}${corner} ${-radius} ${-radius}`,
    `V${y + radius}${corner} ${radius} ${-radius}z`,
  ].join('');
}
