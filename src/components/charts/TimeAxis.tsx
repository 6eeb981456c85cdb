import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { HistoryPeriod, TimeSpan } from '../../domain/history';
import { useFormatter } from '../../hooks/useStores';
import { AppText } from '../AppText';
import { calculateTimeFraction, calculateTimeTicks } from './axes';

const LABEL_WIDTH = 64;

/** A label closer than this to an end of the axis would leave its card. */
const EDGE_FRACTION = 0.05;

interface TimeAxisProps {
  span: TimeSpan;
  period: HistoryPeriod;
}

/** The time labels below a chart or timeline of the same width. */
export function TimeAxis({ span, period }: TimeAxisProps): ReactNode {
  const formatter = useFormatter();
  return (
    <View aria-hidden style={styles.axis}>
      {calculateTimeTicks(span, period).map((timestamp) => {
        const fraction = calculateTimeFraction(timestamp, span);
        if (fraction < EDGE_FRACTION || fraction > 1 - EDGE_FRACTION) return null;
        return (
          <AppText
            key={timestamp}
            variant="caption"
            color="onSurfaceVariant"
            isCentered
            allowFontScaling={false}
            style={[styles.label, { left: `${fraction * 100}%` }]}
          >
            {period === 'week'
              ? formatter.formatWeekday(timestamp)
              : formatter.formatTime(timestamp)}
          </AppText>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  axis: { height: 16 },
  label: { position: 'absolute', width: LABEL_WIDTH, marginLeft: -LABEL_WIDTH / 2 },
});
