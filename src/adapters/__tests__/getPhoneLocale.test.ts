import { getCalendars, getLocales } from 'expo-localization';

import { getPhoneLocale } from '../getPhoneLocale';

jest.mock('expo-localization');

it.each([
  ['en', 'US', true, 'en-US-u-hc-h23'],
  ['en', 'DE', false, 'en-DE-u-hc-h12'],
  ['en', '150', true, 'en-150-u-hc-h23'],
  ['de', 'EEA', true, 'de-u-hc-h23'],
  [null, null, null, 'en'],
])('combines %s, %s and 24-hour %s into %s', (languageCode, regionCode, uses24hourClock, tag) => {
  getLocales.mockReturnValue([{ languageCode, regionCode }]);
  getCalendars.mockReturnValue([{ uses24hourClock }]);

  expect(Intl.getCanonicalLocales(getPhoneLocale())).toEqual([tag]);
});
