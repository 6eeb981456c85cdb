import type { IconName } from '../../components/Icon';
import type { AlertEvent } from '../../domain/alertEvent';
import type { LiveSensor } from '../../domain/sensor';
import { getWorstStatus } from '../../domain/status';
import type { LiveVehicle } from '../../domain/vehicle';
import type { Formatter } from '../../i18n/formatter';
import { getGroupTone, getSensorTone, type Tone } from '../../theme/tones';

interface VehicleSummary {
  tone: Tone;
  label: string;
  icon?: IconName;
}

/** Counts the unacknowledged `events`. Returns null when there is none. */
export function summarizeAlerts(events: AlertEvent[], { t }: Formatter): VehicleSummary | null {
  const severities = events.filter((event) => !event.acknowledged).map(({ severity }) => severity);
  if (severities.length === 0) return null;
  return {
    tone: getWorstStatus(severities),
    label: t('vehicles.summary.newAlerts', { count: severities.length }),
    icon: 'bell',
  };
}

/** Returns the worst live status, which is `normal` only while every sensor is reporting. */
export function summarizeSensors(
  allSensors: LiveSensor[],
  isConnected: boolean,
  { t, formatSensorName }: Formatter,
): VehicleSummary {
  // The level sensor has no tile, so the owner could not find the cause of its status.
  const sensors = allSensors.filter(({ kind }) => kind !== 'level');
  const tone = getGroupTone(sensors);
  const worstSensors = sensors.filter((sensor) => getSensorTone(sensor) === tone);
  const [firstSensor] = worstSensors;
  const count = worstSensors.length;

  if (!firstSensor) return { tone: 'neutral', label: t('vehicles.summary.noReadings') };
  if (tone === 'neutral') {
    return count === sensors.length
      ? { tone, label: t('vehicles.summary.allStale') }
      : { tone, label: t('vehicles.summary.someStale', { count }) };
  }
  if (tone === 'normal') {
    return isConnected
      ? { tone, label: t('vehicles.summary.allNormal') }
      : { tone: 'neutral', label: t('vehicles.summary.lastNormal') };
  }
  const status = t(`sensors.statuses.${tone}`);
  const name = formatSensorName(firstSensor);
  return { tone, label: t('vehicles.summary.status', { count, status, name }) };
}

export function describeLastUpdate(
  { lastSeen }: LiveVehicle,
  { t, formatTimestamp }: Formatter,
): string {
  if (lastSeen === null) return t('vehicles.neverUpdated');
  const time = lastSeen === 'recent' ? t('time.justNow') : formatTimestamp(lastSeen);
  return t('vehicles.updated', { time });
}
