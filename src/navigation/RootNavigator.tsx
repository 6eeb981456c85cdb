import { NavigationContainer, useNavigationContainerRef } from '@react-navigation/native';
import { createStackNavigator, type StackNavigationOptions } from '@react-navigation/stack';
import { useState, type ReactNode } from 'react';
import { useTheme } from 'react-native-paper';

import { useSessionState } from '../hooks/useStores';
import { type RootStackParamList, STACK_OPTIONS } from '../routes';
import { SignInScreen } from '../screens/auth/SignInScreen';
import { DrawbarMeasuringScreen } from '../screens/drawbar/DrawbarMeasuringScreen';
import { VehicleDimensionsScreen } from '../screens/level/VehicleDimensionsScreen';
import { AddVehicleScreen } from '../screens/pairing/AddVehicleScreen';
import { PairingCodeScreen } from '../screens/pairing/PairingCodeScreen';
import { SettingsScreen } from '../screens/settings/SettingsScreen';
import { VehiclesScreen } from '../screens/vehicles/VehiclesScreen';
import type { AppTheme } from '../theme/appTheme';
import { SensorRoute } from './SensorRoute';
import { useAlertTapNavigation } from './useAlertTapNavigation';
import { VehicleTabs } from './VehicleTabs';

const Stack = createStackNavigator<RootStackParamList>();

/** The back swipe starts where a slider at its minimum has its handle. */
const EDITOR_OPTIONS: StackNavigationOptions = { gestureResponseDistance: 20 };

export function RootNavigator(): ReactNode {
  const theme = useTheme<AppTheme>();
  const isSignedIn = useSessionState('session') !== null;
  const navigation = useNavigationContainerRef<RootStackParamList>();
  const [isReady, setIsReady] = useState(false);
  useAlertTapNavigation(navigation, isReady && isSignedIn);

  return (
    <NavigationContainer ref={navigation} theme={theme.navigation} onReady={() => setIsReady(true)}>
      <Stack.Navigator screenOptions={STACK_OPTIONS}>
        {isSignedIn ? (
          <>
            <Stack.Screen name="Vehicles" component={VehiclesScreen} />
            <Stack.Screen name="AddVehicle" component={AddVehicleScreen} />
            <Stack.Screen name="PairingCode" component={PairingCodeScreen} />
            <Stack.Screen name="Settings" component={SettingsScreen} />
            <Stack.Screen name="VehicleTabs" component={VehicleTabs} />
            <Stack.Screen
              name="VehicleDimensions"
              component={VehicleDimensionsScreen}
              options={EDITOR_OPTIONS}
            />
            <Stack.Screen
              name="SensorDetail"
              component={SensorRoute}
              getId={({ params }) => `${params.vehicleId}/${params.sensorId}`}
            />
            <Stack.Screen name="SensorLimits" component={SensorRoute} options={EDITOR_OPTIONS} />
            <Stack.Screen name="SensorReadings" component={SensorRoute} />
            <Stack.Screen name="DrawbarMeasuring" component={DrawbarMeasuringScreen} />
          </>
        ) : (
          <Stack.Screen name="SignIn" component={SignInScreen} />
        )}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
