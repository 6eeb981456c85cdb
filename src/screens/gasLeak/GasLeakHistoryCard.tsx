import { useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { HistoryFrame, HistoryPlaceholder } from '../../components/charts/HistoryFrame';
import { StateTimeline, StateTimelineLegend } from '../../components/charts/StateTimeline';
import { TimeAxis } from '../../components/charts/TimeAxis';
import { StatRow } from '../../components/StatRow';
import type { HistoryPeriod } from '../../domain/history';
import type { LiveSensor } from '../../domain/sensor';
import { listEpisodeStartTimes } from '../../domain/stateHistory';
import { useStateHistory } from '../../hooks/useStateHistory';
import { useFormatter } from '../../hooks/useStores';
import { spacing } from '../../theme/metrics';

export function GasLeakHistoryCard({ sensor }: { sensor: LiveSensor<'gasLeak'> }): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const [period, setPeriod] = useState<HistoryPeriod>('day');
  const sensors = useMemo(() => [sensor], [sensor]);
  const result = useStateHistory(sensors, period);

  function renderContent(): ReactNode {
    if (result.status !== 'ready') return <HistoryPlaceholder reason={result.status} />;

    const intervals = result.data.get(sensor.id) ?? [];
    if (intervals.length === 0) return <HistoryPlaceholder reason="empty" />;

    const leakTimes = listEpisodeStartTimes(intervals, 'leak');
    const latestLeakAt = leakTimes.at(-1);
    const latestLeakText =
      latestLeakAt === undefined ? t('common.noValue') : formatter.formatTimestamp(latestLeakAt);
    return (
      <>
        <View
          accessible
          role="img"
          aria-label={t(`history.chartLabel.${result.period}`)}
          style={styles.timeline}
        >
          <StateTimeline kind="gasLeak" intervals={intervals} span={result.span} height={36} />
          <TimeAxis span={result.span} period={result.period} />
        </View>
        <StateTimelineLegend kind="gasLeak" />
        <StatRow
          stats={[
            {
              label: t('gasLeak.history.leakCount'),
              value: formatter.formatNumber(leakTimes.length),
            },
            { label: t('gasLeak.history.latestLeak'), value: latestLeakText },
          ]}
        />
      </>
    );
  }

  return (
    <HistoryFrame period={period} onChangePeriod={setPeriod}>
      {renderContent()}
    </HistoryFrame>
  );
}

const styles = StyleSheet.create({ timeline: { gap: spacing.xs } });
