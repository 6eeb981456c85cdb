import type { ServiceContext } from './serviceContext';

export interface NotificationService {
  /** Prompts while the system allows it, and otherwise opens the system settings. */
  requestPermission(): Promise<void>;
  sendTestAlarm(): Promise<void>;
}

export function createNotificationService(context: ServiceContext): NotificationService {
  const { notifier, stores, appLifecycle, deviceControls, runDetached } = context;

  function refreshPermission(): void {
    runDetached('notifier.getPermission', async () => {
      stores.device.setState({ notificationPermission: await notifier.getPermission() });
    });
  }

  refreshPermission();
  appLifecycle.watchForeground((isForeground) => {
    if (isForeground) refreshPermission();
  });

  return {
    async requestPermission() {
      if (stores.device.getState().notificationPermission === 'blocked') {
        await deviceControls.openSystemSettings();
      } else {
        stores.device.setState({ notificationPermission: await notifier.requestPermission() });
      }
    },

    sendTestAlarm() {
      const { t } = stores.formatter.getState();
      return notifier.notify({
        id: 'test-alarm',
        title: t('alertTexts.testAlarm.title'),
        body: t('alertTexts.testAlarm.body'),
        severity: 'critical',
        isSilent: false,
      });
    },
  };
}
