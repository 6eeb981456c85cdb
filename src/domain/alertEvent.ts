import type { SensorKind, ThresholdsByKind } from './sensorRules';
import type { Severity } from './status';

export const ALERT_TYPES = [
  'gasLeak',
  'openingWhileGuarded',
  'drawbarHigh',
  'tyreLow',
  'tyreHigh',
  'tankLow',
  'gasLow',
  'batteryLow',
  'tempOutOfRange',
] as const;

export type AlertType = (typeof ALERT_TYPES)[number];

/** What the owner has already been told about one sensor. An absent type means nothing. */
export type AlertedSeverities = Partial<Record<AlertType, Severity>>;

export interface AlertEvent {
  id: string;
  vehicleId: string;
  sensorId: string;
  sensorKind: SensorKind;
  type: AlertType;
  severity: Severity;
  raisedAt: number;
  notifiedAt: number;
  acknowledged: boolean;
  /** The triggering reading, and the thresholds that applied to it. */
  value: number | null;
  value2: number | null;
  thresholds: ThresholdsByKind[SensorKind];
}

/** `vehicleEvents` has the most recently created event first. */
export function findLatestEvent(
  vehicleEvents: AlertEvent[],
  sensorId: string,
  type: AlertType,
): AlertEvent | undefined {
  return vehicleEvents.find((event) => event.sensorId === sensorId && event.type === type);
}
