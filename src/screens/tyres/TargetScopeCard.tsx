import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { CardHeader } from '../../components/CardHeader';
import { SegmentedControl } from '../../components/SegmentedControl';
import type { LiveSensor } from '../../domain/sensor';
import type { TargetScope } from '../../domain/tyres';
import { useFormatter } from '../../hooks/useStores';
import { spacing } from '../../theme/metrics';
import { SensorStatusPill } from '../sensor/SensorStatusPill';
import { describeTyre, describeZone } from './tyreText';

interface TargetScopeCardProps {
  scopes: TargetScope[];
  scope: TargetScope;
  onChangeScope: (scope: TargetScope) => void;
  /** The tyres that `scope` covers, judged by the unsaved target. */
  previewTyres: LiveSensor<'tyre'>[];
}

export function TargetScopeCard({
  scopes,
  scope,
  onChangeScope,
  previewTyres,
}: TargetScopeCardProps): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  return (
    <Card style={styles.card}>
      <CardHeader title={t('tyres.editor.scope')} />
      <SegmentedControl
        isFullWidth
        label={t('tyres.editor.scope')}
        options={scopes.map((value) => ({ value, label: t(`tyres.editor.scopes.${value}`) }))}
        value={scope}
        onChange={onChangeScope}
      />
      {previewTyres.map((tyre) => (
        <View
          key={tyre.id}
          accessible
          aria-label={describeTyre(tyre, formatter)}
          style={styles.row}
        >
          <AppText variant="label" style={styles.reading}>
            {t('common.pair', {
              first: formatter.formatPosition(tyre),
              second: formatter.formatReading(tyre),
            })}
          </AppText>
          <SensorStatusPill sensor={tyre} label={describeZone(tyre, formatter)} />
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 10 },
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
  reading: { maxWidth: '100%' },
});
