import { useNavigation } from '@react-navigation/native';

import type { SensorIdentity } from '../../domain/sensor';

interface SensorNavigation {
  openDetail: () => void;
  openLimits: () => void;
  openReadings: () => void;
}

export function useSensorNavigation(sensor: SensorIdentity): SensorNavigation {
  const navigation = useNavigation();
  const params = { vehicleId: sensor.vehicleId, sensorId: sensor.id };
  return {
    openDetail: () => navigation.navigate('SensorDetail', params),
    openLimits: () => navigation.navigate('SensorLimits', params),
    openReadings: () => navigation.navigate('SensorReadings', params),
  };
}
