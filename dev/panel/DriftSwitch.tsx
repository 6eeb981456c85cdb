import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import { ListGroup } from '../../src/components/ListGroup';
import { SwitchRow } from '../../src/components/SwitchRow';
import type { HubSimulator } from '../simulator/hubSimulator';

export function DriftSwitch({ simulator }: { simulator: HubSimulator }): ReactNode {
  const { isDriftEnabled } = useStore(simulator.store);
  return (
    <ListGroup>
      <SwitchRow
        icon="sine-wave"
        title="Simulate drift"
        description="Values move gently until you set them"
        isOn={isDriftEnabled}
        onChange={simulator.setDriftEnabled}
      />
    </ListGroup>
  );
}
