import type { ReactNode } from 'react';

import type { LiveSensor } from '../../domain/sensor';
import { useFormatter } from '../../hooks/useStores';
import { TONE_COLORS } from '../../theme/tones';
import { BadgeTile } from '../sensor/BadgeTile';
import { describeDeviceTarget, getDeviceIcon, getDeviceTone } from './hvacDevice';

/** A heater or air conditioner in a vehicle that has no interior sensor to show it with. */
export function HvacTile({ sensor }: { sensor: LiveSensor<'hvac'> }): ReactNode {
  const formatter = useFormatter();
  return (
    <BadgeTile
      sensor={sensor}
      icon={getDeviceIcon(sensor)}
      iconColor={TONE_COLORS[getDeviceTone(sensor)].graphic}
      title={formatter.formatSensorName(sensor)}
      stateLabel={formatter.t(`sensors.states.${sensor.state ?? 'off'}`)}
      caption={describeDeviceTarget(sensor, formatter)}
    />
  );
}
