import { findLatestEvent, type AlertEvent } from '../../domain/alertEvent';
import { isSilentRepeat } from '../../domain/alertRules';
import type { Vehicle } from '../../domain/vehicle';
import { describeAlert } from '../../i18n/describeAlert';
import type { ServiceContext } from '../serviceContext';

function getAlertNotificationId({ vehicleId, type, sensorId }: AlertEvent): string {
  return `alert:${vehicleId}:${type}:${sensorId}`;
}

function getGuardNotificationId(vehicleId: string): string {
  return `guard:${vehicleId}`;
}

function dismissNotification(
  { notifier, runDetached }: ServiceContext,
  notificationId: string,
): void {
  runDetached('notifier.dismiss', () => notifier.dismiss(notificationId));
}

export function notifyAlert(
  { notifier, stores, runDetached }: ServiceContext,
  event: AlertEvent,
  nickname: string,
): void {
  const { id: alertId, vehicleId, sensorId } = event;
  runDetached('notifier.notify', () => {
    const formatter = stores.formatter.getState();
    const { title, body } = describeAlert(event, formatter);
    return notifier.notify({
      id: getAlertNotificationId(event),
      title: formatter.t('alertTexts.notificationTitle', { nickname, title }),
      body,
      severity: event.severity,
      isSilent: isSilentRepeat(event, stores.alerts.getList(vehicleId), event.notifiedAt),
      alert: { alertId, vehicleId, sensorId },
    });
  });
}

/** Withdraws the notification of `event`, unless that of a newer event has replaced it. */
export function dismissAlert(context: ServiceContext, event: AlertEvent): void {
  const vehicleEvents = context.stores.alerts.getList(event.vehicleId);
  if (findLatestEvent(vehicleEvents, event.sensorId, event.type)?.id === event.id) {
    dismissNotification(context, getAlertNotificationId(event));
  }
}

export function notifyGuardLinkLost(
  { notifier, stores, runDetached }: ServiceContext,
  { id, nickname }: Vehicle,
): void {
  const { t } = stores.formatter.getState();
  runDetached('notifier.notify', () =>
    notifier.notify({
      id: getGuardNotificationId(id),
      title: t('alertTexts.guardLinkLost.title', { nickname }),
      body: t('alertTexts.guardLinkLost.body'),
      severity: 'warning',
      isSilent: true,
    }),
  );
}

export function dismissGuardLinkLost(context: ServiceContext, vehicleId: string): void {
  dismissNotification(context, getGuardNotificationId(vehicleId));
}

export function dismissVehicleNotifications(context: ServiceContext, vehicleId: string): void {
  const alertNotificationIds = new Set(
    context.stores.alerts.getList(vehicleId).map(getAlertNotificationId),
  );
  for (const notificationId of alertNotificationIds) dismissNotification(context, notificationId);
  dismissGuardLinkLost(context, vehicleId);
}
