import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Card } from '../../components/Card';
import { VesselGauge } from '../../components/gauges/VesselGauge';
import { VESSEL_WIDTH, type VesselShape } from '../../components/gauges/vesselGeometry';
import type { LiveSensor } from '../../domain/sensor';
import { useFormatter } from '../../hooks/useStores';
import { spacing } from '../../theme/metrics';
import { getSensorTone } from '../../theme/tones';
import { DayTrend } from './DayTrend';
import { getGaugeScale } from './getGaugeScale';
import { describeStatus, type NumericKind } from './numericSensorText';
import { ReadingValue } from './ReadingValue';
import { SensorStatusPill } from './SensorStatusPill';

/** The text wraps below the drawing once it has less than this width, times the font scale. */
const MIN_TEXT_WIDTH = 140;

/** A longer number is set smaller, so that it fits beside the drawing on a small phone. */
const MAX_FULL_SIZE_LENGTH = 3;

interface VesselCardProps {
  sensor: LiveSensor<NumericKind>;
  shape: VesselShape;
  /** Defaults to the name of the exceeded limit. */
  statusLabel?: string;
  /** Shown below the large number. */
  children?: ReactNode;
}

/** A detail screen's main card: the drawing, the value, the status in words and the day's trend. */
export function VesselCard({ sensor, shape, statusLabel, children }: VesselCardProps): ReactNode {
  const formatter = useFormatter();
  const { fontScale } = useWindowDimensions();
  const isFullSize = formatter.formatReadingNumber(sensor).length <= MAX_FULL_SIZE_LENGTH;

  return (
    <Card isHero tone={getSensorTone(sensor)} style={styles.card}>
      <View style={styles.gauge}>
        <VesselGauge sensor={sensor} shape={shape} scale={getGaugeScale(sensor.kind)} />
      </View>
      <View style={[styles.text, { flexBasis: MIN_TEXT_WIDTH * fontScale }]}>
        <View accessible>
          <ReadingValue sensor={sensor} variant={isFullSize ? 'dialValue' : 'heroValue'} />
          {children}
        </View>
        <SensorStatusPill
          sensor={sensor}
          label={statusLabel ?? describeStatus(sensor, formatter)}
        />
        {!sensor.isStale && <DayTrend sensor={sensor} />}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingVertical: 20,
  },
  gauge: { flexGrow: 2, flexBasis: 108, maxWidth: VESSEL_WIDTH },
  text: { flexGrow: 1, flexShrink: 1, alignItems: 'flex-start', gap: spacing.sm },
});
