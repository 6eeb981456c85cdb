import type { ReactNode } from 'react';

import { ConnectionNotice } from '../../components/ConnectionNotice';
import { Screen } from '../../components/layout/Screen';
import { ScreenHeader } from '../../components/layout/ScreenHeader';
import type { LiveVehicle } from '../../domain/vehicle';
import { useFormatter, useSensorSelection } from '../../hooks/useStores';
import type { Formatter } from '../../i18n/formatter';
import { CheckLimitsCard } from './CheckLimitsCard';
import { EmptyOverview } from './EmptyOverview';
import { GuardButton } from './GuardButton';
import { GuardNotice } from './GuardNotice';
import { TileGrid } from './TileGrid';

/** "Connected · just now". While disconnected it gives the age, and a notice gives the reason. */
function describeConnection({ connection, lastSeen }: LiveVehicle, formatter: Formatter): string {
  const { t } = formatter;
  const state = t(`connection.states.${connection}`);
  if (lastSeen === null || connection === 'connecting') return state;

  const age = formatter.formatLastSeen(lastSeen);
  if (connection === 'connected') return t('common.pair', { first: state, second: age });
  return lastSeen === 'recent' ? t('time.lastSeen', { time: age }) : age;
}

export function OverviewScreen({ vehicle }: { vehicle: LiveVehicle }): ReactNode {
  const formatter = useFormatter();
  const hasTiles = useSensorSelection(vehicle.id, (sensors) =>
    sensors.some(({ kind }) => kind !== 'level'),
  );
  return (
    <Screen
      header={
        <ScreenHeader
          title={vehicle.nickname}
          subtitle={describeConnection(vehicle, formatter)}
          isLive={vehicle.connection === 'connected'}
          action={<GuardButton vehicle={vehicle} />}
        />
      }
    >
      <ConnectionNotice vehicle={vehicle} />
      <GuardNotice vehicle={vehicle} />
      <CheckLimitsCard vehicleId={vehicle.id} />
      {hasTiles ? <TileGrid vehicle={vehicle} /> : <EmptyOverview vehicle={vehicle} />}
    </Screen>
  );
}
