import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';

import { isStale } from '../../domain/reading';
import type { LiveSensor } from '../../domain/sensor';
import { MINUTE_MS, SECOND_MS } from '../../domain/time';
import { useIsVisible } from '../../hooks/useIsVisible';
import { useServices } from '../../hooks/useServices';
import { useFormatter } from '../../hooks/useStores';
import type { Formatter } from '../../i18n/formatter';

const MAX_CURRENT_AGE_MS = 10 * SECOND_MS;

function describeAge(recordedAt: number, now: number, formatter: Formatter): string | null {
  const ageMs = now - recordedAt;
  if (isStale(recordedAt, now)) return formatter.formatLastSeen(recordedAt);
  if (ageMs <= MAX_CURRENT_AGE_MS) return null;
  return ageMs < MINUTE_MS
    ? formatter.t('level.secondsAgo', { seconds: Math.floor(ageMs / SECOND_MS) })
    : formatter.t('level.minutesAgo', { minutes: Math.floor(ageMs / MINUTE_MS) });
}

/** Returns the age of the sensor's reading, such as "24 s ago", or null while it is current. */
export function useReadingAge(sensor: LiveSensor | undefined): string | null {
  const { sensors } = useServices();
  const formatter = useFormatter();
  const isVisible = useIsVisible();
  const [ageText, setAgeText] = useState<string | null>(null);

  useFocusEffect(
    useCallback(() => {
      if (!sensor || !isVisible) return undefined;

      // A frame with unchanged angles does not reach the store, so the time is polled.
      const updateAge = (): void => {
        const reading = sensors.getLatestReading(sensor);
        setAgeText(reading ? describeAge(reading.recordedAt, Date.now(), formatter) : null);
      };
      updateAge();
      const timer = setInterval(updateAge, SECOND_MS);
      return () => clearInterval(timer);
    }, [formatter, isVisible, sensor, sensors]),
  );

  return sensor ? ageText : null;
}
