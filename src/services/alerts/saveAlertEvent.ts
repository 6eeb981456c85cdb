import type { AlertEvent } from '../../domain/alertEvent';
import type { ServiceContext } from '../serviceContext';

/** Shows a new or changed event at once, and writes it in the background. */
export function saveAlertEvent(
  { stores, backgroundWriter, repositories }: ServiceContext,
  event: AlertEvent,
): void {
  stores.alerts.upsertItem(event);
  backgroundWriter.enqueueWrite(`alert:${event.id}`, () => repositories.alerts.saveAlert(event));
}
