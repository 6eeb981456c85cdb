import type { ReactNode } from 'react';

import { AppText } from '../../components/AppText';
import { SENSOR_ICONS } from '../../components/sensorIcons';
import type { LiveSensor } from '../../domain/sensor';
import { findMostUrgentSensor } from '../../domain/sensorGroup';
import type { VehicleType } from '../../domain/vehicle';
import { useFormatter, useSensorsOfKind } from '../../hooks/useStores';
import { getGroupTone } from '../../theme/tones';
import { SensorTile } from '../sensor/SensorTile';
import { TileHeader } from '../sensor/TileHeader';
import { describeDefaultTargets, describeTyre, summarizeTyres } from './tyreText';
import { WheelLayout } from './WheelLayout';
import { WheelReading } from './WheelReading';

interface TyresTileProps {
  sensor: LiveSensor<'tyre'>;
  vehicleType: VehicleType;
}

/** One tile for every tyre of `sensor`'s vehicle. */
export function TyresTile({ sensor, vehicleType }: TyresTileProps): ReactNode {
  const formatter = useFormatter();
  const tyres = useSensorsOfKind(sensor.vehicleId, 'tyre');
  const tone = getGroupTone(tyres);
  const title = formatter.t('tyres.title');
  const summary = summarizeTyres(tyres, formatter);
  const defaultTargetsText = describeDefaultTargets(tyres, formatter);
  const hasLiveTyre = tyres.some(({ isStale }) => !isStale);
  const spokenTyres = tyres.map((tyre) => describeTyre(tyre, formatter));
  const spokenParts = [title, summary, ...spokenTyres, defaultTargetsText];

  return (
    <SensorTile
      sensor={findMostUrgentSensor(tyres) ?? sensor}
      spokenParts={spokenParts}
      tone={tone}
    >
      <TileHeader icon={SENSOR_ICONS.tyre} title={title} tone={tone} statusLabel={summary} />
      <WheelLayout
        vehicleType={vehicleType}
        vehicleHeight={104}
        tyres={tyres}
        renderWheel={(tyre, alignment) => (
          <WheelReading
            tyre={tyre}
            alignment={alignment}
            hasLastSeen={tyre.isStale && hasLiveTyre}
          />
        )}
      />
      {defaultTargetsText !== undefined && (
        <AppText variant="caption" color="onSurfaceVariant" isCentered>
          {defaultTargetsText}
        </AppText>
      )}
    </SensorTile>
  );
}
