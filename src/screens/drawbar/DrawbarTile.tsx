import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { TiltedView } from '../../components/illustrations/TiltedView';
import { VehicleSideView } from '../../components/illustrations/VehicleSideView';
import { SENSOR_ICONS } from '../../components/sensorIcons';
import { getDrawbarZone } from '../../domain/drawbar';
import { clampToRange } from '../../domain/numberField';
import type { LiveSensor } from '../../domain/sensor';
import { useLayoutWidth } from '../../hooks/useLayoutWidth';
import { useFormatter } from '../../hooks/useStores';
import { spacing } from '../../theme/metrics';
import { getSensorTone, TONE_COLORS } from '../../theme/tones';
import { ReadingValue } from '../sensor/ReadingValue';
import { describeStatusOrAge } from '../sensor/sensorText';
import { SensorTile } from '../sensor/SensorTile';
import { TileHeader } from '../sensor/TileHeader';
import { describeMargin, describeZone, isTailHeavy } from './drawbarText';
import { DrawbarZoneBar } from './DrawbarZoneBar';

/** The caravan is drawn horizontal at this share of the maximum. */
const HORIZONTAL_LOAD_SHARE = 0.75;
const DEGREES_PER_MAXIMUM_LOAD = 11;
const TILT_RANGE_DEGREES = { min: -4.5, max: 5 };

function calculateNoseUpDegrees({ value, status, thresholds }: LiveSensor<'drawbar'>): number {
  if (value === null || getDrawbarZone(value, status) === 'noLoad') return 0;
  const missingShare = HORIZONTAL_LOAD_SHARE - value / thresholds.maxKg;
  return clampToRange(missingShare * DEGREES_PER_MAXIMUM_LOAD, TILT_RANGE_DEGREES);
}

export function DrawbarTile({ sensor }: { sensor: LiveSensor<'drawbar'> }): ReactNode {
  const formatter = useFormatter();
  const [illustrationWidth, handleIllustrationLayout] = useLayoutWidth();
  const tone = getSensorTone(sensor);
  const name = formatter.formatSensorName(sensor);
  const statusLabel = describeStatusOrAge(sensor, describeZone(sensor, formatter), formatter);
  const isDangerous = isTailHeavy(sensor) && !sensor.isStale;
  const spokenParts = [
    name,
    formatter.formatSpokenReading(sensor),
    statusLabel.toLowerCase(),
    describeMargin(sensor, formatter, 'spoken'),
    sensor.hasSavedThresholds ? undefined : formatter.t('sensors.defaultLimit'),
  ];

  return (
    <SensorTile isHero sensor={sensor} spokenParts={spokenParts}>
      <TileHeader icon={SENSOR_ICONS.drawbar} title={name} tone={tone} statusLabel={statusLabel} />
      <View style={styles.body}>
        <View style={styles.reading}>
          <ReadingValue sensor={sensor} variant="heroValue" />
          <AppText
            variant={isDangerous ? 'labelStrong' : 'label'}
            color={isDangerous ? 'critical' : 'onSurfaceVariant'}
          >
            {describeMargin(sensor, formatter, 'amount')}
          </AppText>
        </View>
        <View onLayout={handleIllustrationLayout} style={styles.illustration}>
          <TiltedView clockwiseDegrees={calculateNoseUpDegrees(sensor)}>
            <VehicleSideView
              type="caravan"
              width={illustrationWidth}
              stripeColor={TONE_COLORS[tone].graphic}
            />
          </TiltedView>
        </View>
      </View>
      <DrawbarZoneBar sensor={sensor} />
    </SensorTile>
  );
}

const styles = StyleSheet.create({
  body: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.xs,
  },
  reading: { flexShrink: 1 },
  illustration: { flex: 1, minWidth: 72, maxWidth: 148 },
});
