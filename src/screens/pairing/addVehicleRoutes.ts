import type { CompositeScreenProps } from '@react-navigation/native';
import type { StackScreenProps } from '@react-navigation/stack';

import type { RootScreenProps } from '../../routes';

export type AddVehicleParamList = {
  PermissionStep: undefined;
  ScanStep: undefined;
  FormStep: { hubId: string; hubName: string };
  NotificationStep: { vehicleId: string };
};

export type StepProps<Name extends keyof AddVehicleParamList> = CompositeScreenProps<
  StackScreenProps<AddVehicleParamList, Name>,
  RootScreenProps<'AddVehicle'>
>;
