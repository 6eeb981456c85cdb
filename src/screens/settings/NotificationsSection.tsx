import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ListGroup } from '../../components/ListGroup';
import { NotificationPermissionRow } from './NotificationPermissionRow';
import { SoundRow } from './SoundRow';
import { TestAlarmRow } from './TestAlarmRow';

export function NotificationsSection(): ReactNode {
  const { t } = useTranslation();
  return (
    <ListGroup title={t('settings.notifications.title')}>
      <NotificationPermissionRow />
      <SoundRow />
      <TestAlarmRow />
    </ListGroup>
  );
}
