import { useCallback, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import {
  appendLatestReading,
  MAX_READING_INTERVAL_MS,
  type HistoryPeriod,
  type TimeSpan,
} from '../../domain/history';
import type { ValueField } from '../../domain/reading';
import type { LiveSensor } from '../../domain/sensor';
import { useHistoryQuery } from '../../hooks/useHistoryQuery';
import { useServices } from '../../hooks/useServices';
import { AppText } from '../AppText';
import { HistoryChart } from './HistoryChart';
import { HistoryFrame } from './HistoryFrame';
import { HistoryPlaceholder } from './HistoryPlaceholder';

const CONTENT_HEIGHT = 207;

interface HistoryCardProps {
  sensor: LiveSensor;
  field?: ValueField;
  title?: string;
  criticalLimitLabel?: string;
}

function HistoryContent({
  sensor,
  field = 'value',
  criticalLimitLabel,
  period,
}: HistoryCardProps & { period: HistoryPeriod }): ReactNode {
  const { t } = useTranslation();
  const { history, sensors } = useServices();
  const { vehicleId, id } = sensor;
  const result = useHistoryQuery(
    period,
    useCallback(
      (span: TimeSpan) => history.listBuckets({ vehicleId, id }, field, span),
      [history, vehicleId, id, field],
    ),
  );
  if (result.status !== 'ready') {
    return <HistoryPlaceholder reason={result.status} minHeight={CONTENT_HEIGHT} />;
  }

  const latestReading = sensors.getLatestReading(sensor);
  const { buckets, span } = appendLatestReading(result.data, result.span, latestReading, field);
  if (!buckets[0]) return <HistoryPlaceholder reason="empty" minHeight={CONTENT_HEIGHT} />;

  const hasJustStarted = span.endAt - buckets[0].startAt < MAX_READING_INTERVAL_MS;
  return (
    <>
      <HistoryChart
        sensor={sensor}
        field={field}
        buckets={buckets}
        span={span}
        period={result.period}
        criticalLimitLabel={criticalLimitLabel}
      />
      {hasJustStarted && (
        <AppText variant="caption" color="onSurfaceVariant" isCentered>
          {t('history.justStarted')}
        </AppText>
      )}
    </>
  );
}

/** A numeric sensor's stored history, up to its live value. */
export function HistoryCard(props: HistoryCardProps): ReactNode {
  const [period, setPeriod] = useState<HistoryPeriod>('day');
  return (
    <HistoryFrame title={props.title} period={period} onChangePeriod={setPeriod}>
      {/* Another sensor keeps the period, and never shows the previous sensor's readings. */}
      <HistoryContent key={props.sensor.id} {...props} period={period} />
    </HistoryFrame>
  );
}
