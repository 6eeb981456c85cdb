import type { TFunction } from 'i18next';

import type { Sensor } from '../domain/sensor';
import { sensors } from './en/sensors';

type NamedSensor = Pick<Sensor, 'kind' | 'position'>;

export interface SensorNameFormatter {
  /** "Front left". An unknown position appears as the hub sent it, and none as the kind's name. */
  formatPosition(sensor: NamedSensor): string;
  /** "Fresh water", "Gas (2)", "Front left tyre" or "Entry door" */
  formatSensorName(sensor: NamedSensor): string;
}

function isKnownPosition(position: string): position is keyof typeof sensors.positions {
  return Object.hasOwn(sensors.positions, position);
}

export function createSensorNameFormatter(t: TFunction): SensorNameFormatter {
  function formatPosition({ kind, position }: NamedSensor): string {
    if (position === null) return t(`sensors.kinds.${kind}`);
    return isKnownPosition(position) ? t(`sensors.positions.${position}`) : position;
  }

  return {
    formatPosition,

    formatSensorName(sensor) {
      const { kind } = sensor;
      const position = formatPosition(sensor);
      if (sensor.position === null || kind === 'opening' || kind === 'hvac') return position;
      if (kind === 'tyre' && isKnownPosition(sensor.position))
        return t('sensors.tyreName', { position });
      return t('sensors.nameWithPosition', { name: t(`sensors.kinds.${kind}`), position });
    },
  };
}
