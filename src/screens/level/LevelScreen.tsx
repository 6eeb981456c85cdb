import type { ReactNode } from 'react';

import { BluetoothNotice } from '../../components/BluetoothNotice';
import { Screen } from '../../components/layout/Screen';
import { applyReference } from '../../domain/level';
import type { LiveVehicle } from '../../domain/vehicle';
import { useIsVisible } from '../../hooks/useIsVisible';
import { useScreenAwake } from '../../hooks/useScreenAwake';
import { LevelContent } from './LevelContent';
import { LevelHeader } from './LevelHeader';
import { ReferenceControls } from './ReferenceControls';
import { useLevelHaptic } from './useLevelHaptic';
import { useLevelInput } from './useLevelInput';

export function LevelScreen({ vehicle }: { vehicle: LiveVehicle }): ReactNode {
  const isVisible = useIsVisible();
  const input = useLevelInput(vehicle, isVisible);
  const reference = vehicle.levelReferences[input.source];
  const angles = input.rawAngles && applyReference(input.rawAngles, reference);
  useLevelHaptic(isVisible && input.state === 'live' ? angles : null);
  useScreenAwake();

  return (
    <Screen header={<LevelHeader vehicle={vehicle} input={input} />}>
      <BluetoothNotice />
      <LevelContent vehicle={vehicle} input={input} angles={angles} />
      {input.state === 'live' && (
        <ReferenceControls vehicle={vehicle} source={input.source} rawAngles={input.rawAngles} />
      )}
    </Screen>
  );
}
