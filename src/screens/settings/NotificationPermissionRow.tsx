import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppButton } from '../../components/AppButton';
import { AppText } from '../../components/AppText';
import { StatusPill } from '../../components/StatusPill';
import { useNotificationPermission } from '../../hooks/useNotificationPermission';
import { spacing } from '../../theme/metrics';
import { ControlRow } from './ControlRow';

export function NotificationPermissionRow(): ReactNode {
  const { t } = useTranslation();
  const { permission, requestPermission } = useNotificationPermission();
  const isOff = permission === 'undetermined' || permission === 'blocked';

  return (
    <>
      <ControlRow icon={isOff ? 'bell-off' : 'bell'} title={t('settings.notifications.title')}>
        {permission && (
          <StatusPill
            tone={isOff ? 'warning' : 'normal'}
            label={t(`settings.notifications.permissions.${permission}`)}
          />
        )}
      </ControlRow>
      {isOff && (
        <View style={styles.advice}>
          <AppText variant="detail" color="onSurfaceVariant">
            {t(`settings.notifications.advice.${permission}`)}
          </AppText>
          <AppButton
            label={t(
              permission === 'blocked' ? 'common.openSettings' : 'settings.notifications.allow',
            )}
            onPress={requestPermission}
          />
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  advice: { gap: spacing.gap, padding: spacing.card, paddingTop: 0 },
});
