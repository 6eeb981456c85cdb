import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '../../components/ListRow';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useNotificationPermission } from '../../hooks/useNotificationPermission';
import { useServices } from '../../hooks/useServices';
import { useSnackbar } from '../../hooks/useSnackbar';
import { useSetting } from '../../hooks/useStores';

export function TestAlarmRow(): ReactNode {
  const { t } = useTranslation();
  const { notifications } = useServices();
  const showSnackbar = useSnackbar();
  const isSoundMuted = useSetting('isSoundMuted');
  const { permission, requestPermission } = useNotificationPermission();

  async function sendTestAlarm(): Promise<void> {
    // Without permission the system discards a notification and reports no error.
    if (permission !== 'granted') {
      showSnackbar({
        text: t('settings.testAlarm.notSent'),
        action: { label: t('settings.testAlarm.turnOn'), onPress: requestPermission },
      });
      return;
    }
    await notifications.sendTestAlarm();
    showSnackbar({
      text: t(isSoundMuted ? 'settings.testAlarm.sentMuted' : 'settings.testAlarm.sent'),
    });
  }

  const send = useAsyncAction('testAlarm.send', sendTestAlarm, t('settings.testAlarm.failed'));

  return <ListRow icon="bell-ring" title={t('settings.testAlarm.title')} onPress={send.run} />;
}
