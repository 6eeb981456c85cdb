import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { StateHistoryCard } from '../../components/charts/StateHistoryCard';
import { Icon } from '../../components/Icon';
import { ListRow } from '../../components/ListRow';
import { NoticeCard } from '../../components/NoticeCard';
import { spacing } from '../../theme/metrics';
import { getSensorTone, TONE_COLORS } from '../../theme/tones';
import { SensorDetailLayout } from '../sensor/SensorDetailLayout';
import type { SensorScreenProps } from '../sensor/SensorScreenProps';
import { GasDetectorGraphic } from './GasDetectorGraphic';
import { getGasLeakCondition } from './gasLeakCondition';
import { GasLeakSteps } from './GasLeakSteps';
import { listLeakStats } from './listLeakStats';

/** With less room than this at the default text size, the text wraps below the graphic. */
const MIN_TEXT_WIDTH = 104;

export function GasLeakDetailScreen({ vehicle, sensor }: SensorScreenProps<'gasLeak'>): ReactNode {
  const { t } = useTranslation();
  const { fontScale } = useWindowDimensions();
  const tone = getSensorTone(sensor);
  const condition = getGasLeakCondition(sensor);
  const hasLeak = sensor.state === 'leak';

  return (
    <SensorDetailLayout
      vehicle={vehicle}
      sensor={sensor}
      extraRow={
        <ListRow
          accessible
          icon="bell-ring-outline"
          title={t('editor.alerts.title')}
          description={t('gasLeak.alwaysOn')}
          trailing={<Icon name="lock" size={18} />}
        />
      }
    >
      <Card accessible isHero tone={tone} style={styles.hero}>
        <GasDetectorGraphic tone={tone} />
        <View style={[styles.text, { flexBasis: MIN_TEXT_WIDTH * fontScale }]}>
          <AppText variant="title" color={TONE_COLORS[tone].value}>
            {t(`gasLeak.conditions.${condition}.label`)}
          </AppText>
          <AppText variant="detail" color="onSurfaceVariant">
            {t(`gasLeak.conditions.${condition}.message`)}
          </AppText>
        </View>
      </Card>
      {hasLeak && <GasLeakSteps isUrgent />}
      <StateHistoryCard sensor={sensor} listStats={listLeakStats} />
      <NoticeCard
        tone="advisory"
        title={t('gasLeak.disclaimer.title')}
        message={t('gasLeak.disclaimer.message')}
      />
      {!hasLeak && <GasLeakSteps isUrgent={false} />}
    </SensorDetailLayout>
  );
}

const styles = StyleSheet.create({
  hero: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.gutter,
  },
  // Yoga never wraps a row's only child that can both grow and shrink.
  text: { flexGrow: 1, maxWidth: '100%', gap: spacing.xs },
});
