import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { BackHandler, StyleSheet, View } from 'react-native';

import { RoundButton } from '../../components/RoundButton';
import { Wordmark } from '../../components/Wordmark';
import { spacing } from '../../theme/metrics';

/** The steps share one route, so this header also handles Android's back button. */
export function CodeStepHeader({ onBack }: { onBack: () => void }): ReactNode {
  const { t } = useTranslation();

  useEffect(() => {
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      onBack();
      return true;
    });
    return () => subscription.remove();
  }, [onBack]);

  return (
    <View style={styles.header}>
      <RoundButton icon="chevron-left" label={t('common.back')} onPress={onBack} />
      <Wordmark fontSize={24} />
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.gap,
    paddingVertical: spacing.card,
    paddingHorizontal: spacing.gutter,
  },
});
