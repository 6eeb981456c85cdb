import type { ReactNode } from 'react';

import { BadgeTile } from '../../components/BadgeTile';
import { SENSOR_ICONS } from '../../components/sensorIcons';
import type { LiveSensor } from '../../domain/sensor';
import { useFormatter } from '../../hooks/useStores';
import { getSensorTone } from '../../theme/tones';
import { useSensorNavigation } from '../sensor/useSensorNavigation';
import { getGasLeakCondition } from './gasLeakCondition';

export function GasLeakTile({ sensor }: { sensor: LiveSensor<'gasLeak'> }): ReactNode {
  const formatter = useFormatter();
  const { openDetail } = useSensorNavigation(sensor);
  return (
    <BadgeTile
      icon={sensor.state === 'leak' ? 'smoke-detector-variant-alert' : SENSOR_ICONS.gasLeak}
      title={formatter.formatSensorName(sensor)}
      stateLabel={formatter.t(`gasLeak.conditions.${getGasLeakCondition(sensor)}.label`)}
      caption={sensor.isStale ? formatter.formatLastSeen(sensor.lastSeen) : undefined}
      tone={getSensorTone(sensor)}
      onPress={openDetail}
    />
  );
}
