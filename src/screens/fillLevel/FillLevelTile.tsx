import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { FillBar } from '../../components/gauges/FillBar';
import { IconDisc } from '../../components/IconDisc';
import { SENSOR_ICONS } from '../../components/sensorIcons';
import type { LiveSensor } from '../../domain/sensor';
import { useLayoutWidth } from '../../hooks/useLayoutWidth';
import { useFormatter } from '../../hooks/useStores';
import { spacing } from '../../theme/metrics';
import { getSensorTone, TONE_COLORS } from '../../theme/tones';
import { describeStatus } from '../sensor/numericSensorText';
import { ReadingValue } from '../sensor/ReadingValue';
import { describeStatusOrAge } from '../sensor/sensorText';
import { SensorTile } from '../sensor/SensorTile';
import { TileCaption } from '../sensor/TileCaption';
import { TileHeader } from '../sensor/TileHeader';
import type { FillLevelKind } from './FillLevelKind';

/** Only a tile that is alone in its row is this wide on a phone. */
const MIN_WIDE_LAYOUT_WIDTH = 240;

/** In less width than this, "100" is set smaller so that it fits beside the bar. */
const MIN_THREE_DIGIT_WIDTH = 104;

interface LayoutProps {
  sensor: LiveSensor<FillLevelKind>;
  name: string;
  statusLabel: string;
}

function NarrowLayout({
  sensor,
  name,
  statusLabel,
  width,
}: LayoutProps & { width: number }): ReactNode {
  const formatter = useFormatter();
  const tone = getSensorTone(sensor);
  const isFullSize =
    formatter.formatReadingNumber(sensor).length < 3 || width >= MIN_THREE_DIGIT_WIDTH;
  return (
    <>
      <View style={styles.narrowGauge}>
        <View style={styles.narrowReading}>
          <IconDisc icon={SENSOR_ICONS[sensor.kind]} color={TONE_COLORS[tone].graphic} />
          <ReadingValue sensor={sensor} variant={isFullSize ? 'tileValue' : 'mediumValue'} />
        </View>
        <FillBar orientation="vertical" percent={sensor.value ?? 0} tone={tone} />
      </View>
      <AppText variant="label" color="onSurfaceVariant" style={styles.narrowName}>
        {name}
      </AppText>
      <TileCaption text={statusLabel} tone={tone} />
    </>
  );
}

function WideLayout({ sensor, name, statusLabel }: LayoutProps): ReactNode {
  const tone = getSensorTone(sensor);
  return (
    <>
      <TileHeader
        icon={SENSOR_ICONS[sensor.kind]}
        title={name}
        tone={tone}
        statusLabel={statusLabel}
      />
      <View style={styles.wideGauge}>
        <ReadingValue sensor={sensor} variant="tileValue" />
        <View style={styles.wideBar}>
          <FillBar orientation="horizontal" percent={sensor.value ?? 0} tone={tone} />
        </View>
      </View>
    </>
  );
}

export function FillLevelTile({ sensor }: { sensor: LiveSensor<FillLevelKind> }): ReactNode {
  const formatter = useFormatter();
  const [width, handleLayout] = useLayoutWidth();
  const name = formatter.formatSensorName(sensor);
  const statusLabel = describeStatusOrAge(sensor, describeStatus(sensor, formatter), formatter);
  const spokenParts = [name, formatter.formatSpokenReading(sensor), statusLabel.toLowerCase()];
  return (
    <SensorTile sensor={sensor} spokenParts={spokenParts}>
      <View onLayout={handleLayout}>
        {width >= MIN_WIDE_LAYOUT_WIDTH ? (
          <WideLayout sensor={sensor} name={name} statusLabel={statusLabel} />
        ) : (
          <NarrowLayout sensor={sensor} name={name} statusLabel={statusLabel} width={width} />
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
