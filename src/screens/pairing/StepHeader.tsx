import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ScreenHeader } from '../../components/layout/ScreenHeader';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { radii, spacing } from '../../theme/metrics';

const STEP_NUMBERS = [1, 2, 3] as const;

interface StepHeaderProps {
  stepNumber: (typeof STEP_NUMBERS)[number];
  hubName?: string;
}

export function StepHeader({ stepNumber, hubName }: StepHeaderProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const stepText = t('pairing.step', { number: stepNumber, total: STEP_NUMBERS.length });
  return (
    <>
      <ScreenHeader
        title={t('vehicles.add')}
        subtitle={hubName ? t('common.pair', { first: stepText, second: hubName }) : stepText}
      />
      <View style={styles.progress}>
        {STEP_NUMBERS.map((number) => (
          <View key={number} style={[styles.segment, number <= stepNumber && styles.reached]} />
        ))}
      </View>
    </>
  );
}

const useStyles = createThemedStyles((palette) => ({
  progress: {
    flexDirection: 'row',
    gap: 6,
    paddingHorizontal: spacing.gutter,
    paddingBottom: spacing.gap,
  },
  segment: { flex: 1, height: 4, borderRadius: radii.round, backgroundColor: palette.outline },
  reached: { backgroundColor: palette.primary },
}));
