import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { FillBar } from '../../components/gauges/FillBar';
import { SENSOR_ICONS } from '../../components/sensorIcons';
import { TileHeader } from '../../components/TileHeader';
import { ValueText } from '../../components/ValueText';
import type { LiveSensor } from '../../domain/sensor';
import { useFormatter } from '../../hooks/useStores';
import { spacing } from '../../theme/metrics';
import { getSensorTone, TONE_COLORS } from '../../theme/tones';
import { describeTileStatus } from '../sensor/numericSensorText';
import { selectField } from '../sensor/selectField';
import { SensorTile } from '../sensor/SensorTile';
import { TileCaption } from '../sensor/TileCaption';

export function BatteryTile({ sensor }: { sensor: LiveSensor<'battery'> }): ReactNode {
  const formatter = useFormatter();
  const tone = getSensorTone(sensor);
  const chargeTone = getSensorTone(selectField(sensor, 'value'));
  const voltageTone = getSensorTone(selectField(sensor, 'value2'));
  const hasVoltage = sensor.value2 !== null;
  const statusLabel = describeTileStatus(sensor, formatter);
  const spokenReadings = [formatter.formatSpokenReading(sensor)];
  if (hasVoltage) spokenReadings.push(formatter.formatSpokenReading(sensor, 'value2'));

  return (
    <SensorTile sensor={sensor} spokenParts={[...spokenReadings, statusLabel.toLowerCase()]}>
      <TileHeader
        icon={SENSOR_ICONS.battery}
        title={formatter.formatSensorName(sensor)}
        tone={tone}
      />
      <View style={styles.readings}>
        <ValueText
          variant="tileValue"
          tone={chargeTone}
          number={formatter.formatReadingNumber(sensor)}
          unit={formatter.formatUnit('percent')}
        />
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
