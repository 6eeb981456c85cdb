import { useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { HistoryPeriod, StateInterval } from '../../domain/history';
import type { LiveSensor } from '../../domain/sensor';
import { useStateHistory } from '../../hooks/useStateHistory';
import { useFormatter } from '../../hooks/useStores';
import type { Formatter } from '../../i18n/formatter';
import { spacing } from '../../theme/metrics';
import { StatRow, type Stat } from '../StatRow';
import { HistoryFrame } from './HistoryFrame';
import { HistoryPlaceholder } from './HistoryPlaceholder';
import { StateTimeline, StateTimelineLegend, type TimelineKind } from './StateTimeline';
import { TimeAxis } from './TimeAxis';

const CONTENT_HEIGHT = 131;

interface StateHistoryCardProps {
  sensor: LiveSensor<TimelineKind>;
  /** Returns the figures below the timeline. */
  listStats: (intervals: StateInterval[], formatter: Formatter) => Stat[];
}

function StateHistoryContent({
  sensor,
  listStats,
  period,
}: StateHistoryCardProps & { period: HistoryPeriod }): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const sensors = useMemo(() => [sensor], [sensor]);
  const result = useStateHistory(sensors, period);
  if (result.status !== 'ready') {
    return <HistoryPlaceholder reason={result.status} minHeight={CONTENT_HEIGHT} />;
  }

  const intervals = result.data.get(sensor.id) ?? [];
  if (intervals.length === 0)
    return <HistoryPlaceholder reason="empty" minHeight={CONTENT_HEIGHT} />;

  return (
    <>
      <View
        accessible
        role="img"
        aria-label={t(`history.chartLabel.${result.period}`)}
        style={styles.timeline}
      >
        <StateTimeline kind={sensor.kind} intervals={intervals} span={result.span} height={32} />
        <TimeAxis span={result.span} period={result.period} />
      </View>
      <StateTimelineLegend kind={sensor.kind} />
      <StatRow stats={listStats(intervals, formatter)} />
    </>
  );
}

/** A state sensor's timeline, up to its live state. */
export function StateHistoryCard(props: StateHistoryCardProps): ReactNode {
  const [period, setPeriod] = useState<HistoryPeriod>('day');
  return (
    <HistoryFrame period={period} onChangePeriod={setPeriod}>
      <StateHistoryContent {...props} period={period} />
    </HistoryFrame>
  );
}

const styles = StyleSheet.create({ timeline: { gap: spacing.xs } });
