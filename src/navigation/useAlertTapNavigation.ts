import type { NavigationContainerRef } from '@react-navigation/native';
import { useEffect } from 'react';

import { useServices } from '../hooks/useServices';
import type { RootStackParamList } from '../routes';

/**
 * Opens the sensor of each tapped notification, or its vehicle's alerts once that sensor is
 * removed. A tap that launched the app waits for `isReady`.
 */
export function useAlertTapNavigation(
  navigation: NavigationContainerRef<RootStackParamList>,
  isReady: boolean,
): void {
  const { alerts, stores } = useServices();
  useEffect(() => {
    if (!isReady) return undefined;
    return alerts.watchAlertTaps(({ vehicleId, sensorId }) => {
      const hasSensor = stores.sensors.getList(vehicleId).some(({ id }) => id === sensorId);
      const vehicleRoutes = hasSensor
        ? [
            { name: 'VehicleTabs', params: { vehicleId } },
            { name: 'SensorDetail', params: { vehicleId, sensorId } },
          ]
        : [{ name: 'VehicleTabs', params: { vehicleId, screen: 'Alerts' } }];
      navigation.reset({ routes: [{ name: 'Vehicles' }, ...vehicleRoutes] });
    });
  }, [alerts, isReady, navigation, stores]);
}
