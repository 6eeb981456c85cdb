import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type ViewStyle } from 'react-native';

import { useLeakingVehicles } from '../../hooks/useStores';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { radii, spacing } from '../../theme/metrics';
import { LIMITED_FONT_SCALE } from '../../theme/typography';
import { AppText } from '../AppText';
import { Icon } from '../Icon';

/** One banner for each vehicle whose gas sensor last reported a leak. `style` applies to each. */
export function GasLeakBanners({ style }: { style?: ViewStyle }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();

  return useLeakingVehicles().map(({ id, nickname }) => (
    <View key={id} accessible role="alert" style={[styles.banner, style]}>
      <Icon name="alert-octagon" size={28} color="onAlarm" />
      <View style={styles.text}>
        <AppText variant="heading" color="onAlarm" maxFontSizeMultiplier={LIMITED_FONT_SCALE}>
          {t('common.gasLeakBanner', { nickname })}
        </AppText>
        <AppText variant="label" color="onAlarm" maxFontSizeMultiplier={LIMITED_FONT_SCALE}>
          {t('alertTexts.gasLeak.body')}
        </AppText>
      </View>
    </View>
  ));
}

const useStyles = createThemedStyles((palette) => ({
  banner: {
    flexDirection: 'row',
    gap: spacing.gap,
    padding: spacing.card,
    borderRadius: radii.card,
    backgroundColor: palette.alarm,
  },
  text: { flex: 1, gap: 2 },
}));
