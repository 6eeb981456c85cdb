import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { HistoryPeriod, TimeSpan } from '../../domain/history';
import { useIsCompact } from '../../hooks/useIsCompact';
import { useFormatter } from '../../hooks/useStores';
import { AppText } from '../AppText';
import { calculateTimeFraction, calculateTimeTicks } from './axes';

const LABEL_WIDTH = 72;

/** A label closer than this to an end of the axis would leave its card. */
const EDGE_FRACTION = 0.05;

/** Longer labels, such as "12:00 PM", overlap on a small phone unless every second one is omitted. */
const MAX_SHORT_LABEL_LENGTH = 5;

interface TimeAxisProps {
  span: TimeSpan;
  period: HistoryPeriod;
}

/** The time labels below a chart or timeline of the same width. */
export function TimeAxis({ span, period }: TimeAxisProps): ReactNode {
  const formatter = useFormatter();
  const isCompact = useIsCompact();
  const formatLabel = period === 'week' ? formatter.formatWeekday : formatter.formatTime;
  const ticks = calculateTimeTicks(span, period)
    .map((timestamp) => ({
      timestamp,
      fraction: calculateTimeFraction(timestamp, span),
      label: formatLabel(timestamp),
    }))
    .filter(({ fraction }) => fraction >= EDGE_FRACTION && fraction <= 1 - EDGE_FRACTION);
  const hasOverlap = isCompact && ticks.some(({ label }) => label.length > MAX_SHORT_LABEL_LENGTH);
  const visibleTicks = hasOverlap ? ticks.filter((_, index) => index % 2 === 0) : ticks;

  return (
    <View aria-hidden style={styles.axis}>
      {visibleTicks.map(({ timestamp, fraction, label }) => (
        <AppText
          key={timestamp}
          variant="caption"
          color="onSurfaceVariant"
          isCentered
          allowFontScaling={false}
          style={[styles.label, { left: `${fraction * 100}%` }]}
        >
          {label}
        </AppText>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  axis: { height: 16 },
  label: { position: 'absolute', width: LABEL_WIDTH, marginLeft: -LABEL_WIDTH / 2 },
});
