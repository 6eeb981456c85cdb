import { useCallback, type ReactNode } from 'react';

import { AppText } from '../../components/AppText';
import type { TimeSpan } from '../../domain/history';
import type { Reading } from '../../domain/reading';
import type { LiveSensor } from '../../domain/sensor';
import { HOUR_MS } from '../../domain/time';
import { useHistoryQuery } from '../../hooks/useHistoryQuery';
import { useServices } from '../../hooks/useServices';
import { useFormatter } from '../../hooks/useStores';
import type { Formatter } from '../../i18n/formatter';

const MIN_AGE_MS = HOUR_MS;
const MIN_DAY_AGO_AGE_MS = 23 * HOUR_MS;

function describeTrend(
  sensor: LiveSensor,
  earliestReading: Reading,
  ageMs: number,
  formatter: Formatter,
): string {
  const value = formatter.formatReading({ ...sensor, value: earliestReading.value });
  const change = (sensor.value ?? 0) > (earliestReading.value ?? 0) ? 'up' : 'down';
  const direction = value === formatter.formatReading(sensor) ? 'unchanged' : change;
  const period = ageMs >= MIN_DAY_AGO_AGE_MS ? 'dayAgo' : 'sinceTime';
  const time = formatter.formatTimestamp(earliestReading.recordedAt);
  return formatter.t(`trend.${period}.${direction}`, { value, time });
}

/** Compares the value with the earliest reading of the last 24 hours, once that is an hour old. */
export function DayTrend({ sensor }: { sensor: LiveSensor }): ReactNode {
  const { history } = useServices();
  const formatter = useFormatter();
  const { vehicleId, id } = sensor;
  const result = useHistoryQuery(
    'day',
    useCallback(
      async (span: TimeSpan) => {
        const [firstBucket] = await history.listBuckets({ vehicleId, id }, 'value', span);
        return firstBucket && (await history.listReadings({ vehicleId, id }, firstBucket))[0];
      },
      [history, vehicleId, id],
    ),
  );
  if (result.status !== 'ready' || !result.data) return null;

  const ageMs = result.span.endAt - result.data.recordedAt;
  if (ageMs < MIN_AGE_MS) return null;
  return (
    <AppText variant="detail" color="onSurfaceVariant">
      {describeTrend(sensor, result.data, ageMs, formatter)}
    </AppText>
  );
}
