import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { VehicleSideView } from '../../components/illustrations/VehicleSideView';
import { StatusPill } from '../../components/StatusPill';
import { ValueText } from '../../components/ValueText';
import type { LiveSensor } from '../../domain/sensor';
import type { VehicleType } from '../../domain/vehicle';
import { useLayoutWidth } from '../../hooks/useLayoutWidth';
import { useFormatter } from '../../hooks/useStores';
import { spacing } from '../../theme/metrics';
import { TONE_COLORS } from '../../theme/tones';
import { getOpeningsTone } from './getOpeningsTone';
import { countOpen, describeStaleOpenings } from './openingsText';

interface OpeningsSummaryCardProps {
  vehicleType: VehicleType;
  openings: LiveSensor<'opening'>[];
}

export function OpeningsSummaryCard({
  vehicleType,
  openings,
}: OpeningsSummaryCardProps): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const [illustrationWidth, handleIllustrationLayout] = useLayoutWidth();
  const tone = getOpeningsTone(openings);
  const staleText = describeStaleOpenings(openings, formatter);

  return (
    <Card accessible isHero tone={tone} style={styles.card}>
      <View style={styles.row}>
        <View style={styles.column}>
          <ValueText
            variant="heroValue"
            tone={tone}
            number={formatter.formatNumber(countOpen(openings))}
            unit={t('openings.openUnit')}
          />
          <AppText variant="label" color="onSurfaceVariant">
            {t('openings.total', { count: openings.length })}
          </AppText>
        </View>
        <View onLayout={handleIllustrationLayout} style={styles.column}>
          <VehicleSideView
            type={vehicleType}
            width={illustrationWidth}
            stripeColor={TONE_COLORS[tone].graphic}
          />
        </View>
      </View>
      {staleText !== undefined && (
        <View style={styles.row}>
          <StatusPill tone="neutral" label={staleText} />
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.gap, paddingVertical: 20 },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  column: { flex: 1 },
});
