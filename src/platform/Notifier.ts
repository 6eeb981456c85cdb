import type { Severity } from '../domain/status';
import type { Unsubscribe } from './Unsubscribe';

/** While `undetermined` the app may prompt; once `blocked` only system settings can grant it. */
export type NotificationPermission = 'granted' | 'undetermined' | 'blocked';

/** Identifies the alert event that a notification announces. */
export interface AlertReference {
  alertId: string;
  vehicleId: string;
  sensorId: string;
}

export interface LocalNotification {
  /** A notification replaces the previous one with the same `id`. */
  id: string;
  title: string;
  body: string;
  severity: Severity;
  /** Suppresses sound and vibration, whatever `setSound` selected. */
  isSilent: boolean;
  alert?: AlertReference;
}

export interface Notifier {
  getPermission(): Promise<NotificationPermission>;
  requestPermission(): Promise<NotificationPermission>;
  notify(notification: LocalNotification): Promise<void>;
  dismiss(notificationId: string): Promise<void>;
  /** A muted notification still shows its banner and vibrates. */
  setSound(isMuted: boolean): void;
  /** Reports each tap on an alert notification once, including the tap that launched the app. */
  watchAlertTaps(listener: (alert: AlertReference) => void): Unsubscribe;
}
