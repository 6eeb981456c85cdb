import type { NavigatorScreenParams } from '@react-navigation/native';
import type { StackNavigationOptions, StackScreenProps } from '@react-navigation/stack';

/** For the root stack and each nested one. Every screen draws its own header. */
export const STACK_OPTIONS: StackNavigationOptions = { headerShown: false, cardStyle: { flex: 1 } };

export type VehicleTabParamList = {
  Overview: undefined;
  Level: undefined;
  Alerts: undefined;
  VehicleSettings: undefined;
};

type VehicleParams = { vehicleId: string };
type SensorParams = VehicleParams & { sensorId: string };

export type RootStackParamList = {
  SignIn: undefined;
  Vehicles: undefined;
  AddVehicle: undefined;
  PairingCode: VehicleParams;
  Settings: undefined;
  VehicleTabs: VehicleParams & Partial<NavigatorScreenParams<VehicleTabParamList>>;
  VehicleDimensions: VehicleParams;
  SensorDetail: SensorParams;
  SensorLimits: SensorParams;
  SensorReadings: SensorParams;
  DrawbarMeasuring: undefined;
};

export type RootScreenProps<Name extends keyof RootStackParamList> = StackScreenProps<
  RootStackParamList,
  Name
>;

/* eslint-disable @typescript-eslint/no-namespace, @typescript-eslint/no-empty-object-type --
   React Navigation types useNavigation through this declaration. */
declare global {
  namespace ReactNavigation {
    interface RootParamList extends RootStackParamList {}
  }
}
