import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { SensorStatusPill } from '../../components/SensorStatusPill';
import { ValueText } from '../../components/ValueText';
import type { LiveSensor } from '../../domain/sensor';
import { getQuantity } from '../../domain/sensorRules';
import { useFormatter } from '../../hooks/useStores';
import { spacing } from '../../theme/metrics';
import { getSensorTone } from '../../theme/tones';

interface LimitsPreviewCardProps {
  sensor: LiveSensor;
  statusLabel: string;
  limitsSummary: string;
  /** The zone bar. */
  children: ReactNode;
}

/** Shows how the unsaved limits judge the current value. */
export function LimitsPreviewCard({
  sensor,
  statusLabel,
  limitsSummary,
  children,
}: LimitsPreviewCardProps): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const tone = getSensorTone(sensor);
  return (
    <Card accessible isHero tone={tone} style={styles.card}>
      <View style={styles.header}>
        <View style={styles.value}>
          <AppText variant="label" color="onSurfaceVariant">
            {t(sensor.lastSeen === 'recent' ? 'editor.now' : 'editor.last')}
          </AppText>
          <ValueText
            variant="mediumValue"
            tone={tone}
            number={formatter.formatReadingNumber(sensor)}
            unit={formatter.formatUnit(getQuantity(sensor.kind, 'value'))}
          />
        </View>
        <SensorStatusPill sensor={sensor} label={statusLabel} />
      </View>
      {children}
      <AppText variant="detail" color="onSurfaceVariant">
        {limitsSummary}
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm },
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
  },
  value: { flexDirection: 'row', alignItems: 'baseline', gap: spacing.sm },
});
