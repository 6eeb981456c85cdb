import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { NoticeCard } from '../../components/NoticeCard';
import { useNotificationPermission } from '../../hooks/useNotificationPermission';

/** Says that no alarm can sound, and turns notifications on. Otherwise it renders nothing. */
export function NotificationsOffNotice(): ReactNode {
  const { t } = useTranslation();
  const { permission, requestPermission } = useNotificationPermission();
  if (permission === null || permission === 'granted') return null;

  return (
    <NoticeCard
      tone="warning"
      icon="bell-off"
      title={t('alerts.notificationsOff.title')}
      message={t(`alerts.notificationsOff.${permission}`)}
      onPress={requestPermission}
    />
  );
}
