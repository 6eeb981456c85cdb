import { useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { CardHeader } from '../../components/CardHeader';
import { HistoryPlaceholder } from '../../components/charts/HistoryFrame';
import { StateTimeline, StateTimelineLegend } from '../../components/charts/StateTimeline';
import { TimeAxis } from '../../components/charts/TimeAxis';
import type { StateInterval } from '../../domain/history';
import type { LiveSensor } from '../../domain/sensor';
import { HOUR_MS, MINUTE_MS } from '../../domain/time';
import { useStateHistory } from '../../hooks/useStateHistory';
import { spacing } from '../../theme/metrics';

function calculateRunTime(intervals: StateInterval[]): { hours: number; minutes: number } {
  const durationMs = intervals
    .filter(({ state }) => state === 'on')
    .reduce((totalMs, { startAt, endAt }) => totalMs + endAt - startAt, 0);
  return {
    hours: Math.floor(durationMs / HOUR_MS),
    minutes: Math.floor((durationMs % HOUR_MS) / MINUTE_MS),
  };
}

/** When a heater or air conditioner was on in the last 24 hours. */
export function RunTimeCard({ device }: { device: LiveSensor<'hvac'> }): ReactNode {
  const { t } = useTranslation();
  const devices = useMemo(() => [device], [device]);
  const result = useStateHistory(devices, 'day');
  const intervals = result.status === 'ready' ? (result.data.get(device.id) ?? []) : [];

  if (result.status !== 'ready' || intervals.length === 0) {
    return (
      <Card>
        <HistoryPlaceholder reason={result.status === 'ready' ? 'empty' : result.status} />
      </Card>
    );
  }
  return (
    <Card style={styles.card}>
      <CardHeader title={t('climate.runTime.title')}>
        <AppText variant="label" color="onSurfaceVariant">
          {t('climate.runTime.total', calculateRunTime(intervals))}
        </AppText>
      </CardHeader>
      <View aria-hidden style={styles.timeline}>
        <StateTimeline kind="hvac" intervals={intervals} span={result.span} height={28} />
        <TimeAxis span={result.span} period="day" />
      </View>
      <StateTimelineLegend kind="hvac" />
    </Card>
  );
}

const styles = StyleSheet.create({ card: { gap: spacing.gap }, timeline: { gap: spacing.xs } });
