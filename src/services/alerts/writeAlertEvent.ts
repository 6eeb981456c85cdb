import type { AlertEvent } from '../../domain/alertEvent';
import type { ServiceContext } from '../serviceContext';

/** Writes a new or changed event to the database in the background. */
export function writeAlertEvent(
  { backgroundWriter, repositories }: ServiceContext,
  event: AlertEvent,
): void {
  backgroundWriter.enqueueWrite(`alert:${event.id}`, () => repositories.alerts.saveAlert(event));
}
