import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { LiveVehicle } from '../../domain/vehicle';
import { useDeviceState, useSensorSelection, useVehicles } from '../../hooks/useStores';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { radii, spacing } from '../../theme/metrics';
import { LIMITED_FONT_SCALE } from '../../theme/typography';
import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { NoticeCard } from '../NoticeCard';

function GasLeakBanner({ vehicle }: { vehicle: LiveVehicle }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const hasLeak = useSensorSelection(vehicle.id, (sensors) =>
    sensors.some(({ state }) => state === 'leak'),
  );
  if (!hasLeak) return null;

  return (
    <View accessible role="alert" aria-live="assertive" style={[styles.banner, styles.gasLeak]}>
      <Icon name="alert-octagon" size={28} color="onAlarm" />
      <View style={styles.text}>
        <AppText variant="heading" color="onAlarm" maxFontSizeMultiplier={LIMITED_FONT_SCALE}>
          {t('common.gasLeakBanner', { nickname: vehicle.nickname })}
        </AppText>
        <AppText variant="label" color="onAlarm" maxFontSizeMultiplier={LIMITED_FONT_SCALE}>
          {t('alertTexts.gasLeak.body')}
        </AppText>
      </View>
    </View>
  );
}

/** What the owner must see on every screen: a gas leak in any vehicle, and failing storage. */
export const GlobalBanners = memo(function GlobalBanners(): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const vehicles = useVehicles();
  const hasStorageError = useDeviceState('hasStorageError');
  return (
    <>
      {vehicles.map((vehicle) => (
        <GasLeakBanner key={vehicle.id} vehicle={vehicle} />
      ))}
      {hasStorageError && (
        <View role="alert" style={styles.banner}>
          <NoticeCard
            isProminent
            tone="warning"
            icon="database-alert"
            title={t('common.storageError.title')}
            message={t('common.storageError.message')}
          />
        </View>
      )}
    </>
  );
});

const useStyles = createThemedStyles((palette) => ({
  banner: { marginHorizontal: spacing.gutter, marginBottom: spacing.gap },
  gasLeak: {
    flexDirection: 'row',
    gap: spacing.gap,
    padding: spacing.card,
    borderRadius: radii.card,
    backgroundColor: palette.alarm,
  },
  text: { flex: 1, gap: 2 },
}));
