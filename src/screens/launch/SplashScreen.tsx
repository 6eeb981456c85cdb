import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Logo } from '../../components/illustrations/Logo';
import { createThemedStyles } from '../../theme/createThemedStyles';

/** Continues the native splash screen while fonts and local data load. It uses no font. */
export function SplashScreen(): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View accessible role="progressbar" aria-label={t('common.loading')} style={styles.screen}>
      <Logo size={128} />
    </View>
  );
}

const useStyles = createThemedStyles((palette) => ({
  screen: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: palette.background,
  },
}));
