import type { ReactNode } from 'react';

import { BadgeTile } from '../../components/BadgeTile';
import type { LiveSensor } from '../../domain/sensor';
import { findMostUrgentSensor } from '../../domain/sensorGroup';
import { useFormatter, useSensorsOfKind } from '../../hooks/useStores';
import { useSensorNavigation } from '../sensor/useSensorNavigation';
import { getOpeningsTone } from './getOpeningsTone';
import { countOpen, describeOpenings, describeStaleOpenings } from './openingsText';

/** One tile for every door and window of `sensor`'s vehicle. */
export function OpeningsTile({ sensor }: { sensor: LiveSensor<'opening'> }): ReactNode {
  const formatter = useFormatter();
  const openings = useSensorsOfKind(sensor.vehicleId, 'opening');
  const { openDetail } = useSensorNavigation(findMostUrgentSensor(openings) ?? sensor);
  return (
    <BadgeTile
      icon={countOpen(openings) > 0 ? 'door-open' : 'door-closed'}
      title={formatter.t('openings.title')}
      stateLabel={describeOpenings(openings, formatter)}
      caption={describeStaleOpenings(openings, formatter)}
      tone={getOpeningsTone(openings)}
      onPress={openDetail}
    />
  );
}
