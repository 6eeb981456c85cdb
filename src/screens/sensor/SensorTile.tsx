import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Card } from '../../components/Card';
import type { LiveSensor } from '../../domain/sensor';
import { useFormatter } from '../../hooks/useStores';
import { spacing } from '../../theme/metrics';
import { getSensorTone } from '../../theme/tones';
import { useSensorNavigation } from './useSensorNavigation';

interface SensorTileProps {
  sensor: LiveSensor;
  /** What a screen reader says after the sensor's name. */
  spokenParts: string[];
  children: ReactNode;
}

/** A card that fills its cell of the Overview, reads as one phrase and opens the sensor's detail. */
export function SensorTile({ sensor, spokenParts, children }: SensorTileProps): ReactNode {
  const formatter = useFormatter();
  const { openDetail } = useSensorNavigation(sensor);
  return (
    <Card
      tone={getSensorTone(sensor)}
      aria-label={[formatter.formatSensorName(sensor), ...spokenParts].join(', ')}
      onPress={openDetail}
      style={styles.card}
    >
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, gap: spacing.xs, padding: spacing.gap },
});
