import type { ComponentProps, ReactNode } from 'react';
import { View } from 'react-native';

import type { Range } from '../../domain/numberField';
import type { LiveSensor } from '../../domain/sensor';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { spacing } from '../../theme/metrics';
import { createTint } from '../../theme/palettes';
import { getSensorTone } from '../../theme/tones';
import { Card } from '../Card';
import { SensorStatusPill } from '../SensorStatusPill';
import { StatRow } from '../StatRow';
import { Dial } from './Dial';

interface DialCardProps extends ComponentProps<typeof StatRow> {
  sensor: LiveSensor;
  scale: Range;
  statusLabel: string;
}

/** A detail screen's main card: the dial, the status in words and the key figures. */
export function DialCard({ sensor, scale, statusLabel, stats }: DialCardProps): ReactNode {
  const styles = useStyles();
  return (
    <Card isHero tone={getSensorTone(sensor)}>
      <View style={styles.dial}>
        <Dial sensor={sensor} scale={scale} />
      </View>
      <View style={styles.status}>
        <SensorStatusPill sensor={sensor} label={statusLabel} />
      </View>
      <View style={styles.stats}>
        <StatRow stats={stats} />
      </View>
    </Card>
  );
}

const useStyles = createThemedStyles((palette) => ({
  dial: { alignSelf: 'center', width: '100%', maxWidth: 340 },
  status: { alignItems: 'center', marginTop: -spacing.card },
  stats: {
    marginTop: spacing.card,
    paddingTop: spacing.gap,
    borderTopWidth: 1,
    borderTopColor: createTint(palette.onSurface),
  },
}));
