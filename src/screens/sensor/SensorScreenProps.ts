import type { LiveSensor } from '../../domain/sensor';
import type { SensorKind } from '../../domain/sensorRules';
import type { LiveVehicle } from '../../domain/vehicle';

export interface SensorScreenProps<Kind extends SensorKind = SensorKind> {
  vehicle: LiveVehicle;
  sensor: LiveSensor<Kind>;
}
