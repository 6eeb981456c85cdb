import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from '../../components/AppText';
import { IconDisc } from '../../components/IconDisc';
import { Logo } from '../../components/illustrations/Logo';
import { Wordmark } from '../../components/Wordmark';
import { spacing } from '../../theme/metrics';

const FEATURES = [
  { name: 'load', icon: 'weight-kilogram' },
  { name: 'level', icon: 'spirit-level' },
  { name: 'guard', icon: 'shield-check' },
] as const;

const NOTICE_HEIGHT = 100;
const MIN_HEIGHT_FOR_TAGLINE = 340;
const MIN_HEIGHT_FOR_LOGO = 500;
const MIN_HEIGHT_FOR_FEATURES = 620;

/** On a short screen or with large text it omits parts, so that a notice below it stays in view. */
export function SignInHero({ hasNotice }: { hasNotice: boolean }): ReactNode {
  const { t } = useTranslation();
  const { height, fontScale } = useWindowDimensions();
  const { top, bottom } = useSafeAreaInsets();
  const availableHeight = (height - top - bottom) / fontScale - (hasNotice ? NOTICE_HEIGHT : 0);

  return (
    <View style={styles.hero}>
      {availableHeight >= MIN_HEIGHT_FOR_LOGO && <Logo size={88} />}
      <Wordmark fontSize={34} />
      {availableHeight >= MIN_HEIGHT_FOR_TAGLINE && (
        <AppText color="onSurfaceVariant" isCentered>
          {t('auth.tagline')}
        </AppText>
      )}
      {availableHeight >= MIN_HEIGHT_FOR_FEATURES && (
        <View style={styles.features}>
          {FEATURES.map(({ name, icon }) => (
            <View key={name} style={styles.feature}>
              <IconDisc icon={icon} color="secondary" size={44} />
              <AppText variant="label" color="onSurfaceVariant" isCentered>
                {t(`auth.features.${name}`)}
              </AppText>
            </View>
          ))}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  hero: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingTop: spacing.lg,
  },
  features: { flexDirection: 'row', alignSelf: 'stretch', gap: spacing.gap, marginTop: spacing.lg },
  feature: { flex: 1, alignItems: 'center', gap: spacing.sm },
});
