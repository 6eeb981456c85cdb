import { calculateTimelineBar } from '../timelineGeometry';

const SPAN = { startAt: 0, endAt: 1000 };

it.each([
  ['scales a long interval', { startAt: 250, endAt: 750 }, { x: 50, width: 100 }],
  ['widens a short interval', { startAt: 500, endAt: 501 }, { x: 100, width: 3 }],
  ['keeps an interval at the end in view', { startAt: 1000, endAt: 1000 }, { x: 197, width: 3 }],
])('%s', (_, interval, expectedBar) => {
  expect(calculateTimelineBar(interval, SPAN, 200)).toEqual(expectedBar);
});
