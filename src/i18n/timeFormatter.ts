import dayjs from 'dayjs';
import type { TFunction } from 'i18next';

import type { LastSeen } from '../domain/reading';

export interface TimeFormatter {
  /** "09:12" */
  formatTime(timestamp: number): string;
  /** "09:12:45" */
  formatTimeWithSeconds(timestamp: number): string;
  /** "Mon" */
  formatWeekday(timestamp: number): string;
  /** "Today", "Yesterday" or "3 Jan" */
  formatDay(timestamp: number): string;
  /** "09:12", "yesterday, 18:40" or "3 Jan, 18:40" */
  formatTimestamp(timestamp: number): string;
  /** "just now" or "last seen 09:12" */
  formatLastSeen(lastSeen: LastSeen): string;
}

/** The result is valid for the day and time zone of `startOfToday`. */
export function createTimeFormatter(
  t: TFunction,
  locale: string,
  startOfToday: number,
): TimeFormatter {
  const createFormat = (options: Intl.DateTimeFormatOptions): Intl.DateTimeFormat =>
    new Intl.DateTimeFormat(locale, options);
  const timeFormat = createFormat({ timeStyle: 'short' });
  const secondsFormat = createFormat({ timeStyle: 'medium' });
  const weekdayFormat = createFormat({ weekday: 'short' });
  const dateFormat = createFormat({ day: 'numeric', month: 'short' });
  const dateWithYearFormat = createFormat({ day: 'numeric', month: 'short', year: 'numeric' });
  const today = dayjs(startOfToday);
  const yesterday = today.subtract(1, 'day');

  function formatDate(timestamp: number): string {
    return (today.isSame(timestamp, 'year') ? dateFormat : dateWithYearFormat).format(timestamp);
  }

  function formatTimestamp(timestamp: number): string {
    const time = timeFormat.format(timestamp);
    if (today.isSame(timestamp, 'day')) return time;
    if (yesterday.isSame(timestamp, 'day')) return t('time.yesterdayAt', { time });
    return t('time.dateAt', { date: formatDate(timestamp), time });
  }

  return {
    formatTimestamp,
    formatTime: (timestamp) => timeFormat.format(timestamp),
    formatTimeWithSeconds: (timestamp) => secondsFormat.format(timestamp),
    formatWeekday: (timestamp) => weekdayFormat.format(timestamp),

    formatDay(timestamp) {
      if (today.isSame(timestamp, 'day')) return t('time.today');
      return yesterday.isSame(timestamp, 'day') ? t('time.yesterday') : formatDate(timestamp);
    },

    formatLastSeen: (lastSeen) =>
      lastSeen === 'recent'
        ? t('time.justNow')
        : t('time.lastSeen', { time: formatTimestamp(lastSeen) }),
  };
}
