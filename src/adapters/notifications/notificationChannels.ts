import {
  AndroidImportance,
  getNotificationChannelAsync,
  type NotificationChannelInput,
  setNotificationChannelAsync,
} from 'expo-notifications';
import type { TFunction } from 'i18next';
import { Platform } from 'react-native';

import type { Severity } from '../../domain/status';

type ChannelKey = Severity | `${Severity}Muted` | 'silent';

/** Android fixes a channel's behaviour at creation. Increment this with any change to it. */
const CHANNEL_VERSION = 1;

export const VIBRATION_PATTERNS_MS: Record<Severity, number[]> = {
  critical: [0, 600, 200, 600, 200, 600],
  warning: [0, 250, 250, 250],
};

const CRITICAL_CHANNEL = {
  importance: AndroidImportance.HIGH,
  enableVibrate: true,
  vibrationPattern: VIBRATION_PATTERNS_MS.critical,
};

const WARNING_CHANNEL = {
  importance: AndroidImportance.DEFAULT,
  enableVibrate: true,
  vibrationPattern: VIBRATION_PATTERNS_MS.warning,
};

/** An omitted `sound` is the system default; any string would name a bundled file. */
const CHANNELS: ({ key: ChannelKey } & Omit<NotificationChannelInput, 'name'>)[] = [
  { key: 'critical', ...CRITICAL_CHANNEL },
  { key: 'criticalMuted', ...CRITICAL_CHANNEL, sound: null },
  { key: 'warning', ...WARNING_CHANNEL },
  { key: 'warningMuted', ...WARNING_CHANNEL, sound: null },
  { key: 'silent', importance: AndroidImportance.LOW, enableVibrate: false, sound: null },
];

function formatChannelId(key: ChannelKey): string {
  return `${key}-v${CHANNEL_VERSION}`;
}

export const SILENT_CHANNEL_ID = formatChannelId('silent');

export function getAlertChannelId(severity: Severity, isMuted: boolean): string {
  return formatChannelId(isMuted ? `${severity}Muted` : severity);
}

export async function createChannels(t: TFunction): Promise<void> {
  if (Platform.OS !== 'android') return;
  await Promise.all(
    CHANNELS.map(({ key, ...channel }) =>
      setNotificationChannelAsync(formatChannelId(key), {
        ...channel,
        name: t(`notificationChannels.${key}.name`),
        description: t(`notificationChannels.${key}.description`),
      }),
    ),
  );
}

/** Android lets the user turn off one channel while the app's permission stays granted. */
export async function isChannelBlocked(channelId: string): Promise<boolean> {
  if (Platform.OS !== 'android') return false;
  const channel = await getNotificationChannelAsync(channelId);
  return channel?.importance === AndroidImportance.NONE;
}
