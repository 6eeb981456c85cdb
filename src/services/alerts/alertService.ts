import type { AlertEvent } from '../../domain/alertEvent';
import type { AlertReference } from '../../platform/Notifier';
import type { Unsubscribe } from '../../platform/Unsubscribe';
import type { ServiceContext } from '../serviceContext';
import { dismissAlert } from './alertNotifications';
import { writeAlertEvent } from './writeAlertEvent';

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

  function acknowledgeEvent(event: AlertEvent): AlertEvent {
    if (event.acknowledged) return event;
    const acknowledgedEvent = { ...event, acknowledged: true };
    writeAlertEvent(context, acknowledgedEvent);
    dismissAlert(context, event);
    return acknowledgedEvent;
  }

  function updateEvents(vehicleId: string, updateEvent: (event: AlertEvent) => AlertEvent): void {
    stores.alerts.setList(vehicleId, stores.alerts.getList(vehicleId).map(updateEvent));
  }

  function acknowledgeAlert(vehicleId: string, alertId: string): void {
    updateEvents(vehicleId, (event) => (event.id === alertId ? acknowledgeEvent(event) : event));
  }

  return {
    acknowledgeAlert,
    acknowledgeAllAlerts: (vehicleId) => updateEvents(vehicleId, acknowledgeEvent),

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
