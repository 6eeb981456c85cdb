import type { ReactNode } from 'react';

import { SENSOR_ICONS } from '../../components/sensorIcons';
import type { LiveSensor } from '../../domain/sensor';
import { useFormatter } from '../../hooks/useStores';
import { BadgeTile } from '../sensor/BadgeTile';
import { getGasLeakCondition } from './gasLeakCondition';

export function GasLeakTile({ sensor }: { sensor: LiveSensor<'gasLeak'> }): ReactNode {
  const formatter = useFormatter();
  return (
    <BadgeTile
      sensor={sensor}
      icon={sensor.state === 'leak' ? 'smoke-detector-variant-alert' : SENSOR_ICONS.gasLeak}
      title={formatter.formatSensorName(sensor)}
      stateLabel={formatter.t(`gasLeak.conditions.${getGasLeakCondition(sensor)}.label`)}
      caption={sensor.isStale ? formatter.formatLastSeen(sensor.lastSeen) : undefined}
    />
  );
}
