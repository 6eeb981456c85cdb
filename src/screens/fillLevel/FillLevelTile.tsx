import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { FillBar } from '../../components/gauges/FillBar';
import { IconDisc } from '../../components/IconDisc';
import { SENSOR_ICONS } from '../../components/sensorIcons';
import { ValueText } from '../../components/ValueText';
import type { LiveSensor } from '../../domain/sensor';
import { useFormatter } from '../../hooks/useStores';
import { getSensorTone, TONE_COLORS } from '../../theme/tones';
import { LIMITED_FONT_SCALE } from '../../theme/typography';
import { describeTileStatus } from '../sensor/numericSensorText';
import { SensorTile } from '../sensor/SensorTile';
import { TileCaption } from '../sensor/TileCaption';
import type { FillLevelKind } from './FillLevelKind';

/** "100" is set smaller, so that it fits beside the bar in the narrowest cell. */
const MAX_FULL_SIZE_LENGTH = 2;
const MIN_READING_WIDTH = 60;

export function FillLevelTile({ sensor }: { sensor: LiveSensor<FillLevelKind> }): ReactNode {
  const formatter = useFormatter();
  const { fontScale } = useWindowDimensions();
  const tone = getSensorTone(sensor);
  const numberText = formatter.formatReadingNumber(sensor);
  const statusLabel = describeTileStatus(sensor, formatter);

  return (
    <SensorTile
      sensor={sensor}
      spokenParts={[formatter.formatSpokenReading(sensor), statusLabel.toLowerCase()]}
    >
      <View style={styles.gauge}>
        <View
          style={[
            styles.reading,
            { minWidth: MIN_READING_WIDTH * Math.min(fontScale, LIMITED_FONT_SCALE) },
          ]}
        >
          <IconDisc icon={SENSOR_ICONS[sensor.kind]} color={TONE_COLORS[tone].graphic} />
          <ValueText
            variant={numberText.length > MAX_FULL_SIZE_LENGTH ? 'mediumValue' : 'tileValue'}
            tone={tone}
            number={numberText}
            unit={formatter.formatUnit('percent')}
          />
        </View>
        <FillBar orientation="vertical" percent={sensor.value ?? 0} tone={tone} />
      </View>
      <View>
        <AppText variant="label" color="onSurfaceVariant">
          {formatter.formatSensorName(sensor)}
        </AppText>
        <TileCaption text={statusLabel} tone={tone} />
      </View>
    </SensorTile>
  );
}

const styles = StyleSheet.create({
  gauge: { flexDirection: 'row' },
  // In a wider cell the bar takes a share of the extra width, and grows into a tank.
  reading: { flexGrow: 1, justifyContent: 'space-between', minHeight: 70 },
});
