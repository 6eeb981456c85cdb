import type { AlertEvent } from '../../domain/alertEvent';
import type { AlertReference } from '../../platform/Notifier';
import type { Unsubscribe } from '../../platform/Unsubscribe';
import type { ServiceContext } from '../serviceContext';
import { dismissAlert } from './alertNotifications';
import { saveAlertEvent } from './saveAlertEvent';

export interface AlertService {
  /** Adds the vehicle's older acknowledged events, which launch does not load, to the store. */
  loadAlertHistory(vehicleId: string): Promise<void>;
  acknowledgeAlert(vehicleId: string, alertId: string): void;
  acknowledgeAllAlerts(vehicleId: string): void;
  /** Acknowledges the event of each tapped notification of the user's vehicles, then reports it. */
  watchAlertTaps(listener: (alert: AlertReference) => void): Unsubscribe;
}

export function createAlertService(context: ServiceContext): AlertService {
  const { stores, repositories, notifier } = context;

  function acknowledgeEvent(event: AlertEvent): void {
    if (event.acknowledged) return;
    saveAlertEvent(context, { ...event, acknowledged: true });
    dismissAlert(context, event);
  }

  function acknowledgeAlert(vehicleId: string, alertId: string): void {
    const event = stores.alerts.getList(vehicleId).find(({ id }) => id === alertId);
    if (event) acknowledgeEvent(event);
  }

  return {
    acknowledgeAlert,
    acknowledgeAllAlerts: (vehicleId) => stores.alerts.getList(vehicleId).forEach(acknowledgeEvent),

    async loadAlertHistory(vehicleId) {
      const storedEvents = await repositories.alerts.listAlerts(vehicleId);
      if (!stores.vehicles.findVehicle(vehicleId)) return;

      // The store's events take precedence, because their writes may be pending or have failed.
      const currentEvents = stores.alerts.getList(vehicleId);
      const currentEventsById = new Map(currentEvents.map((event) => [event.id, event]));
      const storedIds = new Set(storedEvents.map(({ id }) => id));
      stores.alerts.setList(vehicleId, [
        ...currentEvents.filter(({ id }) => !storedIds.has(id)),
        ...storedEvents.map((event) => currentEventsById.get(event.id) ?? event),
      ]);
    },

    watchAlertTaps: (listener) =>
      notifier.watchAlertTaps((alert) => {
        if (!stores.vehicles.findVehicle(alert.vehicleId)) return;
        acknowledgeAlert(alert.vehicleId, alert.alertId);
        listener(alert);
      }),
  };
}
