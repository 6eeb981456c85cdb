import type { SensorKind } from '../domain/sensorRules';
import type { IconName } from './Icon';

export const SENSOR_ICONS: Record<SensorKind, IconName> = {
  drawbar: 'weight-kilogram',
  freshTank: 'water',
  wasteTank: 'water-opacity',
  gasLevel: 'propane-tank',
  gasLeak: 'smoke-detector-variant',
  battery: 'car-battery',
  tyre: 'tire',
  interiorTemp: 'thermometer',
  hvac: 'radiator',
  opening: 'door-open',
  level: 'spirit-level',
};
