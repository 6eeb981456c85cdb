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
import { HistoryFrame, HistoryPlaceholder } from './HistoryFrame';

interface HistoryCardProps {
  sensor: LiveSensor;
  field?: ValueField;
  title?: string;
  criticalLimitLabel?: string;
}

/** A numeric sensor's stored history, up to its live value. */
export function HistoryCard({
  sensor,
  field = 'value',
  title,
  criticalLimitLabel,
}: HistoryCardProps): ReactNode {
  const { t } = useTranslation();
  const { history, sensors } = useServices();
  const [period, setPeriod] = useState<HistoryPeriod>('day');
  const { vehicleId, id } = sensor;
  const result = useHistoryQuery(
    period,
    useCallback(
      (span: TimeSpan) => history.listBuckets({ vehicleId, id }, field, span),
      [history, vehicleId, id, field],
    ),
  );

  function renderContent(): ReactNode {
    if (result.status !== 'ready') return <HistoryPlaceholder reason={result.status} />;

    const { buckets, span } = appendLatestReading(
      result.data,
      result.span,
      sensors.getLatestReading(sensor),
      field,
    );
    if (!buckets[0]) return <HistoryPlaceholder reason="empty" />;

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

  return (
    <HistoryFrame title={title} period={period} onChangePeriod={setPeriod}>
      {renderContent()}
    </HistoryFrame>
  );
}
