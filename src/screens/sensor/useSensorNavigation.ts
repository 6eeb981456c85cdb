import { CommonActions, useNavigation } from '@react-navigation/native';

import type { SensorIdentity } from '../../domain/sensor';

interface SensorNavigation {
  openDetail: () => void;
  openLimits: () => void;
  openReadings: () => void;
  /** Makes this the sensor of the current screen, which shows several of its kind. */
  selectSensor: () => void;
}

export function useSensorNavigation(sensor: SensorIdentity): SensorNavigation {
  const navigation = useNavigation();
  const params = { vehicleId: sensor.vehicleId, sensorId: sensor.id };
  return {
    openDetail: () => navigation.navigate('SensorDetail', params),
    openLimits: () => navigation.navigate('SensorLimits', params),
    openReadings: () => navigation.navigate('SensorReadings', params),
    selectSensor: () => navigation.dispatch(CommonActions.setParams(params)),
  };
}
