import type { ReactNode } from 'react';

import { SENSOR_RULES, type SensorKind } from '../../src/domain/sensorRules';
import type { HubFrame } from '../simulator/simulatedHubs';
import { SliderControl, SwitchControl } from './controls';

const FIELD_NAMES: Partial<Record<SensorKind, { v: string; v2?: string }>> = {
  battery: { v: 'charge', v2: 'voltage' },
  level: { v: 'pitch', v2: 'roll' },
  hvac: { v: 'target' },
};

interface FrameControlsProps {
  name: string;
  frame: HubFrame;
  onChange: (fields: Partial<HubFrame>) => void;
}

/** One control for each field that a frame of this kind has. */
export function FrameControls({ name, frame, onChange }: FrameControlsProps): ReactNode {
  const { value, value2, states = [] } = SENSOR_RULES[frame.k].frame;
  const [activeState, inactiveState] = states;
  const fieldNames = FIELD_NAMES[frame.k] ?? { v: 'value' };

  return (
    <>
      {activeState && (
        <SwitchControl
          name={`${name} state`}
          isOn={frame.st === activeState}
          valueText={frame.st}
          onChange={(isOn) => onChange({ st: isOn ? activeState : inactiveState })}
        />
      )}
      {value && (
        <SliderControl
          name={`${name} ${fieldNames.v}`}
          quantity={value.quantity}
          value={frame.v ?? 0}
          onChange={(v) => onChange({ v })}
        />
      )}
      {value2 && (
        <SliderControl
          name={`${name} ${fieldNames.v2}`}
          quantity={value2.quantity}
          value={frame.v2 ?? 0}
          onChange={(v2) => onChange({ v2 })}
        />
      )}
    </>
  );
}
