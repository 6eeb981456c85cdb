import type { IconName } from '../../components/Icon';
import { SENSOR_ICONS } from '../../components/sensorIcons';
import type { LiveSensor } from '../../domain/sensor';
import type { Formatter } from '../../i18n/formatter';
import type { Tone } from '../../theme/tones';
import { preventLineBreak } from '../sensor/sensorText';

export function getDeviceIcon({ position }: LiveSensor<'hvac'>): IconName {
  return position === 'ac' ? 'snowflake' : SENSOR_ICONS.hvac;
}

/** A device is coloured only while it is known to be running. */
export function getDeviceTone({ state, isStale }: LiveSensor<'hvac'>): Tone {
  return state === 'on' && !isStale ? 'normal' : 'neutral';
}

/** The default target is an assumption, so it is never presented as the device's setting. */
function formatKnownTarget(device: LiveSensor<'hvac'>, formatter: Formatter): string | null {
  if (device.value === null && !device.hasSavedThresholds) return null;
  const targetCelsius = device.value ?? device.thresholds.targetCelsius;
  return preventLineBreak(formatter.formatLimit(targetCelsius, 'temperature'));
}

/** "Target 22 °C", or when a stale device was last seen. */
export function describeDeviceTarget(device: LiveSensor<'hvac'>, formatter: Formatter): string {
  if (device.isStale) return formatter.formatLastSeen(device.lastSeen);
  const target = formatKnownTarget(device, formatter);
  return target === null
    ? formatter.t('climate.target.unknown')
    : formatter.t('climate.target.known', { target });
}

/** "Heating to 22 °C", "Heater off" or "Heater last seen 09:12" */
export function describeDevice(device: LiveSensor<'hvac'>, formatter: Formatter): string {
  const { t } = formatter;
  const name = formatter.formatSensorName(device);
  if (device.isStale) {
    return t('climate.device.stale', { name, lastSeen: formatter.formatLastSeen(device.lastSeen) });
  }
  if (device.state !== 'on') return t('climate.device.off', { name });

  const target = formatKnownTarget(device, formatter);
  if (target === null) return t('climate.device.on', { name });
  if (device.position === 'heater') return t('climate.device.heating', { target });
  if (device.position === 'ac') return t('climate.device.cooling', { target });
  return t('climate.device.onWithTarget', { name, target });
}
