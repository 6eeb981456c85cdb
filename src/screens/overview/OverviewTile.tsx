import type { ReactNode } from 'react';

import { isSensorOfKind } from '../../domain/sensor';
import type { LiveVehicle } from '../../domain/vehicle';
import { useSensor } from '../../hooks/useStores';
import { BatteryTile } from '../battery/BatteryTile';
import { HvacTile } from '../climate/HvacTile';
import { InteriorTile } from '../climate/InteriorTile';
import { DrawbarTile } from '../drawbar/DrawbarTile';
import { FillLevelTile } from '../fillLevel/FillLevelTile';
import { GasLeakTile } from '../gasLeak/GasLeakTile';
import { OpeningsTile } from '../openings/OpeningsTile';
import { TyresTile } from '../tyres/TyresTile';

interface OverviewTileProps {
  vehicle: LiveVehicle;
  sensorId: string;
}

/** Subscribes to one sensor, so that a changed reading renders nothing outside its tile. */
export function OverviewTile({ vehicle, sensorId }: OverviewTileProps): ReactNode {
  const sensor = useSensor(vehicle.id, sensorId);
  if (!sensor) return null;

  if (isSensorOfKind(sensor, 'gasLeak')) return <GasLeakTile sensor={sensor} />;
  if (isSensorOfKind(sensor, 'opening')) return <OpeningsTile sensor={sensor} />;
  if (isSensorOfKind(sensor, 'drawbar')) return <DrawbarTile sensor={sensor} />;
  if (isSensorOfKind(sensor, 'battery')) return <BatteryTile sensor={sensor} />;
  if (isSensorOfKind(sensor, 'interiorTemp')) return <InteriorTile sensor={sensor} />;
  if (isSensorOfKind(sensor, 'hvac')) return <HvacTile sensor={sensor} />;
  if (isSensorOfKind(sensor, 'freshTank', 'wasteTank', 'gasLevel')) {
    return <FillLevelTile sensor={sensor} />;
  }
  return isSensorOfKind(sensor, 'tyre') && <TyresTile sensor={sensor} vehicleType={vehicle.type} />;
}
