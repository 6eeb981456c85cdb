import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import type { LiveSensor } from '../../domain/sensor';
import { useFormatter } from '../../hooks/useStores';
import { layoutStyles } from '../../theme/layoutStyles';
import { spacing } from '../../theme/metrics';
import { getSensorTone } from '../../theme/tones';
import { ReadingValue } from './ReadingValue';
import { SensorStatusPill } from './SensorStatusPill';
import { describeLimits } from './sensorText';

interface LimitsPreviewCardProps {
  sensor: LiveSensor;
  statusLabel: string;
  /** The zone bar. */
  children: ReactNode;
}

/** Shows how the unsaved limits judge the current value. */
export function LimitsPreviewCard({
  sensor,
  statusLabel,
  children,
}: LimitsPreviewCardProps): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  return (
    <Card accessible isHero tone={getSensorTone(sensor)} style={styles.card}>
      <View style={layoutStyles.headerRow}>
        <View style={styles.value}>
          <AppText variant="label" color="onSurfaceVariant">
            {t(sensor.lastSeen === 'recent' ? 'editor.now' : 'editor.last')}
          </AppText>
          <ReadingValue sensor={sensor} variant="mediumValue" />
        </View>
        <SensorStatusPill sensor={sensor} label={statusLabel} />
      </View>
      {children}
      <AppText variant="detail" color="onSurfaceVariant">
        {describeLimits(sensor, formatter)}
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm },
  value: { flexDirection: 'row', alignItems: 'baseline', gap: spacing.sm },
});
