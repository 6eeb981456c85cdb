import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import { ListGroup } from '../../src/components/ListGroup';
import type { FakeTiltSensor } from '../fakes/fakeTiltSensor';
import { ControlRow } from './ControlRow';
import { SliderControl } from './controls';

export function TiltControls({ tiltSensor }: { tiltSensor: FakeTiltSensor }): ReactNode {
  const angles = useStore(tiltSensor.store);
  return (
    <ListGroup title="Phone tilt">
      <ControlRow icon="axis-x-rotate-clockwise" title="Pitch">
        <SliderControl
          name="phone pitch"
          quantity="angle"
          value={angles.pitch}
          onChange={(pitch) => tiltSensor.store.setState({ pitch })}
        />
      </ControlRow>
      <ControlRow icon="axis-y-rotate-clockwise" title="Roll">
        <SliderControl
          name="phone roll"
          quantity="angle"
          value={angles.roll}
          onChange={(roll) => tiltSensor.store.setState({ roll })}
        />
      </ControlRow>
    </ListGroup>
  );
}
