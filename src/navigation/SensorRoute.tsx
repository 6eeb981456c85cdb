import { useFocusEffect } from '@react-navigation/native';
import { createElement, useCallback, type ReactNode } from 'react';

import type { SensorKind } from '../domain/sensorRules';
import { useSensor, useVehicle } from '../hooks/useStores';
import type { RootScreenProps } from '../routes';
import { ReadingsScreen } from '../screens/sensor/ReadingsScreen';
import type { SensorScreenProps } from '../screens/sensor/SensorScreenProps';
import { SENSOR_SCREENS } from './sensorScreens';

type SensorRouteName = 'SensorDetail' | 'SensorLimits' | 'SensorReadings';

function renderSensorScreen<Kind extends SensorKind>(
  routeName: SensorRouteName,
  props: SensorScreenProps<Kind>,
): ReactNode {
  if (routeName === 'SensorReadings') return <ReadingsScreen {...props} />;
  const screen = SENSOR_SCREENS[props.sensor.kind][routeName];
  if (!screen) throw new RangeError(`Sensor kind ${props.sensor.kind} has no ${routeName} screen`);
  return createElement(screen, props);
}

/** Resolves a route's ids to the live vehicle and sensor, and closes once the sensor is removed. */
export function SensorRoute({ route, navigation }: RootScreenProps<SensorRouteName>): ReactNode {
  const vehicle = useVehicle(route.params.vehicleId);
  const sensor = useSensor(route.params.vehicleId, route.params.sensorId);
  const isSensorRemoved = vehicle !== undefined && sensor === undefined;

  useFocusEffect(
    useCallback(() => {
      if (isSensorRemoved) navigation.goBack();
    }, [isSensorRemoved, navigation]),
  );

  return vehicle && sensor && renderSensorScreen(route.name, { vehicle, sensor });
}
