import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import type { IconName } from '../../components/Icon';
import { IconDisc } from '../../components/IconDisc';
import type { LiveSensor } from '../../domain/sensor';
import { spacing } from '../../theme/metrics';
import type { ColorName } from '../../theme/palettes';
import { getSensorTone, TONE_COLORS, type Tone } from '../../theme/tones';
import { SensorTile } from './SensorTile';

interface BadgeTileProps {
  sensor: LiveSensor;
  title: string;
  stateLabel: string;
  caption?: string;
  tone?: Tone;
  icon: IconName;
  iconColor?: ColorName;
}

/** A compact tile for a sensor that has a state instead of a number. */
export function BadgeTile({
  sensor,
  title,
  stateLabel,
  caption,
  tone = getSensorTone(sensor),
  icon,
  iconColor = TONE_COLORS[tone].status,
}: BadgeTileProps): ReactNode {
  const spokenParts = [title, stateLabel.toLowerCase(), caption];
  return (
    <SensorTile sensor={sensor} spokenParts={spokenParts} tone={tone} style={styles.tile}>
      <IconDisc icon={icon} color={iconColor} />
      <View style={styles.text}>
        <View style={styles.state}>
          <AppText variant="caption" color="onSurfaceVariant">
            {title}
          </AppText>
          <AppText variant="bodyStrong" color={TONE_COLORS[tone].value}>
            {stateLabel}
          </AppText>
        </View>
        {caption !== undefined && (
          <AppText variant="caption" color="onSurfaceVariant" style={styles.caption}>
            {caption}
          </AppText>
        )}
      </View>
    </SensorTile>
  );
}

const styles = StyleSheet.create({
  // "Doors & windows" needs the smaller padding when two tiles share a 360 dp screen.
  tile: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, paddingRight: spacing.xs },
  // The caption is beside the state in a tile that fills its row, and below it otherwise.
  text: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
  },
  state: { flexGrow: 1, minWidth: 96, maxWidth: '100%' },
  caption: { flexShrink: 1, marginRight: spacing.sm },
});
