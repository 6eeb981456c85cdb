import { createI18n } from '../../../i18n/createI18n';
import { describeFailure } from '../describeFailure';

it.each([
  [1, '1 second'],
  [59, '59 seconds'],
  [60, '1 minute'],
  [61, '2 minutes'],
  [3540, '59 minutes'],
  [3541, 'an hour'],
  [3600, 'an hour'],
])('words a Retry-After of %d s as %s', (retryAfterSeconds, expectedDelay) => {
  const text = describeFailure(createI18n().t, { result: 'rateLimited', retryAfterSeconds });

  expect(text).toContain(`Try again in ${expectedDelay}.`);
});
