import * as Notifications from 'expo-notifications';
import type { TFunction } from 'i18next';
import { z } from 'zod/v3';

import type { CrashReporter } from '../../platform/CrashReporter';
import type { NotificationPermission, Notifier } from '../../platform/Notifier';
import { createNotificationRequest } from './createNotificationRequest';
import { createChannels, getAlertChannelId, isChannelBlocked } from './notificationChannels';

const alertReferenceSchema = z.object({
  alertId: z.string(),
  vehicleId: z.string(),
  sensorId: z.string(),
});

/** Each request selects its own sound; `shouldPlaySound: false` would remove Android's banner. */
const FOREGROUND_BEHAVIOR: Notifications.NotificationBehavior = {
  shouldShowBanner: true,
  shouldShowList: true,
  shouldPlaySound: true,
  shouldSetBadge: false,
};

export function createNotifier(t: TFunction, crashReporter: CrashReporter): Notifier {
  const reportedTapKeys = new Set<string>();
  let isSoundMuted = false;

  Notifications.setNotificationHandler({ handleNotification: async () => FOREGROUND_BEHAVIOR });
  // Without its channel, an alert still goes out through the library's fallback channel.
  const channelCreation = createChannels(t).catch((error: unknown) =>
    crashReporter.reportError(error, 'notifications.createChannels'),
  );

  async function getPermission(): Promise<NotificationPermission> {
    // Android 13 reports `denied` before the first prompt, so only `canAskAgain` means blocked.
    const { status, canAskAgain } = await Notifications.getPermissionsAsync();
    if (status !== Notifications.PermissionStatus.GRANTED) {
      return canAskAgain ? 'undetermined' : 'blocked';
    }
    const isBlocked = await isChannelBlocked(getAlertChannelId('critical', isSoundMuted));
    return isBlocked ? 'blocked' : 'granted';
  }

  return {
    getPermission,

    async requestPermission() {
      await channelCreation;
      await Notifications.requestPermissionsAsync({
        android: {},
        ios: { allowAlert: true, allowSound: true },
      });
      return getPermission();
    },

    async notify(notification) {
      const request = createNotificationRequest(notification, isSoundMuted);
      await channelCreation;
      await Notifications.scheduleNotificationAsync(request);
    },

    async dismiss(notificationId) {
      // The same wait as in `notify` keeps a dismissal behind its notification.
      await channelCreation;
      await Notifications.dismissNotificationAsync(notificationId);
    },

    setSound(isMuted) {
      isSoundMuted = isMuted;
    },

    watchAlertTaps(listener) {
      function reportTap({ notification }: Notifications.NotificationResponse): void {
        Notifications.clearLastNotificationResponse();
        // Later alerts reuse an identifier, so the delivery date is part of the key.
        const tapKey = `${notification.request.identifier}:${notification.date}`;
        if (reportedTapKeys.has(tapKey)) return;
        reportedTapKeys.add(tapKey);

        const alert = alertReferenceSchema.safeParse(notification.request.content.data);
        if (alert.success) listener(alert.data);
      }

      const subscription = Notifications.addNotificationResponseReceivedListener(reportTap);
      const launchResponse = Notifications.getLastNotificationResponse();
      if (launchResponse) reportTap(launchResponse);
      return () => subscription.remove();
    },
  };
}
