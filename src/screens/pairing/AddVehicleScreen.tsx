import { createStackNavigator } from '@react-navigation/stack';
import type { ReactNode } from 'react';

import { STACK_OPTIONS } from '../../routes';
import type { AddVehicleParamList } from './addVehicleRoutes';
import { FormStep } from './FormStep';
import { NotificationStep } from './NotificationStep';
import { PermissionStep } from './PermissionStep';
import { ScanStep } from './ScanStep';

const Stack = createStackNavigator<AddVehicleParamList>();

/** Each step is a route, so that the header, Android's back button and a swipe all go back one. */
export function AddVehicleScreen(): ReactNode {
  return (
    <Stack.Navigator screenOptions={STACK_OPTIONS}>
      <Stack.Screen name="PermissionStep" component={PermissionStep} />
      <Stack.Screen name="ScanStep" component={ScanStep} />
      <Stack.Screen name="FormStep" component={FormStep} />
      <Stack.Screen name="NotificationStep" component={NotificationStep} />
    </Stack.Navigator>
  );
}
