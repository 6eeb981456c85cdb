import type { ReactNode } from 'react';

import { useDeviceState } from '../../hooks/useStores';
import type { StepProps } from './addVehicleRoutes';
import { HubScanScreen } from './HubScanScreen';
import { PermissionDeniedScreen } from './PermissionDeniedScreen';
import { ScanProblemScreen } from './ScanProblemScreen';

/** Mounts a new scan each time that Bluetooth becomes available. */
export function ScanStep({ navigation }: StepProps<'ScanStep'>): ReactNode {
  const bluetoothState = useDeviceState('bluetoothState');

  if (bluetoothState === 'unauthorized') return <PermissionDeniedScreen />;
  if (bluetoothState === 'off' || bluetoothState === 'unsupported') {
    return <ScanProblemScreen problem={bluetoothState} />;
  }
  return (
    <HubScanScreen
      onSelectHub={(hubId, hubName) => navigation.navigate('FormStep', { hubId, hubName })}
    />
  );
}
