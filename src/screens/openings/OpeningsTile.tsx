import type { ReactNode } from 'react';

import type { LiveSensor } from '../../domain/sensor';
import { findMostUrgentSensor } from '../../domain/sensorGroup';
import { useFormatter, useSensorsOfKind } from '../../hooks/useStores';
import { BadgeTile } from '../sensor/BadgeTile';
import { getOpeningsTone } from './getOpeningsTone';
import { countOpen, describeOpenings, describeStaleOpenings } from './openingsText';

/** One tile for every door and window of `sensor`'s vehicle. */
export function OpeningsTile({ sensor }: { sensor: LiveSensor<'opening'> }): ReactNode {
  const formatter = useFormatter();
  const openings = useSensorsOfKind(sensor.vehicleId, 'opening');
  return (
    <BadgeTile
      sensor={findMostUrgentSensor(openings) ?? sensor}
      icon={countOpen(openings) > 0 ? 'door-open' : 'door-closed'}
      title={formatter.t('openings.title')}
      stateLabel={describeOpenings(openings, formatter)}
      caption={describeStaleOpenings(openings, formatter)}
      tone={getOpeningsTone(openings)}
    />
  );
}
