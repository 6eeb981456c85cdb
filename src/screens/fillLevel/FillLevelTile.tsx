import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { FillBar } from '../../components/gauges/FillBar';
import { IconDisc } from '../../components/IconDisc';
import { SENSOR_ICONS } from '../../components/sensorIcons';
import { TileHeader } from '../../components/TileHeader';
import { ValueText } from '../../components/ValueText';
import type { LiveSensor } from '../../domain/sensor';
import { useLayoutWidth } from '../../hooks/useLayoutWidth';
import { useFormatter } from '../../hooks/useStores';
import { spacing } from '../../theme/metrics';
import { getSensorTone, TONE_COLORS } from '../../theme/tones';
import { describeTileStatus } from '../sensor/numericSensorText';
import { SensorTile } from '../sensor/SensorTile';
import { TileCaption } from '../sensor/TileCaption';
import type { FillLevelKind } from './FillLevelKind';

/** Only a tile that is alone in its row is this wide on a phone. */
const MIN_WIDE_LAYOUT_WIDTH = 240;

/** "100" is set smaller, so that it fits beside the bar in the narrowest cell. */
const MAX_FULL_SIZE_LENGTH = 2;

interface FillLevelTileProps {
  sensor: LiveSensor<FillLevelKind>;
}

function NarrowLayout({ sensor }: FillLevelTileProps): ReactNode {
  const formatter = useFormatter();
  const tone = getSensorTone(sensor);
  const numberText = formatter.formatReadingNumber(sensor);
  return (
    <>
      <View style={styles.narrowGauge}>
        <View style={styles.narrowReading}>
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
      <AppText variant="label" color="onSurfaceVariant" style={styles.narrowName}>
        {formatter.formatSensorName(sensor)}
      </AppText>
      <TileCaption text={describeTileStatus(sensor, formatter)} tone={tone} />
    </>
  );
}

function WideLayout({ sensor }: FillLevelTileProps): ReactNode {
  const formatter = useFormatter();
  const tone = getSensorTone(sensor);
  return (
    <>
      <TileHeader
        icon={SENSOR_ICONS[sensor.kind]}
        title={formatter.formatSensorName(sensor)}
        tone={tone}
        statusLabel={describeTileStatus(sensor, formatter)}
      />
      <View style={styles.wideGauge}>
        <ValueText
          variant="tileValue"
          tone={tone}
          number={formatter.formatReadingNumber(sensor)}
          unit={formatter.formatUnit('percent')}
        />
        <View style={styles.wideBar}>
          <FillBar orientation="horizontal" percent={sensor.value ?? 0} tone={tone} />
        </View>
      </View>
    </>
  );
}

export function FillLevelTile({ sensor }: FillLevelTileProps): ReactNode {
  const formatter = useFormatter();
  const [width, handleLayout] = useLayoutWidth();
  const spokenParts = [
    formatter.formatSpokenReading(sensor),
    describeTileStatus(sensor, formatter).toLowerCase(),
  ];
  return (
    <SensorTile sensor={sensor} spokenParts={spokenParts}>
      <View onLayout={handleLayout}>
        {width >= MIN_WIDE_LAYOUT_WIDTH ? (
          <WideLayout sensor={sensor} />
        ) : (
          <NarrowLayout sensor={sensor} />
        )}
      </View>
    </SensorTile>
  );
}

const styles = StyleSheet.create({
  narrowGauge: { flexDirection: 'row', justifyContent: 'space-between', marginBottom: spacing.xs },
  narrowReading: { justifyContent: 'space-between', minHeight: 70 },
  // "Waste water" extends into the padding when three tiles share a 360 dp screen.
  narrowName: { marginRight: -spacing.sm },
  wideGauge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.gap,
    marginTop: spacing.xs,
  },
  wideBar: { flex: 1 },
});
