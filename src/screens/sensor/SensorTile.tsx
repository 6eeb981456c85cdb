import type { ReactNode } from 'react';
import { StyleSheet, type ViewStyle } from 'react-native';

import { Card } from '../../components/Card';
import type { LiveSensor } from '../../domain/sensor';
import { spacing } from '../../theme/metrics';
import { getSensorTone, type Tone } from '../../theme/tones';
import { useSensorNavigation } from './useSensorNavigation';

interface SensorTileProps {
  sensor: LiveSensor;
  /** What a screen reader says, starting with the tile's name. Undefined parts are skipped. */
  spokenParts: (string | undefined)[];
  tone?: Tone;
  isHero?: boolean;
  style?: ViewStyle;
  children: ReactNode;
}

/** A card that fills its cell of the Overview, reads as one phrase and opens `sensor`'s detail. */
export function SensorTile({
  sensor,
  spokenParts,
  tone = getSensorTone(sensor),
  isHero,
  style,
  children,
}: SensorTileProps): ReactNode {
  const { openDetail } = useSensorNavigation(sensor);
  return (
    <Card
      tone={tone}
      isHero={isHero}
      aria-label={spokenParts.filter(Boolean).join(', ')}
      onPress={openDetail}
      style={[styles.card, style]}
    >
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, gap: 6, padding: spacing.gap },
});
