import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import { ListGroup } from '../../src/components/ListGroup';
import { ListRow } from '../../src/components/ListRow';
import { ControlRow } from './ControlRow';
import { SwitchControl } from './controls';
import type { HubControlProps } from './HubControlProps';
import { SensorRow } from './SensorRow';

export function SensorList({ simulator, hub }: HubControlProps): ReactNode {
  const { isDriftEnabled } = useStore(simulator.store);
  const { frames } = hub.definition;

  return (
    <ListGroup title="Sensors">
      <ControlRow icon="sine-wave" title="Drift">
        <SwitchControl name="drift" isOn={isDriftEnabled} onChange={simulator.setDriftEnabled} />
      </ControlRow>
      {frames.map((frame) => (
        <SensorRow key={frame.s} simulator={simulator} hub={hub} healthyFrame={frame} />
      ))}
      {frames.length === 0 && (
        <ListRow title="No sensor package" description="This hub pairs and then sends nothing." />
      )}
    </ListGroup>
  );
}
