import { createI18n } from '../createI18n';
import { createTimeFormatter } from '../timeFormatter';

const { t } = createI18n();

const parseLocalTime = (text) => new Date(text).getTime();
const createFormatter = (locale) =>
  createTimeFormatter(t, locale, parseLocalTime('2027-06-15T00:00'));

// ICU versions differ in the space before AM and PM.
const normalizeSpaces = (text) => text.replace(/\s/g, ' ');

it.each([
  ['en-GB', '2027-06-15T00:00', '00:00'],
  ['en-GB', '2027-06-14T23:59', 'yesterday, 23:59'],
  ['en-GB', '2027-06-14T00:00', 'yesterday, 00:00'],
  ['en-GB', '2027-06-13T23:59', '13 Jun, 23:59'],
  ['en-GB', '2026-10-03T18:40', '3 Oct 2026, 18:40'],
  ['en-GB', '2027-06-16T09:12', '16 Jun, 09:12'],
  ['en-US', '2027-06-15T18:40', '6:40 PM'],
  ['en-US', '2027-01-03T09:12', 'Jan 3, 9:12 AM'],
  ['de-DE', '2027-06-15T18:40', '18:40'],
  ['de-DE', '2027-05-03T09:12', '3. Mai, 09:12'],
])('formats in %s, on 15 June 2027, %s as "%s"', (locale, localTime, expectedText) => {
  const text = createFormatter(locale).formatTimestamp(parseLocalTime(localTime));

  expect(normalizeSpaces(text)).toBe(expectedText);
});

it.each([
  ['2027-06-15T23:59', 'Today'],
  ['2027-06-14T09:00', 'Yesterday'],
  ['2027-01-03T09:00', '3 Jan'],
])('names the day of %s "%s"', (localTime, expectedText) => {
  expect(createFormatter('en-GB').formatDay(parseLocalTime(localTime))).toBe(expectedText);
});

it.each([
  ['just now', 'recent'],
  ['last seen 09:12', parseLocalTime('2027-06-15T09:12')],
  ['last seen 3 Jan, 18:40', parseLocalTime('2027-01-03T18:40')],
])('formats the age of a reading as "%s"', (expectedText, lastSeen) => {
  expect(createFormatter('en-GB').formatLastSeen(lastSeen)).toBe(expectedText);
});
