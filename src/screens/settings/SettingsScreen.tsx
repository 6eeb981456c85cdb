import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Screen } from '../../components/layout/Screen';
import { ScreenHeader } from '../../components/layout/ScreenHeader';
import { Wordmark } from '../../components/Wordmark';
import { useServices } from '../../hooks/useServices';
import { spacing } from '../../theme/metrics';
import { AccountSection } from '../auth/AccountSection';
import { AlarmDeliverySection } from './AlarmDeliverySection';
import { AlertTypesSection } from './AlertTypesSection';
import { AppearanceSection } from './AppearanceSection';
import { GuardModeSection } from './GuardModeSection';
import { NotificationsSection } from './NotificationsSection';
import { UnitsSection } from './UnitsSection';

/** Serves both a vehicle's tab and the route that is reachable without a vehicle. */
export function SettingsScreen(): ReactNode {
  const { t } = useTranslation();
  const { appVersion } = useServices();
  return (
    <Screen
      header={<ScreenHeader title={t('common.tabs.settings')} subtitle={t('settings.subtitle')} />}
    >
      <GuardModeSection />
      <UnitsSection />
      <NotificationsSection />
      <AlarmDeliverySection />
      <AlertTypesSection />
      <AppearanceSection />
      <AccountSection />
      <View accessible style={styles.version}>
        <Wordmark fontSize={18} />
        <AppText variant="caption" color="onSurfaceVariant">
          {t('settings.version', { version: appVersion })}
        </AppText>
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  version: { alignItems: 'center', gap: 2, paddingVertical: spacing.gap },
});
