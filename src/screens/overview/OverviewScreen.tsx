import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ConnectionNotice } from '../../components/ConnectionNotice';
import { Screen } from '../../components/layout/Screen';
import { ScreenHeader } from '../../components/layout/ScreenHeader';
import type { LiveVehicle } from '../../domain/vehicle';
import { useSensorsOfKind } from '../../hooks/useStores';
import { DrawbarTile } from '../drawbar/DrawbarTile';

export function OverviewScreen({ vehicle }: { vehicle: LiveVehicle }): ReactNode {
  const { t } = useTranslation();
  const drawbars = useSensorsOfKind(vehicle.id, 'drawbar');
  return (
    <Screen
      header={
        <ScreenHeader
          title={vehicle.nickname}
          subtitle={t(`connection.states.${vehicle.connection}`)}
          isLive={vehicle.connection === 'connected'}
        />
      }
    >
      <ConnectionNotice vehicle={vehicle} />
      {drawbars.map((sensor) => (
        <DrawbarTile key={sensor.id} sensor={sensor} />
      ))}
    </Screen>
  );
}
