import type { ReactNode } from 'react';

import { HistoryCard } from '../../components/charts/HistoryCard';
import { useFormatter } from '../../hooks/useStores';
import { SensorDetailLayout } from '../sensor/SensorDetailLayout';
import type { SensorScreenProps } from '../sensor/SensorScreenProps';
import { describeLimits } from '../sensor/sensorText';
import { VesselCard } from '../sensor/VesselCard';
import type { FillLevelKind } from './FillLevelKind';
import { FILL_LEVEL_SHAPES } from './fillLevelShapes';

export function FillLevelDetailScreen({
  vehicle,
  sensor,
}: SensorScreenProps<FillLevelKind>): ReactNode {
  const formatter = useFormatter();
  return (
    <SensorDetailLayout
      vehicle={vehicle}
      sensor={sensor}
      limitsSummary={describeLimits(sensor, formatter)}
    >
      <VesselCard sensor={sensor} shape={FILL_LEVEL_SHAPES[sensor.kind]} />
      <HistoryCard sensor={sensor} />
    </SensorDetailLayout>
  );
}
