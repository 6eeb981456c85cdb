import type { ReactNode } from 'react';

import { StatusPill } from '../../components/StatusPill';
import type { LiveSensor } from '../../domain/sensor';
import { useFormatter } from '../../hooks/useStores';
import { getSensorTone } from '../../theme/tones';
import { describeStatusOrAge } from './sensorText';

interface SensorStatusPillProps {
  sensor: LiveSensor;
  /** The status in words. A stale sensor shows when it was last seen instead. */
  label: string;
}

export function SensorStatusPill({ sensor, label }: SensorStatusPillProps): ReactNode {
  const formatter = useFormatter();
  return (
    <StatusPill
      tone={getSensorTone(sensor)}
      label={describeStatusOrAge(sensor, label, formatter)}
    />
  );
}
