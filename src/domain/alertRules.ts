import type { AlertEvent, AlertType } from './alertEvent';
import { findExceededLimit, isBeyond, type Limit } from './limits';
import type { Measurement } from './reading';
import { evaluateStatus, type Sensor, type SensorRecord } from './sensor';
import type { Settings } from './settings';
import { isMoreSevere, type Severity } from './status';
import { DAY_MS, hasExpired, HOUR_MS, MINUTE_MS } from './time';

const SPAM_PROTECTION_MS = 15 * MINUTE_MS;
const GAS_LEAK_REMINDER_INTERVAL_MS = MINUTE_MS;

interface AlertLimit extends Limit {
  status: Severity;
}

/** A reading's severity for one alert type. `undefined` means none. */
export interface AlertCondition {
  severity: Severity | undefined;
  /** The severity of the worst limit that the reading has not cleared by its hysteresis. */
  unrecoveredSeverity: Severity | undefined;
}

interface AlertInput {
  type: AlertType;
  condition: AlertCondition;
  alertedSeverity: Severity | undefined;
  /** The latest event of this sensor and type. */
  latestEvent: AlertEvent | undefined;
  now: number;
}

/** `raise` creates an event, `escalate` makes the latest one critical, `remind` only notifies. */
type AlertAction = 'none' | 'raise' | 'escalate' | 'remind';

interface AlertDecision {
  action: AlertAction;
  alertedSeverity: Severity | undefined;
}

export function isAlertEnabled(
  type: AlertType,
  sensor: Sensor,
  alertToggles: Settings['alertToggles'],
): boolean {
  return type === 'gasLeak' || (sensor.enabled && alertToggles[type]);
}

function listAlertLimits({ limits }: Sensor, type: AlertType): AlertLimit[] {
  return limits.filter(
    (limit): limit is AlertLimit => limit.alertType === type && limit.status !== 'advisory',
  );
}

function findSeverity(
  limits: AlertLimit[],
  measurement: Measurement,
  boundary: 'threshold' | 'recoveryThreshold',
): Severity | undefined {
  let severity: Severity | undefined;
  for (const limit of limits) {
    const isExceeded = isBeyond(measurement[limit.field], limit.direction, limit[boundary]);
    if (isExceeded && isMoreSevere(limit.status, severity)) severity = limit.status;
  }
  return severity;
}

function findUnrecoveredSeverity(
  limits: AlertLimit[],
  measurement: Measurement,
  alertedEvent: AlertEvent | undefined,
): Severity | undefined {
  const alertedLimit = alertedEvent && findExceededLimit(limits, alertedEvent);
  if (!alertedLimit) return findSeverity(limits, measurement, 'recoveryThreshold');

  // A battery frame without volts does not show that a low voltage has recovered.
  if (measurement[alertedLimit.field] === null) return alertedEvent.severity;

  // An interior that is too hot has recovered from being too cold.
  const sameDirectionLimits = limits.filter(
    ({ direction }) => direction === alertedLimit.direction,
  );
  return findSeverity(sameDirectionLimits, measurement, 'recoveryThreshold');
}

/** `alertedEvent` is the latest event of `type` while that type has an alerted severity. */
export function evaluateCondition(
  type: AlertType,
  { sensor, reading }: SensorRecord,
  isGuarded: boolean,
  alertedEvent: AlertEvent | undefined,
): AlertCondition {
  if (reading.state !== null) {
    const isCritical = evaluateStatus(sensor, reading, isGuarded) === 'critical';
    const severity = isCritical ? 'critical' : undefined;
    return { severity, unrecoveredSeverity: severity };
  }
  const limits = listAlertLimits(sensor, type);
  return {
    severity: findSeverity(limits, reading, 'threshold'),
    unrecoveredSeverity: findUnrecoveredSeverity(limits, reading, alertedEvent),
  };
}

function isRepeatDue({ type, latestEvent, now }: AlertInput): boolean {
  if (type === 'openingWhileGuarded') return false;
  const intervalMs = type === 'gasLeak' ? SPAM_PROTECTION_MS : DAY_MS;
  return !latestEvent || hasExpired(latestEvent.raisedAt, intervalMs, now);
}

function isReminderDue({ type, latestEvent, now }: AlertInput): boolean {
  if (type !== 'gasLeak' || !latestEvent || latestEvent.acknowledged) return false;
  return hasExpired(latestEvent.notifiedAt, GAS_LEAK_REMINDER_INTERVAL_MS, now);
}

export function evaluateAlert(input: AlertInput): AlertDecision {
  const { latestEvent, now } = input;
  const { severity, unrecoveredSeverity } = input.condition;
  const hasRecovered = isMoreSevere(input.alertedSeverity, unrecoveredSeverity);
  const alertedSeverity = hasRecovered ? unrecoveredSeverity : input.alertedSeverity;
  if (!severity) return { action: 'none', alertedSeverity };

  if (isMoreSevere(severity, alertedSeverity) || isRepeatDue(input)) {
    if (
      !latestEvent ||
      latestEvent.acknowledged ||
      hasExpired(latestEvent.raisedAt, SPAM_PROTECTION_MS, now)
    ) {
      return { action: 'raise', alertedSeverity: severity };
    }
    if (isMoreSevere(severity, latestEvent.severity)) {
      return { action: 'escalate', alertedSeverity: severity };
    }
  }
  // A suppressed trigger leaves alertedSeverity as it is, so a lasting condition is raised later.
  return { action: isReminderDue(input) ? 'remind' : 'none', alertedSeverity };
}

/** Footsteps and sloshing water cross limits all day, so their repeats make no sound. */
export function isSilentRepeat(
  event: AlertEvent,
  vehicleEvents: AlertEvent[],
  now: number,
): boolean {
  if (event.type !== 'drawbarHigh' && event.type !== 'tankLow') return false;
  return vehicleEvents.some(
    (other) =>
      other.id !== event.id &&
      other.sensorId === event.sensorId &&
      !other.acknowledged &&
      !isMoreSevere(event.severity, other.severity) &&
      !hasExpired(other.raisedAt, HOUR_MS, now),
  );
}
