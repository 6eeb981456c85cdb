import {
  AndroidNotificationPriority,
  type NotificationContentInput,
  type NotificationRequestInput,
} from 'expo-notifications';
import { Platform } from 'react-native';

import type { Severity } from '../../domain/status';
import type { LocalNotification } from '../../platform/Notifier';
import {
  getAlertChannelId,
  SILENT_CHANNEL_ID,
  VIBRATION_PATTERNS_MS,
} from './notificationChannels';

function createAlertEffects(severity: Severity, isMuted: boolean): NotificationContentInput {
  const isCritical = severity === 'critical';
  // iOS vibrates only for a notification that has a sound.
  const mutedSound = Platform.OS === 'ios' ? 'silence.wav' : false;
  return {
    sound: isMuted ? mutedSound : true,
    // Android withholds the banner of a notification with neither sound nor vibration.
    vibrate: VIBRATION_PATTERNS_MS[severity],
    priority: isCritical ? AndroidNotificationPriority.MAX : AndroidNotificationPriority.DEFAULT,
    interruptionLevel: isCritical ? 'timeSensitive' : 'active',
  };
}

export function createNotificationRequest(
  { id, title, body, severity, isSilent, alert }: LocalNotification,
  isMuted: boolean,
): NotificationRequestInput {
  const effects = isSilent ? { sound: false } : createAlertEffects(severity, isMuted);
  return {
    identifier: id,
    content: { title, body, data: { ...alert }, ...effects },
    // A trigger with only a channel delivers immediately on both platforms.
    trigger: { channelId: isSilent ? SILENT_CHANNEL_ID : getAlertChannelId(severity, isMuted) },
  };
}
