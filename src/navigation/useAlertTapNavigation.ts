import type { NavigationContainerRef } from '@react-navigation/native';
import { useEffect } from 'react';

import { useServices } from '../hooks/useServices';
import type { RootStackParamList } from '../routes';

/** Opens the sensor of each tapped notification. A tap that launched the app waits for `isReady`. */
export function useAlertTapNavigation(
  navigation: NavigationContainerRef<RootStackParamList>,
  isReady: boolean,
): void {
  const { alerts } = useServices();
  useEffect(() => {
    if (!isReady) return undefined;
    return alerts.watchAlertTaps(({ vehicleId, sensorId }) =>
      navigation.reset({
        routes: [
          { name: 'Vehicles' },
          { name: 'VehicleTabs', params: { vehicleId } },
          { name: 'SensorDetail', params: { vehicleId, sensorId } },
        ],
      }),
    );
  }, [alerts, isReady, navigation]);
}
