import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import type { StateInterval, TimeSpan } from '../../domain/history';
import type { SensorState } from '../../domain/reading';
import { useLayoutWidth } from '../../hooks/useLayoutWidth';
import { spacing } from '../../theme/metrics';
import type { ColorName } from '../../theme/palettes';
import { usePalette } from '../../theme/usePalette';
import { AppText } from '../AppText';
import { calculateTimelineBar, createRoundedRectPath } from './timelineGeometry';

const SWATCH_SIZE = 12;

export type TimelineKind = 'opening' | 'gasLeak' | 'hvac';

/** In drawing order, so that the resting state never covers a short episode. */
const STATE_LAYERS: Record<TimelineKind, { state: SensorState; color: ColorName }[]> = {
  opening: [
    { state: 'closed', color: 'outline' },
    { state: 'open', color: 'advisory' },
  ],
  hvac: [
    { state: 'off', color: 'outline' },
    { state: 'on', color: 'secondary' },
  ],
  gasLeak: [
    { state: 'ok', color: 'secondary' },
    { state: 'leak', color: 'critical' },
  ],
};

function NoDataLine({ width, height }: { width: number; height: number }): ReactNode {
  return (
    <Path
      d={`M0 ${height / 2}H${width}`}
      stroke={usePalette().onSurfaceVariant}
      strokeWidth={1.5}
      strokeDasharray="2 3"
    />
  );
}

interface StateTimelineProps {
  kind: TimelineKind;
  intervals: StateInterval[];
  span: TimeSpan;
  height: number;
}

/** A sensor's states over time. An episode is a taller bar, and time without data is dotted. */
export function StateTimeline({ kind, intervals, span, height }: StateTimelineProps): ReactNode {
  const palette = usePalette();
  const [width, handleLayout] = useLayoutWidth();

  function createBarsPath(state: SensorState, barHeight: number): string {
    const y = (height - barHeight) / 2;
    return intervals
      .filter((interval) => interval.state === state)
      .map((interval) => calculateTimelineBar(interval, span, width))
      .map((bar) => createRoundedRectPath({ ...bar, y, height: barHeight }))
      .join('');
  }

  return (
    <View aria-hidden onLayout={handleLayout} style={{ height }}>
      {width > 0 && (
        <Svg width={width} height={height}>
          <NoDataLine width={width} height={height} />
          {STATE_LAYERS[kind].map(({ state, color }, index) => {
            const path = createBarsPath(state, index === 0 ? height / 2 : height);
            return path !== '' && <Path key={state} d={path} fill={palette[color]} />;
          })}
        </Svg>
      )}
    </View>
  );
}

export function StateTimelineLegend({ kind }: { kind: TimelineKind }): ReactNode {
  const { t } = useTranslation();
  const palette = usePalette();
  return (
    <View aria-hidden style={styles.legend}>
      {STATE_LAYERS[kind].map(({ state, color }) => (
        <View key={state} style={styles.entry}>
          <View style={[styles.swatch, { backgroundColor: palette[color] }]} />
          <AppText variant="caption" color="onSurfaceVariant">
            {t(`sensors.states.${state}`)}
          </AppText>
        </View>
      ))}
      <View style={styles.entry}>
        <Svg width={SWATCH_SIZE} height={SWATCH_SIZE}>
          <NoDataLine width={SWATCH_SIZE} height={SWATCH_SIZE} />
        </Svg>
        <AppText variant="caption" color="onSurfaceVariant">
          {t('history.noData')}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  legend: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: spacing.gutter,
    rowGap: spacing.xs,
  },
  entry: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  swatch: { width: SWATCH_SIZE, height: SWATCH_SIZE, borderRadius: 3 },
});
