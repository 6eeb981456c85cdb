import { install } from '@sinonjs/fake-timers';

/** Importing this module replaces `Date` and the timers of the process. `performance` stays real. */
export const fakeClock = install({
  now: new Date(2027, 5, 15, 9, 0),
  toFake: ['Date', 'setTimeout', 'clearTimeout', 'setInterval', 'clearInterval'],
});
