import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import { shallow } from 'zustand/shallow';

import { createDrawbarFrame, createGasLeakFrame, createOpeningFrame } from '../harness/frames';
import type { HubControlProps } from './HubControlProps';
import { OptionGrid, type Option } from './OptionGrid';

const OVERLOAD_KG = 108;

const SENSOR_PRESETS = [
  {
    title: 'Overloaded drawbar',
    description: `${OVERLOAD_KG} kg at the coupling`,
    icon: 'weight-kilogram',
    frame: createDrawbarFrame(OVERLOAD_KG),
  },
  {
    title: 'Gas leak',
    description: 'Always alarms',
    icon: 'smoke-detector-variant-alert',
    frame: createGasLeakFrame('leak'),
  },
  {
    title: 'Break-in',
    description: 'Alarms in guard mode',
    icon: 'door-open',
    frame: createOpeningFrame('open'),
  },
] as const;

/** Each preset is a switch that shows whether its condition holds, however that was set. */
export function PresetGrid({ simulator, hub }: HubControlProps): ReactNode {
  const { id: hubId, frames: healthyFrames } = hub.definition;
  const { radio } = simulator.transport;
  const { frames, isRunning } = useStore(hub.store);
  const { power, permission } = useStore(radio);

  const sensorOptions = SENSOR_PRESETS.filter(({ frame }) =>
    healthyFrames.some(({ s }) => s === frame.s),
  ).map<Option>(({ frame, ...preset }) => ({
    ...preset,
    isChecked: frames.some((currentFrame) => shallow(currentFrame, frame)),
    onChange: (isChecked) =>
      isChecked ? simulator.sendFrame(hubId, frame) : simulator.resetSensor(hubId, frame.s),
  }));

  const connectionOptions: Option[] = [
    {
      title: 'Out of range',
      description: 'Retried every 30 s',
      icon: 'signal-off',
      isChecked: !isRunning,
      onChange: (isChecked) => (isChecked ? hub.stop() : hub.start()),
    },
    {
      title: 'Bluetooth off',
      description: 'Disconnects all hubs',
      icon: 'bluetooth-off',
      isChecked: power === 'off',
      onChange: (isChecked) => radio.setState({ power: isChecked ? 'off' : 'on' }),
    },
    {
      title: 'Permission denied',
      description: 'No Bluetooth access',
      icon: 'cancel',
      isChecked: permission !== 'granted',
      onChange: (isChecked) => radio.setState({ permission: isChecked ? 'blocked' : 'granted' }),
    },
  ];

  const options = [...sensorOptions, ...connectionOptions];
  return <OptionGrid heading="Presets" optionRole="switch" columnCount={2} options={options} />;
}
