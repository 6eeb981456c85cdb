import { getCalendars, getLocales } from 'expo-localization';

/** Returns a BCP 47 tag with the phone's language, region and hour cycle: "en-DE-u-hc-h23". */
export function getPhoneLocale(): string {
  // `languageTag` can already have a "-u-" extension, and Intl rejects a second one.
  const [{ languageCode, regionCode }] = getLocales();
  const [{ uses24hourClock }] = getCalendars();

  const subtags = [languageCode || 'en'];
  // On Xiaomi phones the region is a free-form system property.
  if (regionCode?.match(/^([A-Z]{2}|\d{3})$/)) subtags.push(regionCode);
  if (uses24hourClock !== null) subtags.push(uses24hourClock ? 'u-hc-h23' : 'u-hc-h12');
  return subtags.join('-');
}
