import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { FillBar } from '../../components/gauges/FillBar';
import { SENSOR_ICONS } from '../../components/sensorIcons';
import type { LiveSensor } from '../../domain/sensor';
import { useFormatter } from '../../hooks/useStores';
import { spacing } from '../../theme/metrics';
import { getSensorTone, TONE_COLORS } from '../../theme/tones';
import { describeStatus } from '../sensor/numericSensorText';
import { ReadingValue } from '../sensor/ReadingValue';
import { selectField } from '../sensor/selectField';
import { describeStatusOrAge } from '../sensor/sensorText';
import { SensorTile } from '../sensor/SensorTile';
import { TileCaption } from '../sensor/TileCaption';
import { TileHeader } from '../sensor/TileHeader';

export function BatteryTile({ sensor }: { sensor: LiveSensor<'battery'> }): ReactNode {
  const formatter = useFormatter();
  const tone = getSensorTone(sensor);
  const voltageTone = getSensorTone(selectField(sensor, 'value2'));
  const hasVoltage = sensor.value2 !== null;
  const name = formatter.formatSensorName(sensor);
  const statusLabel = describeStatusOrAge(sensor, describeStatus(sensor, formatter), formatter);
  const spokenParts = [
    name,
    formatter.formatSpokenReading(sensor),
    hasVoltage ? formatter.formatSpokenReading(sensor, 'value2') : undefined,
    statusLabel.toLowerCase(),
  ];

  return (
    <SensorTile sensor={sensor} spokenParts={spokenParts}>
      <TileHeader icon={SENSOR_ICONS.battery} title={name} tone={tone} />
      <View style={styles.readings}>
        <ReadingValue sensor={sensor} variant="tileValue" />
        {hasVoltage && (
          <AppText variant="label" color={TONE_COLORS[voltageTone].caption}>
            {formatter.formatReading(sensor, 'value2')}
          </AppText>
        )}
      </View>
      {!sensor.isStale && (
        <FillBar orientation="horizontal" percent={sensor.value ?? 0} tone={tone} />
      )}
      {tone !== 'normal' && <TileCaption text={statusLabel} tone={tone} />}
    </SensorTile>
  );
}

const styles = StyleSheet.create({
  readings: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: spacing.xs,
  },
});
